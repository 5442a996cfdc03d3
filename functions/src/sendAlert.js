import { newAlertSchema } from "../../domain/alerts.js";
import { deliverAlert } from "./alerts/deliverAlert.js";
import { recordAlert } from "./alerts/recordAlert.js";
import { defineCallable } from "./common/endpoints.js";

export const sendAlert = defineCallable(
  {
    role: "editor",
    schema: newAlertSchema,
    memory: "1GiB",
    concurrency: 4,
    timeoutSeconds: 540,
  },
  async (input, { uid }) => {
    const alert = await recordAlert(input, uid);
    return {
      recipientCount: alert.isComplete
        ? alert.recipientCount
        : await deliverAlert(alert),
    };
  },
);

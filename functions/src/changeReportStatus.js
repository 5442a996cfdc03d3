import { randomUUID } from "node:crypto";
import { statusChangeSchema } from "../../domain/reports/schemas.js";
import {
  buildStatusFields,
  listNextStatuses,
} from "../../domain/reports/status.js";
import { commitReportEvent } from "./reports/commitReportEvent.js";
import { defineCallable } from "./common/endpoints.js";
import { Refusal } from "./common/Refusal.js";

export const changeReportStatus = defineCallable(
  { role: "handler", schema: statusChangeSchema },
  async ({ reportId, fromStatus, toStatus, publicReply }, { uid }) => {
    if (!listNextStatuses(fromStatus).includes(toStatus)) {
      throw new Refusal("failed-precondition", "moveNotAllowed");
    }

    await commitReportEvent(
      { reportId, eventId: randomUUID(), staffId: uid },
      ({ report, now }) => {
        if (report.status !== fromStatus) {
          throw new Refusal("aborted", "statusChanged", {
            status: report.status,
          });
        }
        return {
          event: { type: "status", toStatus, publicReply },
          reportFields: buildStatusFields(report, toStatus, now),
        };
      },
    );
    return { status: toStatus };
  },
);

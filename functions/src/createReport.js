import { newReportSchema } from "../../domain/reports/schemas.js";
import { storeReport } from "./reports/storeReport.js";
import { defineCallable } from "./common/endpoints.js";

export const createReport = defineCallable(
  // Memory covers 40 concurrent requests that each carry three 2 MB photos.
  { schema: newReportSchema, memory: "2GiB", concurrency: 40, maxInstances: 5 },
  async (report, { uid }) => ({
    reference: await storeReport(report, { deviceId: uid, now: Date.now() }),
  }),
);

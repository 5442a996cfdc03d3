import { parseSnapshot } from "../../domain/documents.js";
import { buildReportConditions } from "../../domain/reports/filter.js";
import { reportFilterSchema } from "../../domain/reports/schemas.js";
import { firestore } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";
import { Refusal } from "./common/Refusal.js";

// Keeps the response under the 32 MB limit when every description has its maximum length.
const MAX_EXPORTED_REPORTS = 25_000;

export const exportReports = defineCallable(
  {
    role: "handler",
    schema: reportFilterSchema,
    memory: "1GiB",
    concurrency: 2,
  },
  async (filter) => {
    let query = firestore.collection("reports").orderBy("createdAt", "desc");
    for (const condition of buildReportConditions(filter))
      query = query.where(...condition);

    const { count } = (await query.count().get()).data();
    if (count > MAX_EXPORTED_REPORTS) {
      throw new Refusal("out-of-range", "exportTooLarge", {
        max: MAX_EXPORTED_REPORTS,
      });
    }

    const { buildReportCsv, EXPORTED_FIELDS } =
      await import("./reports/reportCsv.js");
    const { docs } = await query.select(...EXPORTED_FIELDS).get();
    return {
      csv: buildReportCsv(docs.map(parseSnapshot)),
      reportCount: docs.length,
    };
  },
);

import { mergeById } from "../../domain/lists.js";
import { mergeOwnReports } from "../../domain/reports/ownReports.js";
import { subscribeToOwnReports } from "../firebase/deviceData.js";
import { reportsRecord } from "../storage/residentRecords.js";
import { api } from "./api.js";
import { defineDeviceQuery } from "./storedQuery.js";

function followServerReports(connection) {
  const cursor = Math.max(
    0,
    ...reportsRecord.read().map((report) => report.updatedAt),
  );
  return subscribeToOwnReports(connection, cursor, {
    onData: (reports) =>
      reportsRecord.write(mergeById(reportsRecord.read(), reports)),
  });
}

export const {
  useGetOwnReportsQuery,
  useSubmitReportMutation,
  useDeleteUnsentReportMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnReports: build.query(
      defineDeviceQuery({
        read: ({ outbox }) =>
          mergeOwnReports(outbox.list(), reportsRecord.read()),
        subscribe: ({ outbox, connection }, onChange) => [
          outbox.subscribe(onChange),
          reportsRecord.subscribe(onChange),
          followServerReports(connection),
        ],
      }),
    ),
    submitReport: build.mutation({
      query:
        (submission) =>
        (_, { outbox }) =>
          outbox.submit(submission),
    }),
    deleteUnsentReport: build.mutation({
      query:
        (reportId) =>
        (_, { outbox }) =>
          outbox.remove(reportId),
    }),
  }),
});

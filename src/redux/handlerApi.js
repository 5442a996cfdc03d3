import { REPORT_CATEGORIES } from "../../domain/reports/schemas.js";
import { REPORT_STATUSES } from "../../domain/reports/status.js";
import { shiftDay, shiftMonth } from "../../domain/townTime.js";
import {
  countReports,
  fetchAverageResolutionMs,
  fetchNearbyReports,
  subscribeToOpenReports,
  subscribeToReport,
  subscribeToReportEvents,
  subscribeToReports,
} from "../firebase/handlerReports.js";
import { api, defineServerQuery } from "./api.js";
import { defineLiveListQuery, defineLiveQuery } from "./liveQuery.js";
import { defineStaffCall } from "./staffApi.js";

const CHARTED_MONTH_COUNT = 12;
const EXPORT_TIMEOUT_MS = 70_000;

// Aggregations bill one read per 1,000 reports and, unlike stored totals, cannot drift.
async function fetchFigures(connection, currentMonth) {
  const months = Array.from({ length: CHARTED_MONTH_COUNT }, (_, index) =>
    shiftMonth(currentMonth, index + 1 - CHARTED_MONTH_COUNT),
  );
  const countEach = (keys, buildFilter) =>
    Promise.all(
      keys.map(async (key) => ({
        key,
        count: await countReports(connection, buildFilter(key)),
      })),
    );

  const [byStatus, byCategory, byMonth, averageResolutionMs] =
    await Promise.all([
      countEach(REPORT_STATUSES, (status) => ({ status })),
      countEach(REPORT_CATEGORIES, (category) => ({
        category,
        firstDay: months[0],
      })),
      countEach(months, (firstDay) => ({
        firstDay,
        lastDay: shiftDay(shiftMonth(firstDay, 1), -1),
      })),
      fetchAverageResolutionMs(connection),
    ]);
  return { byStatus, byCategory, byMonth, averageResolutionMs };
}

export const {
  useGetReportsQuery,
  useGetReportQuery,
  useGetReportEventsQuery,
  useGetOpenReportsQuery,
  useGetNearbyReportsQuery,
  useGetReportCountQuery,
  useGetFiguresQuery,
  useChangeReportStatusMutation,
  useUpdateReportMutation,
  useExportReportsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getReports: build.query(defineLiveListQuery(subscribeToReports)),
    getReport: build.query(defineLiveQuery(subscribeToReport)),
    getReportEvents: build.query(defineLiveQuery(subscribeToReportEvents)),
    getOpenReports: build.query(defineLiveListQuery(subscribeToOpenReports)),
    getNearbyReports: build.query(defineServerQuery(fetchNearbyReports)),
    getReportCount: build.query(defineServerQuery(countReports)),
    getFigures: build.query(defineServerQuery(fetchFigures)),
    changeReportStatus: build.mutation(defineStaffCall("changeReportStatus")),
    updateReport: build.mutation(defineStaffCall("updateReport")),
    exportReports: build.mutation(
      defineStaffCall("exportReports", { timeout: EXPORT_TIMEOUT_MS }),
    ),
  }),
});

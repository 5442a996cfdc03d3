import { useSelector } from "react-redux";
import { useGetOwnReportsQuery } from "../../redux/ownReportsApi.js";
import { selectReadMarks } from "../../redux/readMarksSlice.js";

/** Returns this device's reports, and the ids of those whose history grew since they were last opened. */
export function useOwnReports() {
  const query = useGetOwnReportsQuery();
  const { readHistoryLengths } = useSelector(selectReadMarks);
  const reports = query.data ?? [];
  const updatedIds = reports
    .filter(({ id, history }) => history.length > (readHistoryLengths[id] ?? 0))
    .map(({ id }) => id);
  return { query, reports, updatedIds };
}

/** Returns a query whose data is the report `reportId`, or null if this device has none. */
export function useOwnReportQuery(reportId) {
  const query = useGetOwnReportsQuery();
  return {
    ...query,
    currentData:
      query.data &&
      (query.data.find((report) => report.id === reportId) ?? null),
  };
}

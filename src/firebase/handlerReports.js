import {
  average,
  collection,
  doc,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";
import { measureDistanceM, offsetPoint } from "../../domain/geo.js";
import { buildReportConditions } from "../../domain/reports/filter.js";
import { OPEN_STATUSES } from "../../domain/reports/status.js";
import {
  fetchCount,
  fetchDocuments,
  limitReadTime,
  subscribeToServer,
} from "./reads.js";

function buildReportQuery({ staff }, ...constraints) {
  return query(collection(staff.firestore, "reports"), ...constraints);
}

function buildFilteredQuery(connection, filter) {
  const conditions = buildReportConditions(filter).map((condition) =>
    where(...condition),
  );
  return buildReportQuery(
    connection,
    ...conditions,
    orderBy("createdAt", "desc"),
  );
}

/** Listens to the reports that have one of `references` if given, or else that match `filter`. */
export function subscribeToReports(
  connection,
  { filter, references, maxCount },
  observer,
) {
  const reports = references
    ? buildReportQuery(connection, where("reference", "in", references))
    : buildFilteredQuery(connection, filter);
  return subscribeToServer(query(reports, limit(maxCount)), observer);
}

export function subscribeToReport({ staff }, reportId, observer) {
  return subscribeToServer(doc(staff.firestore, "reports", reportId), observer);
}

export function subscribeToReportEvents({ staff }, reportId, observer) {
  const events = query(
    collection(staff.firestore, "reportEvents"),
    where("reportId", "==", reportId),
    orderBy("at"),
  );
  return subscribeToServer(events, observer);
}

export function subscribeToOpenReports(connection, { maxCount }, observer) {
  const openReports = buildReportQuery(
    connection,
    where("status", "in", OPEN_STATUSES),
    orderBy("createdAt", "desc"),
    limit(maxCount),
  );
  return subscribeToServer(openReports, observer);
}

/** Fetches the open reports of `category` within `radiusM` of `point`, nearest first. */
export async function fetchNearbyReports(
  connection,
  { point, category, radiusM },
) {
  const reportsInLatitudeBand = await fetchDocuments(
    buildReportQuery(
      connection,
      where("category", "==", category),
      where("status", "in", OPEN_STATUSES),
      where("lat", ">=", offsetPoint(point, { northM: -radiusM }).lat),
      where("lat", "<=", offsetPoint(point, { northM: radiusM }).lat),
    ),
  );
  return reportsInLatitudeBand
    .map((report) => ({
      ...report,
      distanceM: measureDistanceM(point, report),
    }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

export function countReports(connection, filter) {
  return fetchCount(buildFilteredQuery(connection, filter));
}

export async function fetchAverageResolutionMs(connection) {
  const resolvedReports = buildReportQuery(
    connection,
    where("status", "==", "resolved"),
  );
  const snapshot = await limitReadTime(
    getAggregateFromServer(resolvedReports, {
      averageMs: average("resolutionMs"),
    }),
  );
  return snapshot.data().averageMs;
}

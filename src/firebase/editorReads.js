import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";
import { subscribeToServer } from "./reads.js";

// Descending alphabetical order is also the order of rank: mayor, deputy, councillor.
const SORT_ORDERS = {
  news: [["updatedAt", "desc"]],
  guide: [["updatedAt", "desc"]],
  infoPages: [["order", "asc"]],
  team: [
    ["role", "desc"],
    ["order", "asc"],
  ],
  magazine: [["publishedAt", "desc"]],
};

// Events are listed from `period.instant`: forwards in time, or backwards for past ones.
function buildPeriodConstraints({ instant, isPast }) {
  return [
    where("endAt", isPast ? "<=" : ">", new Date(instant)),
    orderBy("endAt", isPast ? "desc" : "asc"),
  ];
}

export function subscribeToEditorList(
  { staff },
  { contentType, status, searchToken, period, maxCount },
  observer,
) {
  const constraints = [
    status && where("status", "==", status),
    searchToken && where("searchTokens", "array-contains", searchToken),
    ...(period
      ? buildPeriodConstraints(period)
      : SORT_ORDERS[contentType].map((sortOrder) => orderBy(...sortOrder))),
    limit(maxCount),
  ];
  const items = query(
    collection(staff.firestore, contentType),
    ...constraints.filter(Boolean),
  );
  return subscribeToServer(items, observer);
}

export function subscribeToEditorItem(
  { staff },
  { contentType, id },
  observer,
) {
  return subscribeToServer(doc(staff.firestore, contentType, id), observer);
}

export function subscribeToSentAlerts({ staff }, { maxCount }, observer) {
  const alerts = query(
    collection(staff.firestore, "alerts"),
    orderBy("sentAt", "desc"),
    limit(maxCount),
  );
  return subscribeToServer(alerts, observer);
}

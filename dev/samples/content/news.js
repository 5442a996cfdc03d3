import {
  getTownDay,
  HOUR_MS,
  shiftDay,
  toInstant,
} from "../../../domain/townTime.js";
import { listOlderNews } from "./olderNews.js";
import { listRecentNews } from "./recentNews.js";

/** A draft has no `daysAgo` and therefore no publication instant. */
function getPublicationInstant(daysAgo, now) {
  if (daysAgo === undefined) return null;
  if (daysAgo === 0) return now - 3 * HOUR_MS;
  return toInstant(shiftDay(getTownDay(now), -daysAgo), "10:30");
}

export function buildNews({ now, buildPictureFields, ...formatters }) {
  return [...listRecentNews(formatters), ...listOlderNews(formatters)].map(
    ({ daysAgo, scene, ...item }) => ({
      ...item,
      publishedAt: getPublicationInstant(daysAgo, now),
      ...buildPictureFields(scene),
    }),
  );
}

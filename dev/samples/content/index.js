import { formatInstant } from "../../../domain/timeFormat.js";
import { SCENES } from "../illustrations/scenes/index.js";
import { getIssueInstant, MAGAZINE_ISSUES } from "../magazine/issues.js";
import { applyFrenchSpacing } from "../typography.js";
import { buildEvents } from "./events.js";
import { GUIDE_ENTRIES } from "./guide.js";
import { INFO_PAGES } from "./infoPages.js";
import { buildNews } from "./news.js";
import { buildTeam } from "./team.js";

function buildMagazine({ now, getImageUrl, getMagazineUrl }) {
  return MAGAZINE_ISSUES.map((issue) => ({
    id: `numero-${issue.number}`,
    number: issue.number,
    title: issue.title,
    publishedAt: getIssueInstant(issue, now),
    coverUrl: getImageUrl(`cover-${issue.number}`),
    imageAlt: `Couverture du numéro ${issue.number} : « ${issue.title} »`,
    viewerUrl: getMagazineUrl(issue.number),
  }));
}

function toContentItem({ id, status = "published", ...fields }) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === "string" ? applyFrenchSpacing(value) : value,
  ]);
  return { id, status, fields: Object.fromEntries(entries) };
}

/** Returns `{ id, status, fields }` items for each content type, dated relative to `now`. */
export function buildSampleContent({ now, getImageUrl, getMagazineUrl }) {
  function buildPictureFields(scene) {
    if (!scene) return {};
    return { imageUrl: getImageUrl(scene), imageAlt: SCENES[scene].alt };
  }

  function embedPicture(scene) {
    return `![${SCENES[scene].alt}](${getImageUrl(scene)})`;
  }

  const events = buildEvents({ now, buildPictureFields });

  function formatEventDay(eventId) {
    const { startAt } = events.find(({ id }) => id === eventId);
    return formatInstant(startAt, "weekdayDate", "fr");
  }

  const news = buildNews({
    now,
    buildPictureFields,
    embedPicture,
    formatEventDay,
  });

  return {
    news: news.map(toContentItem),
    events: events.map(toContentItem),
    guide: GUIDE_ENTRIES.map(toContentItem),
    infoPages: INFO_PAGES.map(toContentItem),
    team: buildTeam(getImageUrl).map(toContentItem),
    magazine: buildMagazine({ now, getImageUrl, getMagazineUrl }).map(
      toContentItem,
    ),
  };
}

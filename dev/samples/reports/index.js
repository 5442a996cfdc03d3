import {
  DAY_MS,
  getTownDay,
  shiftDay,
  toInstant,
} from "../../../domain/townTime.js";
import { applyFrenchSpacing } from "../typography.js";
import { OLDER_REPORTS } from "./olderReports.js";
import { RECENT_REPORTS } from "./recentReports.js";

const STATUS_SEQUENCES = {
  received: [],
  in_progress: ["in_progress"],
  resolved: ["in_progress", "resolved"],
  reopened: ["in_progress", "resolved", "in_progress"],
  rejected: ["rejected"],
};

const SERVICE_KEYS = {
  pothole: "roads",
  lighting: "lighting",
  litter: "cleaning",
  graffiti: "cleaning",
  green_space: "parks",
  other: "roads",
};

const ACKNOWLEDGEMENT_REPLY =
  "Merci pour votre signalement. Une intervention est prévue dans les prochains jours.";

const RESOLUTION_REPLIES = {
  pothole: "La chaussée a été réparée. Merci de nous avoir prévenus.",
  lighting:
    "Notre électricien est intervenu : l’éclairage fonctionne normalement.",
  litter: "Les déchets ont été enlevés et les lieux nettoyés.",
  graffiti: "Les inscriptions ont été effacées. Merci de votre vigilance.",
  green_space:
    "Nos jardiniers sont intervenus et tout est rentré dans l’ordre.",
  other: "Nos équipes sont intervenues et le problème est réglé.",
};

const CREATION_CLOCKS = [
  "08:12",
  "18:47",
  "12:26",
  "07:54",
  "20:08",
  "16:33",
  "10:41",
];
const CHANGE_CLOCKS = ["09:15", "15:40", "16:20"];

/** A `daysAgo` under 1 is a fraction of a day; other reports get a daytime clock. */
function getCreationInstant(daysAgo, index, now) {
  if (daysAgo < 1) return now - Math.round(daysAgo * DAY_MS);
  return toInstant(
    shiftDay(getTownDay(now), -daysAgo),
    CREATION_CLOCKS[index % CREATION_CLOCKS.length],
  );
}

/** The first change is one day after `createdAt`; change `index` is `index * handlingDays` days after it. */
function buildStatusChanges(
  { category, outcome, handlingDays = 4, lastReply },
  createdAt,
) {
  const statuses = STATUS_SEQUENCES[outcome];
  return statuses.map((toStatus, index) => {
    const defaultReply =
      toStatus === "resolved"
        ? RESOLUTION_REPLIES[category]
        : ACKNOWLEDGEMENT_REPLY;
    const isLast = index === statuses.length - 1;
    const day = shiftDay(
      getTownDay(createdAt),
      Math.max(1, index * handlingDays),
    );
    return {
      toStatus,
      publicReply: applyFrenchSpacing(
        isLast && lastReply ? lastReply : defaultReply,
      ),
      at: toInstant(day, CHANGE_CLOCKS[index]),
    };
  });
}

/** Returns a year of reports with their status changes, oldest first. No instant is after `now`. */
export function buildSampleReports(now) {
  return [...OLDER_REPORTS, ...RECENT_REPORTS].map((report, index) => {
    const createdAt = getCreationInstant(report.daysAgo, index, now);
    const isAssigned = STATUS_SEQUENCES[report.outcome].includes("in_progress");
    const isManualPin = index % 4 === 1;
    const hasContactEmail = index % 3 === 0;
    return {
      category: report.category,
      description: applyFrenchSpacing(report.description),
      ...report.position,
      accuracyM: isManualPin ? null : 5 + (index % 7) * 3,
      contactEmail: hasContactEmail ? `habitant${index + 1}@example.org` : null,
      illustrationNames: report.illustrationNames ?? [],
      serviceKey: isAssigned ? SERVICE_KEYS[report.category] : null,
      createdAt,
      changes: buildStatusChanges(report, createdAt),
    };
  });
}

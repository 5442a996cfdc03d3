import { INBOX_RETENTION_MS } from "../../../domain/alerts.js";
import {
  CLOSED_REPORT_MONTHS,
  REGISTRATION_MONTHS,
} from "../../../domain/retention.js";
import { DAY_MS } from "../../../domain/townTime.js";

const SECTION_KEYS = {
  notice: ["publisher", "director", "host", "credits"],
  privacy: [
    "controller",
    "reports",
    "alerts",
    "recipients",
    "retention",
    "rights",
  ],
  accessibility: ["commitment", "compliance", "limits", "contact", "appeal"],
};

export const LEGAL_DOCUMENTS = Object.keys(SECTION_KEYS);

// The RGAA's levels: full at 100%, partial from 50%, and none below that or without an audit.
function describeCompliance(audit, { t, formatDay }) {
  if (!audit) return t("legal.accessibility.noAudit");
  const { compliancePercent: percent, auditor, date } = audit;
  const partialLevel = percent >= 50 ? "partial" : "none";
  const level = t(
    `legal.accessibility.levels.${percent === 100 ? "full" : partialLevel}`,
  );
  return t("legal.accessibility.audit", {
    level,
    percent,
    auditor,
    date: formatDay(date, "date"),
  });
}

/** Returns the `{title, text}` sections of `document`, filled from the town's settings. */
export function buildLegalSections(document, town, locale) {
  const replace = {
    ...town.legal,
    ...town.townHall,
    appName: town.app.name,
    weatherCredit: town.weatherCredit.name,
    reportMonths: CLOSED_REPORT_MONTHS,
    registrationMonths: REGISTRATION_MONTHS,
    inboxDays: INBOX_RETENTION_MS / DAY_MS,
    compliance: describeCompliance(town.legal.accessibilityAudit, locale),
  };
  return SECTION_KEYS[document].map((key) => ({
    title: locale.t(`legal.${document}.sections.${key}.title`),
    text: locale.t(`legal.${document}.sections.${key}.text`, { replace }),
  }));
}

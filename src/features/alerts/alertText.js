import { REPORT_TOPIC } from "../../../domain/alerts.js";
import { findLabel, town } from "../../../domain/town.js";

/** Returns `{topicLabel, title, body}`. The server sends a report's update as data, to be worded here. */
export function describeAlert(
  { topicKey, title, body, reportStatus },
  { t, language },
) {
  if (topicKey !== REPORT_TOPIC)
    return {
      topicLabel: findLabel(town.alertTopics, topicKey, language),
      title,
      body,
    };
  return {
    topicLabel: t("alerts.reportTopic"),
    title: t("alerts.reportTitle", {
      reference: title,
      status: t(`reportLabels.statuses.${reportStatus}`),
    }),
    body: body || t("alerts.reportBody"),
  };
}

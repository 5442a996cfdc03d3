import mdiAccountArrowRightOutline from "@iconify-icons/mdi/account-arrow-right-outline.js";
import mdiImageOffOutline from "@iconify-icons/mdi/image-off-outline.js";
import mdiLockOutline from "@iconify-icons/mdi/lock-outline.js";
import mdiMessageTextOutline from "@iconify-icons/mdi/message-text-outline.js";
import mdiTagOutline from "@iconify-icons/mdi/tag-outline.js";
import { Card } from "../../../components/Card.js";
import { Timeline } from "../../../components/Timeline.js";
import { findLabel, town } from "../../../domain/town.js";
import { useLocale } from "../../i18n/useLocale.js";
import { STATUS_APPEARANCES } from "./reportAppearance.js";

function describeLine({ type, status, category, serviceKey }, { t, language }) {
  switch (type) {
    case "reply":
      return {
        icon: mdiMessageTextOutline,
        tone: "accent",
        title: t("reports.history.reply"),
      };
    case "note":
      return { icon: mdiLockOutline, title: t("reports.history.note") };
    case "photoRemoval":
      return {
        icon: mdiImageOffOutline,
        title: t("reports.history.photoRemoval"),
      };
    case "category":
      return {
        icon: mdiTagOutline,
        title: t("reports.history.category", {
          category: t(`reportLabels.categories.${category}`),
        }),
      };
    case "service":
      return {
        icon: mdiAccountArrowRightOutline,
        title: t(
          serviceKey ? "reports.history.service" : "reports.history.noService",
          { service: findLabel(town.services, serviceKey, language) },
        ),
      };
    default:
      return {
        ...STATUS_APPEARANCES[status],
        title: t(STATUS_APPEARANCES[status].labelKey),
      };
  }
}

/** The report's reception, then `lines`: its public history or, with `author` and `note`, its events. */
export function ReportHistory({ report, lines }) {
  const locale = useLocale();
  const reception = {
    id: "reception",
    type: "status",
    status: "received",
    at: report.createdAt,
  };
  const steps = [reception, ...lines].map((line) => ({
    id: line.id,
    tone: "neutral",
    caption: [locale.formatInstant(line.at, "dateTime"), line.author]
      .filter(Boolean)
      .join("\n"),
    quote: line.publicReply ?? line.note,
    ...describeLine(line, locale),
  }));

  return (
    <Card title={locale.t("reports.history.title")}>
      <Timeline steps={steps} />
    </Card>
  );
}

import { useLocale } from "../../i18n/useLocale.js";
import { ItemPage } from "../content/ItemPage.js";
import { EventDetails } from "./EventDetails.js";
import { describeEventTime } from "./eventText.js";

export function EventScreen() {
  const locale = useLocale();

  function getShareText(event) {
    const cancellation =
      event.status === "cancelled" && locale.t("events.cancelled");
    return [
      cancellation,
      describeEventTime(event, locale, "fullDate"),
      event.place,
    ]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <ItemPage
      contentType="events"
      title={locale.t("events.itemTitle")}
      Details={EventDetails}
      getShareText={getShareText}
    />
  );
}

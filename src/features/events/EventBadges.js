import { Inline } from "../../../components/Layout.js";
import { Pill } from "../../../components/Pill.js";
import { isEventOngoing } from "../../../domain/content/events.js";
import { findLabel, town } from "../../../domain/town.js";
import { useNow } from "../../hooks/useNow.js";
import { useLocale } from "../../i18n/useLocale.js";

export function EventBadges({ event }) {
  const { t, language } = useLocale();
  const now = useNow();
  const isCancelled = event.status === "cancelled";
  return (
    <Inline wrap gap="xs">
      {isCancelled && <Pill tone="danger" label={t("events.cancelled")} />}
      {!isCancelled && isEventOngoing(event, now) && (
        <Pill tone="success" label={t("events.ongoing")} />
      )}
      <Pill label={findLabel(town.eventCategories, event.category, language)} />
      {event.isAssociation && (
        <Pill tone="accent" label={t("events.association")} />
      )}
    </Inline>
  );
}

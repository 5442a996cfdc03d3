import mdiAccountGroupOutline from "@iconify-icons/mdi/account-group-outline.js";
import mdiCalendarPlus from "@iconify-icons/mdi/calendar-plus.js";
import mdiClockOutline from "@iconify-icons/mdi/clock-outline.js";
import mdiMapMarkerOutline from "@iconify-icons/mdi/map-marker-outline.js";
import mdiMapOutline from "@iconify-icons/mdi/map-outline.js";
import mdiTicketOutline from "@iconify-icons/mdi/ticket-outline.js";
import { Button } from "../../../components/Button.js";
import { Card } from "../../../components/Card.js";
import { Fact } from "../../../components/Fact.js";
import { Inline } from "../../../components/Layout.js";
import { StaticMap } from "../../../components/maps/StaticMap.js";
import { MarkdownText } from "../../../components/MarkdownText.js";
import { ArticleImage } from "../../../components/media/ArticleImage.js";
import { useToast } from "../../../components/Toast.js";
import { Typography } from "../../../components/Typography.js";
import { hasCoordinates } from "../../../domain/geo.js";
import { town } from "../../../domain/town.js";
import { useOpenLink } from "../../hooks/useOpenLink.js";
import { usePlatform } from "../../hooks/useServices.js";
import { useLocale } from "../../i18n/useLocale.js";
import { getExcerpt } from "../content/excerpt.js";
import { EventBadges } from "./EventBadges.js";
import { describeEventTime } from "./eventText.js";

export function EventDetails({ item: event }) {
  const locale = useLocale();
  const { t } = locale;
  const platform = usePlatform();
  const openLink = useOpenLink();
  const showToast = useToast();

  function addToCalendar() {
    platform
      .addToCalendar(event, getExcerpt(event.description ?? ""))
      .catch(() => showToast(t("errors.calendarUnavailable")));
  }

  function openInMaps() {
    const { lat, lon, place, title } = event;
    openLink(
      platform.buildMapsUrl({
        lat,
        lon,
        name: place ?? title,
        address: `${place}, ${town.name}`,
      }),
    );
  }

  return (
    <>
      <ArticleImage imageUrl={event.imageUrl} alt={event.imageAlt} />
      <EventBadges event={event} />
      <Typography variant="display" level={2}>
        {event.title}
      </Typography>
      <Card>
        <Fact
          icon={mdiClockOutline}
          label={t("events.when")}
          value={describeEventTime(event, locale, "fullDate")}
        />
        <Fact
          icon={mdiMapMarkerOutline}
          label={t("fields.place")}
          value={event.place}
        />
        <Fact
          icon={mdiAccountGroupOutline}
          label={t("fields.organiser")}
          value={event.organiser}
        />
        <Fact
          icon={mdiTicketOutline}
          label={t("fields.priceText")}
          value={event.priceText}
        />
      </Card>
      <Inline wrap>
        {event.status !== "cancelled" && (
          <Button
            grow
            icon={mdiCalendarPlus}
            label={t("events.addToCalendar")}
            onPress={addToCalendar}
          />
        )}
        {(hasCoordinates(event) || Boolean(event.place)) && (
          <Button
            grow
            variant="tonal"
            icon={mdiMapOutline}
            label={t("map.openInMaps")}
            onPress={openInMaps}
          />
        )}
      </Inline>
      <MarkdownText source={event.description} />
      <StaticMap point={event} />
    </>
  );
}

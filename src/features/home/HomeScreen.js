import mdiCalendarBlankOutline from "@iconify-icons/mdi/calendar-blank-outline.js";
import mdiNewspaperVariantOutline from "@iconify-icons/mdi/newspaper-variant-outline.js";
import { EmptyCard } from "../../../components/EmptyCard.js";
import { Crest } from "../../../components/media/Crest.js";
import { Page } from "../../../components/Page.js";
import { QueryBoundary } from "../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { SectionHeading } from "../../../components/SectionHeading.js";
import { useRefresh } from "../../../components/useRefresh.js";
import { town } from "../../../domain/town.js";
import { useNow } from "../../hooks/useNow.js";
import { useLocale } from "../../i18n/useLocale.js";
import { usePruneStoredContentMutation } from "../../redux/contentApi.js";
import { useGetNewsQuery } from "../../redux/newsApi.js";
import { AlertBell } from "../alerts/AlertBell.js";
import { EmergencyBanner } from "../alerts/EmergencyBanner.js";
import { EventTeaser } from "../events/EventTeaser.js";
import { useUpcomingEvents } from "../events/useUpcomingEvents.js";
import { NewsTeaser } from "../news/NewsTeaser.js";
import { useForecast } from "../weather/useForecast.js";
import { WeatherCard } from "../weather/WeatherCard.js";

const SECTION_ITEM_COUNT = 3;

export function HomeScreen({ navigation }) {
  const { t } = useLocale();
  const now = useNow();
  const forecast = useForecast();
  const newsQuery = useGetNewsQuery({ pageSize: SECTION_ITEM_COUNT });
  const eventsQuery = useUpcomingEvents(SECTION_ITEM_COUNT, now);
  const [pruneStoredContent] = usePruneStoredContentMutation();
  const { refreshButton, refreshControl } = useRefresh(() =>
    Promise.all([
      forecast.refetch(),
      newsQuery.refetch(),
      eventsQuery.refetch(),
      pruneStoredContent(),
    ]),
  );

  function renderNews({ items }) {
    if (items.length === 0) {
      return (
        <EmptyCard
          icon={mdiNewspaperVariantOutline}
          title={t("news.empty.title")}
          message={t("news.empty.message")}
        />
      );
    }
    return items.map((item, index) => (
      <NewsTeaser key={item.id} item={item} isLead={index === 0} />
    ));
  }

  function renderEvents(events) {
    if (events.length === 0) {
      return (
        <EmptyCard
          icon={mdiCalendarBlankOutline}
          title={t("events.empty.title")}
          message={t("events.empty.message")}
        />
      );
    }
    return events.map((event) => (
      <EventTeaser key={event.id} event={event} listedFrom={now} />
    ));
  }

  return (
    <Page
      title={town.name}
      logo={<Crest />}
      actions={
        <>
          {refreshButton}
          <AlertBell />
        </>
      }
    >
      <ScrollColumn refreshControl={refreshControl}>
        <EmergencyBanner />
        <WeatherCard
          forecast={forecast}
          onPress={() => navigation.navigate("Weather")}
        />
        <SectionHeading
          title={t("home.news")}
          linkLabel={t("home.allNews")}
          onLinkPress={() => navigation.navigate("NewsList")}
        />
        <QueryBoundary query={newsQuery}>{renderNews}</QueryBoundary>
        <SectionHeading
          title={t("home.events")}
          linkLabel={t("home.allEvents")}
          onLinkPress={() => navigation.navigate("Events")}
        />
        <QueryBoundary query={eventsQuery}>{renderEvents}</QueryBoundary>
      </ScrollColumn>
    </Page>
  );
}

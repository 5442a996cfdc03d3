import mdiAccountGroupOutline from "@iconify-icons/mdi/account-group-outline.js";
import mdiBookOpenVariantOutline from "@iconify-icons/mdi/book-open-variant-outline.js";
import mdiMapMarkerOutline from "@iconify-icons/mdi/map-marker-outline.js";
import mdiTownHall from "@iconify-icons/mdi/town-hall.js";
import { useMemo, useState } from "react";
import { ChipFilter } from "../../../components/Chips.js";
import { EmptyCard, NoMatchCard } from "../../../components/EmptyCard.js";
import { ListItemCard } from "../../../components/Menu.js";
import { Page } from "../../../components/Page.js";
import { QueryList } from "../../../components/QueryList.js";
import { SearchBox } from "../../../components/SearchBox.js";
import { SectionHeading } from "../../../components/SectionHeading.js";
import { useRefresh } from "../../../components/useRefresh.js";
import { GUIDE_CATEGORIES } from "../../../domain/content/schemas.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useGetCollectionQuery } from "../../redux/contentApi.js";
import { buildGuideIndex, searchGuide } from "./searchGuide.js";

const CATEGORY_ICONS = {
  service: mdiTownHall,
  association: mdiAccountGroupOutline,
  place: mdiMapMarkerOutline,
};

export function GuideScreen({ navigation }) {
  const { t, listOptions } = useLocale();
  const query = useGetCollectionQuery("guide");
  const { refreshButton, refreshControl } = useRefresh(query.refetch);
  const [searchText, setSearchText] = useState("");
  const [category, setCategory] = useState(null);

  const index = useMemo(
    () => buildGuideIndex(query.currentData ?? []),
    [query.currentData],
  );
  const entries = searchGuide(index, searchText).filter(
    (entry) => !category || entry.category === category,
  );

  function renderEntry(entry, entryIndex) {
    return (
      <>
        {entry.category !== entries[entryIndex - 1]?.category && (
          <SectionHeading title={t(`guide.groups.${entry.category}`)} />
        )}
        <ListItemCard
          icon={CATEGORY_ICONS[entry.category]}
          title={entry.name}
          subtitle={entry.address}
          onPress={() => navigation.navigate("GuideEntry", { id: entry.id })}
        />
      </>
    );
  }

  return (
    <Page title={t("guide.title")} actions={refreshButton}>
      <QueryList
        query={query}
        items={entries}
        renderItem={renderEntry}
        refreshControl={refreshControl}
        header={
          <>
            <SearchBox
              label={t("guide.search")}

              onChange={setSearchText}
            />
            <ChipFilter
              label={t("common.category")}
              allLabel={t("common.all")}
              options={listOptions(GUIDE_CATEGORIES, "guide.groups")}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        emptyState={
          index.length === 0 ? (
            <EmptyCard
              icon={mdiBookOpenVariantOutline}
              title={t("guide.empty.title")}
              message={t("guide.empty.message")}
            />
          ) : (
            <NoMatchCard />
          )
        }
      />
    </Page>
  );
}

import mdiBookOpenVariantOutline from "@iconify-icons/mdi/book-open-variant-outline.js";
import { memo, useState } from "react";
import { ChipFilter } from "../../../components/Chips.js";
import { EmptyCard, NoMatchCard } from "../../../components/EmptyCard.js";
import { Page } from "../../../components/Page.js";
import { QueryList } from "../../../components/QueryList.js";
import { SearchBox } from "../../../components/SearchBox.js";
import { useRefresh } from "../../../components/useRefresh.js";
import { GUIDE_CATEGORIES } from "../../../domain/content/schemas.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useGetCollectionQuery } from "../../redux/contentApi.js";
import { GuideRow } from "./GuideRow.js";
import { useGuideSearch } from "./useGuideSearch.js";

const CategoryFilter = memo(function CategoryFilter({ value, onChange }) {
  const { t, listOptions } = useLocale();
  return (
    <ChipFilter
      label={t("common.category")}
      allLabel={t("common.all")}
      options={listOptions(GUIDE_CATEGORIES, "guide.groups")}
      value={value}
      onChange={onChange}
    />
  );
});

// Rows hold no state, so a keystroke can change their text instead of mounting new ones.
function getRowKey(_entry, index) {
  return String(index);
}

export function GuideScreen() {
  const { t } = useLocale();
  const query = useGetCollectionQuery("guide");
  const { refreshButton, refreshControl } = useRefresh(query.refetch);
  const [searchText, setSearchText] = useState("");
  const [category, setCategory] = useState(null);

  const entries = useGuideSearch(query.currentData, searchText).filter(
    (entry) => !category || entry.category === category,
  );

  return (
    <Page title={t("guide.title")} actions={refreshButton}>
      <QueryList
        query={query}
        items={entries}
        keyExtractor={getRowKey}
        renderItem={(entry, index) => (
          <GuideRow
            entry={entry}
            startsCategory={entry.category !== entries[index - 1]?.category}
          />
        )}
        refreshControl={refreshControl}
        header={
          <>
            <SearchBox
              label={t("guide.search")}

              onChange={setSearchText}
            />
            <CategoryFilter value={category} onChange={setCategory} />
          </>
        }
        emptyState={
          query.currentData?.length === 0 ? (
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

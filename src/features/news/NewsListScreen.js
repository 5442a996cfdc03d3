import mdiNewspaperVariantOutline from "@iconify-icons/mdi/newspaper-variant-outline.js";
import { useState } from "react";
import { useSelector } from "react-redux";
import { ChipFilter } from "../../../components/Chips.js";
import { EmptyCard } from "../../../components/EmptyCard.js";
import { Page } from "../../../components/Page.js";
import { QueryList } from "../../../components/QueryList.js";
import { useRefresh } from "../../../components/useRefresh.js";
import { town } from "../../../domain/town.js";
import { useLocale } from "../../i18n/useLocale.js";
import { selectIsOffline } from "../../redux/connectivitySlice.js";
import { useGetNewsQuery } from "../../redux/newsApi.js";
import { NewsTeaser } from "./NewsTeaser.js";

const PAGE_SIZE = 20;

export function NewsListScreen() {
  const { t, listTownOptions } = useLocale();
  const [{ category, after, hasSkippedSync }, setPosition] = useState({
    category: null,
  });
  const query = useGetNewsQuery({ category, after, pageSize: PAGE_SIZE });
  const { refreshButton, refreshControl } = useRefresh(() =>
    after ? setPosition({ category }) : query.refetch(),
  );

  // Pages read offline can have gaps, so paging starts again on reconnect.
  const isOffline = useSelector(selectIsOffline);
  if (hasSkippedSync && !isOffline) setPosition({ category });

  // While the next page is selected, `data` still holds the pages before it.
  const { items = [], hasMore } =
    (after ? query.data : query.currentData) ?? {};
  const emptyKey = category ? "news.noMatch" : "news.empty";

  function loadNextPage() {
    if (query.isFetching) return;
    const { id, publishedAt } = items.at(-1);
    setPosition({
      category,
      after: { id, publishedAt },
      hasSkippedSync: isOffline,
    });
  }

  return (
    <Page title={t("news.title")} actions={refreshButton}>
      <QueryList
        query={query}
        items={items}
        renderItem={(item) => <NewsTeaser item={item} />}
        onLoadMore={hasMore ? loadNextPage : undefined}
        refreshControl={refreshControl}
        header={
          <ChipFilter
            label={t("common.category")}
            allLabel={t("common.all")}
            options={listTownOptions(town.newsCategories)}
            value={category}
            onChange={(newCategory) => setPosition({ category: newCategory })}
          />
        }
        emptyState={
          <EmptyCard
            icon={mdiNewspaperVariantOutline}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Page>
  );
}

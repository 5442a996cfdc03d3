import { EmptyCard } from "../../../components/EmptyCard.js";
import { Page } from "../../../components/Page.js";
import { QueryList } from "../../../components/QueryList.js";
import { useRefresh } from "../../../components/useRefresh.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useGetCollectionQuery } from "../../redux/contentApi.js";

/** The list screen of a type that is stored whole. `renderItem` receives `(item, previousItem)`. */
export function CollectionPage({
  contentType,
  icon,
  compareItems,
  renderItem,
}) {
  const { t } = useLocale();
  const query = useGetCollectionQuery(contentType);
  const { refreshButton, refreshControl } = useRefresh(query.refetch);
  const items = [...(query.currentData ?? [])].sort(compareItems);

  return (
    <Page title={t(`${contentType}.title`)} actions={refreshButton}>
      <QueryList
        query={query}
        items={items}
        renderItem={(item, index) => renderItem(item, items[index - 1])}
        refreshControl={refreshControl}
        emptyState={
          <EmptyCard
            icon={icon}
            title={t(`${contentType}.empty.title`)}
            message={t(`${contentType}.empty.message`)}
          />
        }
      />
    </Page>
  );
}

import { Page } from "../../../components/Page.js";
import { QueryBoundary } from "../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { ShareButton } from "./ShareButton.js";
import { useRouteItem } from "./useRouteItem.js";

/** The detail screen of one item, drawn by `Details`. `getShareText(item)` adds a share button. */
export function ItemPage({ contentType, title, Details, getShareText }) {
  const query = useRouteItem(contentType);
  const item = query.currentData;
  const shareButton = item && getShareText && (
    <ShareButton
      title={item.title}
      getText={() => getShareText(item)}
      path={`${contentType}/${item.id}`}
    />
  );

  return (
    <Page title={title} actions={shareButton}>
      <ScrollColumn>
        <QueryBoundary query={query}>
          {() => <Details item={item} />}
        </QueryBoundary>
      </ScrollColumn>
    </Page>
  );
}

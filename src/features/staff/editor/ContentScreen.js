import { useState } from "react";
import { QueryBoundary } from "../../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { CONTENT_TYPE_NAMES } from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useGetEditorItemQuery } from "../../../redux/editorApi.js";
import { NotFoundScreen } from "../../more/NotFoundScreen.js";
import { ListDetailPage } from "../shell/ListDetailPage.js";
import { SelectionPlaceholder } from "../shell/SelectionPlaceholder.js";
import { CONTENT_ICONS } from "../shell/staffSections.js";
import { useUnsavedFormKeys } from "../shell/usePersistentForm.js";
import { NEW_ITEM_ID } from "../shell/useSelection.js";
import { ContentForm } from "./ContentForm.js";
import { ContentList } from "./ContentList.js";
import { getFormKey } from "./useContentForm.js";

function StoredItemForm({ contentType, id }) {
  const query = useGetEditorItemQuery({ contentType, id });
  const hasEdits = useUnsavedFormKeys().includes(getFormKey(contentType, id));
  // If a colleague deletes the item, the form stays open while it has edits.
  const [lastItem, setLastItem] = useState(null);
  if (query.currentData && query.currentData !== lastItem)
    setLastItem(query.currentData);

  const isDeleted = query.currentData === null;
  if (lastItem && (!isDeleted || hasEdits))
    return (
      <ContentForm
        contentType={contentType}
        item={lastItem}
        isDeleted={isDeleted}
      />
    );
  return (
    <ScrollColumn>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </ScrollColumn>
  );
}

export function ContentScreen({ route }) {
  const { t } = useLocale();
  const { contentType, id } = route.params;
  if (!CONTENT_TYPE_NAMES.includes(contentType)) return <NotFoundScreen />;

  const isNew = id === NEW_ITEM_ID;
  return (
    <ListDetailPage
      key={contentType}
      title={t(`${contentType}.title`)}
      list={<ContentList contentType={contentType} />}
      detailTitle={t(
        `editor.${isNew ? "newTitles" : "editTitles"}.${contentType}`,
      )}
      detail={
        id &&
        (isNew ? (
          <ContentForm contentType={contentType} item={null} />
        ) : (
          <StoredItemForm key={id} contentType={contentType} id={id} />
        ))
      }
      placeholder={<SelectionPlaceholder icon={CONTENT_ICONS[contentType]} />}
    />
  );
}

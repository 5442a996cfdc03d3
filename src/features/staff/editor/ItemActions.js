import mdiCalendarCheckOutline from "@iconify-icons/mdi/calendar-check-outline.js";
import mdiCalendarRemoveOutline from "@iconify-icons/mdi/calendar-remove-outline.js";
import mdiCheckAll from "@iconify-icons/mdi/check-all.js";
import mdiContentCopy from "@iconify-icons/mdi/content-copy.js";
import mdiEyeOffOutline from "@iconify-icons/mdi/eye-off-outline.js";
import mdiTrashCanOutline from "@iconify-icons/mdi/trash-can-outline.js";
import { useState } from "react";
import { ConfirmDialog } from "../../../../components/Dialogs.js";
import { MenuGroup, MenuItem } from "../../../../components/Menu.js";
import { useToast } from "../../../../components/Toast.js";
import {
  CONTENT_TYPES,
  getContentTitle,
} from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import {
  useDeleteContentMutation,
  usePublishBatchMutation,
} from "../../../redux/editorApi.js";
import { useSelection } from "../shell/useSelection.js";

function DeleteDialog({ contentType, item, editor, onClose }) {
  const { t } = useLocale();
  const showToast = useToast();
  const { clearSelection } = useSelection();
  const [deleteContent, { isLoading, error }] = useDeleteContentMutation();

  async function deleteItem() {
    if ((await deleteContent({ contentType, id: item.id })).error) return;
    editor.resetValues();
    onClose();
    clearSelection();
    showToast(t("editor.deleted"));
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t("editor.deleteTitle", {
        title: getContentTitle(contentType, item),
      })}
      message={t("common.irreversible")}
      confirmLabel={t("common.delete")}
      isLoading={isLoading}
      error={error}
      onConfirm={deleteItem}
      onClose={onClose}
    />
  );
}

function PublishBatchDialog({ contentType, item, onClose }) {
  const { t } = useLocale();
  const showToast = useToast();
  const [publishBatch, { isLoading, error }] = usePublishBatchMutation();

  async function publishDrafts() {
    const { data } = await publishBatch({ contentType, batchId: item.batchId });
    if (!data) return;
    onClose();
    showToast(t("editor.batch.published", { count: data.publishedCount }));
  }

  return (
    <ConfirmDialog
      title={t("editor.actions.publishBatch")}
      message={t("editor.batch.message")}
      confirmLabel={t("editor.actions.publish")}
      isLoading={isLoading}
      error={error}
      onConfirm={publishDrafts}
      onClose={onClose}
    />
  );
}

/** What can be done with a stored item besides saving it. `editor` is the result of useContentForm. */
export function ItemActions({ contentType, item, isOwner, editor }) {
  const { t } = useLocale();
  const [openDialog, setOpenDialog] = useState(null);
  const { status } = item;
  const dialogProps = {
    contentType,
    item,
    editor,
    onClose: () => setOpenDialog(null),
  };

  const ownerActions = [
    status === "draft" &&
      item.batchId && {
        key: "publishBatch",
        icon: mdiCheckAll,
        onPress: () => setOpenDialog("publishBatch"),
      },
    status === "published" &&
      CONTENT_TYPES[contentType].isCancellable && {
        key: "cancel",
        icon: mdiCalendarRemoveOutline,
        onPress: () => editor.saveAs("cancelled"),
      },
    status === "cancelled" && {
      key: "reinstate",
      icon: mdiCalendarCheckOutline,
      onPress: () => editor.saveAs("published"),
    },
    status !== "draft" && {
      key: "unpublish",
      icon: mdiEyeOffOutline,
      onPress: () => editor.saveAs("draft"),
    },
    {
      key: "delete",
      icon: mdiTrashCanOutline,
      tone: "danger",
      onPress: () => setOpenDialog("delete"),
    },
  ].filter(Boolean);
  const actions = [
    { key: "duplicate", icon: mdiContentCopy, onPress: editor.saveCopy },
    ...(isOwner ? ownerActions : []),
  ];

  return (
    <>
      <MenuGroup>
        {actions.map(({ key, ...itemProps }) => (
          <MenuItem
            key={key}
            {...itemProps}
            title={t(`editor.actions.${key}`)}
            trailing={false}
            disabled={editor.isBusy}
          />
        ))}
      </MenuGroup>
      {openDialog === "delete" && <DeleteDialog {...dialogProps} />}
      {openDialog === "publishBatch" && <PublishBatchDialog {...dialogProps} />}
    </>
  );
}

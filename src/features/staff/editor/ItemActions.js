import mdiCalendarCheckOutline from "@iconify-icons/mdi/calendar-check-outline.js";
import mdiCalendarRemoveOutline from "@iconify-icons/mdi/calendar-remove-outline.js";
import mdiCheckAll from "@iconify-icons/mdi/check-all.js";
import mdiContentCopy from "@iconify-icons/mdi/content-copy.js";
import mdiEyeOffOutline from "@iconify-icons/mdi/eye-off-outline.js";
import mdiTrashCanOutline from "@iconify-icons/mdi/trash-can-outline.js";
import { useState } from "react";
import { MenuGroup, MenuItem } from "../../../../components/Menu.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import { useToast } from "../../../../components/Toast.js";
import { CONTENT_TYPES } from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useSetContentStatusMutation } from "../../../redux/editorApi.js";
import { DeleteDialog } from "./DeleteDialog.js";
import { PublishBatchDialog } from "./PublishBatchDialog.js";

/** What can be done with a stored item besides saving it. `editor` is the result of useContentForm. */
export function ItemActions({ contentType, item, isOwner, editor }) {
  const { t } = useLocale();
  const showToast = useToast();
  const [setContentStatus, { isLoading, error }] =
    useSetContentStatusMutation();
  const [openDialog, setOpenDialog] = useState(null);
  const { status } = item;
  const dialogProps = {
    contentType,
    item,
    editor,
    onClose: () => setOpenDialog(null),
  };

  // Unsaved edits stay unsaved: cancelling an event must not publish a half-typed text.
  async function changeStatus(newStatus) {
    const result = await setContentStatus({
      contentType,
      id: item.id,
      status: newStatus,
    });
    if (!result.error) showToast(t(`editor.statusChanged.${newStatus}`));
  }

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
        onPress: () => changeStatus("cancelled"),
      },
    status === "cancelled" && {
      key: "reinstate",
      icon: mdiCalendarCheckOutline,
      onPress: () => changeStatus("published"),
    },
    status !== "draft" && {
      key: "unpublish",
      icon: mdiEyeOffOutline,
      onPress: () => changeStatus("draft"),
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
            disabled={editor.isBusy || isLoading}
          />
        ))}
      </MenuGroup>
      <ErrorNotice error={error} />
      {openDialog === "delete" && <DeleteDialog {...dialogProps} />}
      {openDialog === "publishBatch" && <PublishBatchDialog {...dialogProps} />}
    </>
  );
}

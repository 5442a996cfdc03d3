import { ConfirmDialog } from "../../../../components/dialogs/ConfirmDialog.js";
import { useToast } from "../../../../components/Toast.js";
import { getContentTitle } from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useDeleteContentMutation } from "../../../redux/editorApi.js";
import { useSelection } from "../shell/useSelection.js";

export function DeleteDialog({ contentType, item, editor, onClose }) {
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

import { ConfirmDialog } from "../../../../components/dialogs/ConfirmDialog.js";
import { useToast } from "../../../../components/Toast.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { usePublishBatchMutation } from "../../../redux/editorApi.js";

export function PublishBatchDialog({ contentType, item, onClose }) {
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

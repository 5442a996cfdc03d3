import { useState } from "react";
import { ConfirmDialog } from "../../../../components/dialogs/ConfirmDialog.js";
import { PhotoStrip } from "../../../../components/media/PhotoStrip.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { HandlerPhoto } from "../../reports/ReportPhotos.js";
import { useReportUpdate } from "./useReportUpdate.js";

export function HandledPhotos({ report }) {
  const { t } = useLocale();
  const [sendUpdate, { isLoading, error, reset }] = useReportUpdate(report.id);
  const [photoUrl, setPhotoUrl] = useState(null);

  function closeDialog() {
    setPhotoUrl(null);
    reset();
  }

  async function removePhoto() {
    if (await sendUpdate({ type: "photoRemoval", photoUrl })) closeDialog();
  }

  return (
    <>
      <PhotoStrip
        photos={report.photoUrls}
        Photo={HandlerPhoto}
        onRemove={setPhotoUrl}
      />
      {photoUrl && (
        <ConfirmDialog
          isDestructive
          title={t("handling.removePhoto.title")}
          message={t("handling.removePhoto.message")}
          confirmLabel={t("common.remove")}
          isLoading={isLoading}
          error={error}
          onConfirm={removePhoto}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

import mdiCameraOutline from "@iconify-icons/mdi/camera-outline.js";
import mdiImageOutline from "@iconify-icons/mdi/image-outline.js";
import { useEffect, useEffectEvent, useState } from "react";
import { Button } from "../../../../components/Button.js";
import { FieldFrame } from "../../../../components/forms/FieldFrame.js";
import { useFormField } from "../../../../components/forms/useFormField.js";
import { Inline } from "../../../../components/Layout.js";
import { PhotoStrip } from "../../../../components/media/PhotoStrip.js";
import { MAX_REPORT_PHOTOS } from "../../../../domain/reports/schemas.js";
import { usePlatform } from "../../../hooks/useServices.js";
import { useLocale } from "../../../i18n/useLocale.js";
import {
  pickFromCamera,
  pickFromGallery,
  recoverPendingPick,
} from "../../../services/photoPicker.js";
import { preparePhoto } from "../../../services/preparePhoto.js";
import { LocalPhoto } from "../ReportPhotos.js";

/** The value is a list of photo store ids. `isBusy` is the form's, which must not submit while it is true. */
export function PhotosField({ name, label, isBusy, onBusyChange }) {
  const { t } = useLocale();
  const platform = usePlatform();
  const { photoStore } = platform;
  const { value: photoIds, setValue } = useFormField(name);
  const [error, setError] = useState(null);
  const freeCount = MAX_REPORT_PHOTOS - photoIds.length;

  function showError({ details }) {
    // The picker throws AppErrors; any other error comes from writing the file.
    setError(details ?? { reason: "storageFull" });
  }

  async function storePhotos(uris) {
    if (uris.length === 0) return;
    setError(
      uris.length > freeCount
        ? { reason: "tooManyPhotos", max: MAX_REPORT_PHOTOS }
        : null,
    );
    uris.slice(freeCount).forEach(platform.deleteTemporaryFile);
    const addedIds = [];
    for (const uri of uris.slice(0, freeCount)) {
      try {
        addedIds.push(await photoStore.save(await preparePhoto(uri, platform)));
      } catch (photoError) {
        showError(photoError);
      }
    }
    await setValue([...photoIds, ...addedIds]);
  }

  // The form is busy from the start, because iOS closes its picker before it has downloaded the photos.
  async function addPhotos(pickPhotos) {
    onBusyChange(true);
    await pickPhotos().then(storePhotos, showError);
    onBusyChange(false);
  }

  function removePhoto(photoId) {
    setError(null);
    setValue(photoIds.filter((id) => id !== photoId));
    photoStore.remove(photoId);
  }

  const addRecoveredPhotos = useEffectEvent((uris) => {
    if (uris.length > 0) addPhotos(async () => uris);
  });
  useEffect(() => {
    recoverPendingPick().then((uris) => addRecoveredPhotos(uris));
  }, []);

  return (
    <FieldFrame
      label={label}
      isOptional
      hint={t("reports.form.photosHint", { max: MAX_REPORT_PHOTOS })}
      error={error}
    >
      <PhotoStrip
        photos={photoIds}
        Photo={LocalPhoto}
        onRemove={isBusy ? undefined : removePhoto}
      />

      {freeCount > 0 && (
        <Inline wrap>
          <Button
            grow
            variant="tonal"
            icon={mdiCameraOutline}
            label={t("photos.camera")}
            disabled={isBusy}
            onPress={() => addPhotos(pickFromCamera)}
          />
          <Button
            grow
            variant="tonal"
            icon={mdiImageOutline}
            label={t("photos.gallery")}
            disabled={isBusy}
            onPress={() => addPhotos(() => pickFromGallery(freeCount))}
          />
        </Inline>
      )}
      {isBusy && (
        <Button isLoading variant="text" label={t("photos.preparing")} />
      )}
    </FieldFrame>
  );
}

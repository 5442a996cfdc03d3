import { useFormikContext } from "formik";
import { useState } from "react";
import { usePlatform } from "../../../../hooks/useServices.js";
import { useUploadImageMutation } from "../../../../redux/editorApi.js";
import { pickFromGallery } from "../../../../services/photoPicker.js";
import { preparePhoto } from "../../../../services/preparePhoto.js";

/**
 * `pickImage()` resolves to the stored URL of a picture from the device, or to
 * undefined if the editor cancels or it fails. Meanwhile the form's status is "uploading".
 */
export function useImageUpload() {
  const { status, setStatus } = useFormikContext();
  const platform = usePlatform();
  const [uploadImage] = useUploadImageMutation();
  const [error, setError] = useState(null);

  async function pickImage() {
    setError(null);
    setStatus("uploading");
    try {
      const [uri] = await pickFromGallery(1);
      if (!uri) return undefined;
      return (await uploadImage(await preparePhoto(uri, platform)).unwrap())
        .imageUrl;
    } catch (thrown) {
      setError(thrown.details ?? thrown);
      return undefined;
    } finally {
      setStatus(undefined);
    }
  }

  return { pickImage, isUploading: status === "uploading", error };
}

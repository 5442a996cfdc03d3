import mdiImageOutline from "@iconify-icons/mdi/image-outline.js";
import mdiTrashCanOutline from "@iconify-icons/mdi/trash-can-outline.js";
import { StyleSheet } from "react-native";
import { Button } from "../../../../../components/Button.js";
import { FieldFrame } from "../../../../../components/forms/FieldFrame.js";
import { InputField } from "../../../../../components/forms/InputField.js";
import { useFormField } from "../../../../../components/forms/useFormField.js";
import { Inline } from "../../../../../components/Layout.js";
import { TownImage } from "../../../../../components/media/TownImage.js";
import { useLocale } from "../../../../i18n/useLocale.js";
import { radii } from "../../../../theme/index.js";
import { useImageUpload } from "./useImageUpload.js";

/** An item's main picture, with its alternative text in `imageAlt`. */
export function PictureField({ name, label, isOptional, isAltRequired }) {
  const { t } = useLocale();
  const { value: imageUrl, setValue, error } = useFormField(name);
  const upload = useImageUpload();

  async function choosePicture() {
    const newUrl = await upload.pickImage();
    if (newUrl) setValue(newUrl);
  }

  return (
    <>
      <FieldFrame
        label={label}
        isOptional={isOptional}
        error={upload.error ?? error}
      >
        {imageUrl && (
          <TownImage
            imageUrl={imageUrl}
            size="full"
            alt={label}
            contentFit="contain"
            style={styles.picture}
          />
        )}
        <Inline wrap>
          <Button
            grow
            variant="tonal"
            icon={mdiImageOutline}
            label={t(
              imageUrl ? "editor.replacePicture" : "editor.choosePicture",
            )}
            isLoading={upload.isUploading}
            onPress={choosePicture}
          />
          {imageUrl && (
            <Button
              grow
              variant="danger"
              icon={mdiTrashCanOutline}
              label={t("common.remove")}
              onPress={() => setValue(null)}
            />
          )}
        </Inline>
      </FieldFrame>
      {imageUrl && (
        <InputField
          name="imageAlt"
          label={t("fields.imageAlt")}
          hint={t("editor.hints.imageAlt")}
          isOptional={!isAltRequired}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 200, borderRadius: radii.button },
});

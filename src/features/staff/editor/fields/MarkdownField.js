import mdiFormatBold from "@iconify-icons/mdi/format-bold.js";
import mdiFormatListBulleted from "@iconify-icons/mdi/format-list-bulleted.js";
import mdiFormatTitle from "@iconify-icons/mdi/format-title.js";
import mdiImagePlusOutline from "@iconify-icons/mdi/image-plus-outline.js";
import mdiLinkVariant from "@iconify-icons/mdi/link-variant.js";
import { useState } from "react";
import { InputField } from "../../../../../components/forms/InputField.js";
import { useFormField } from "../../../../../components/forms/useFormField.js";
import { IconButton } from "../../../../../components/IconButton.js";
import { Inline } from "../../../../../components/Layout.js";
import { ErrorNotice } from "../../../../../components/Notice.js";
import { useLocale } from "../../../../i18n/useLocale.js";
import { InsertionDialog } from "./InsertionDialog.js";
import {
  applyBold,
  insertImage,
  insertLink,
  toggleLinePrefix,
} from "./markdownEdits.js";
import { useImageUpload } from "./useImageUpload.js";

/** Long text with a formatting bar. */
export function MarkdownField({ name, ...fieldProps }) {
  const { t } = useLocale();
  const { value, setValue } = useFormField(name);
  const upload = useImageUpload();
  const text = value ?? "";
  const [knownSelection, setKnownSelection] = useState(null);
  const [insertion, setInsertion] = useState(null);
  const selection = knownSelection ?? { start: text.length, end: text.length };

  // The input is not focused during an edit, so it does not report the cursor's new position.
  function applyEdit(newText) {
    const position = Math.max(0, selection.end + newText.length - text.length);
    setValue(newText);
    setKnownSelection({ start: position, end: position });
  }

  async function chooseImage() {
    const url = await upload.pickImage();
    if (url) setInsertion({ kind: "image", label: "", url });
  }

  function completeInsertion(target) {
    applyEdit(
      insertion.kind === "link"
        ? insertLink(text, selection, target)
        : insertImage(text, selection, target),
    );
    setInsertion(null);
  }

  const tools = [
    {
      key: "heading",
      icon: mdiFormatTitle,
      onPress: () => applyEdit(toggleLinePrefix(text, selection, "## ")),
    },
    {
      key: "bold",
      icon: mdiFormatBold,
      onPress: () =>
        applyEdit(
          applyBold(text, selection, t("editor.format.boldPlaceholder")),
        ),
    },
    {
      key: "list",
      icon: mdiFormatListBulleted,
      onPress: () => applyEdit(toggleLinePrefix(text, selection, "- ")),
    },
    {
      key: "link",
      icon: mdiLinkVariant,
      onPress: () =>
        setInsertion({
          kind: "link",
          label: text.slice(selection.start, selection.end),
          url: "",
        }),
    },
    {
      key: "image",
      icon: mdiImagePlusOutline,
      onPress: chooseImage,
      disabled: upload.isUploading,
    },
  ];

  return (
    <>
      <InputField
        {...fieldProps}
        name={name}
        lineCount={8}
        onSelectionChange={({ nativeEvent }) =>
          setKnownSelection(nativeEvent.selection)
        }
        toolbar={
          <Inline wrap gap="xs">
            {tools.map(({ key, ...buttonProps }) => (
              <IconButton
                key={key}
                {...buttonProps}
                isOutlined
                label={t(`editor.format.${key}`)}
              />
            ))}
          </Inline>
        }
      />
      <ErrorNotice error={upload.error} />
      {insertion && (
        <InsertionDialog
          insertion={insertion}
          onInsert={completeInsertion}
          onClose={() => setInsertion(null)}
        />
      )}
    </>
  );
}

import mdiTextBoxOutline from "@iconify-icons/mdi/text-box-outline.js";
import { useState } from "react";
import { Button } from "../../../../components/Button.js";
import { Dialog } from "../../../../components/dialogs/Dialog.js";
import { useFormField } from "../../../../components/forms/useFormField.js";
import { MenuGroup, MenuItem } from "../../../../components/Menu.js";
import { town } from "../../../../domain/town.js";
import { useLocale } from "../../../i18n/useLocale.js";

/** Appends one of the town's ready-made replies to the field `name`. */
export function ReplyTemplatesButton({ name }) {
  const { t } = useLocale();
  const { value, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  function appendTemplate(text) {
    setValue([value.trim(), text].filter(Boolean).join("\n\n"));
    setIsOpen(false);
  }

  if (town.replyTemplates.length === 0) return null;
  return (
    <>
      <Button
        variant="tonal"
        icon={mdiTextBoxOutline}
        label={t("handling.templates")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t("handling.templates")}
          onClose={() => setIsOpen(false)}
        >
          <MenuGroup>
            {town.replyTemplates.map(({ title, text }) => (
              <MenuItem
                key={title}
                title={title}
                subtitle={text}
                onPress={() => appendTemplate(text)}
              />
            ))}
          </MenuGroup>
        </Dialog>
      )}
    </>
  );
}

import { Button } from "../../../../../components/Button.js";
import { Dialog } from "../../../../../components/Dialogs.js";
import { Form } from "../../../../../components/forms/Form.js";
import { InputField } from "../../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../../components/forms/SubmitButton.js";
import { Inline } from "../../../../../components/Layout.js";
import { TEXT_LIMITS } from "../../../../../domain/content/schemas.js";
import {
  buildTextSchema,
  webUrlSchema,
} from "../../../../../domain/fieldSchemas.js";
import { object } from "../../../../../domain/validation.js";
import { useLocale } from "../../../../i18n/useLocale.js";

const imageSchema = object({
  label: buildTextSchema({ max: TEXT_LIMITS.line }).required(),
});
const linkSchema = imageSchema.shape({ url: webUrlSchema.required() });

/** Asks for the text and address of a link, or for the alternative text of an image. */
export function InsertionDialog({
  insertion: { kind, ...initialValues },
  onInsert,
  onClose,
}) {
  const { t } = useLocale();
  const isLink = kind === "link";
  return (
    <Dialog title={t(`editor.format.${kind}`)} onClose={onClose}>
      <Form
        schema={isLink ? linkSchema : imageSchema}
        initialValues={initialValues}
        onSubmit={onInsert}
      >
        <InputField
          name="label"
          label={t(isLink ? "editor.format.linkText" : "fields.imageAlt")}
          hint={!isLink && t("editor.hints.imageAlt")}
        />
        {isLink && (
          <InputField
            name="url"
            label={t("editor.format.linkUrl")}
            keyboard="url"
            submitsOnEnter
          />
        )}
        <Inline wrap>
          <Button
            grow
            variant="tonal"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <SubmitButton grow label={t("editor.format.insert")} />
        </Inline>
      </Form>
    </Dialog>
  );
}

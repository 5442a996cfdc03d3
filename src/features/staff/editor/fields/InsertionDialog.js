import { FormDialog } from "../../../../../components/dialogs/FormDialog.js";
import { InputField } from "../../../../../components/forms/InputField.js";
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
    <FormDialog
      title={t(`editor.format.${kind}`)}
      confirmLabel={t("editor.format.insert")}
      schema={isLink ? linkSchema : imageSchema}
      initialValues={initialValues}
      onSubmit={onInsert}
      onClose={onClose}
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
    </FormDialog>
  );
}

import { FormikProvider } from "formik";
import { Card } from "../../../../components/Card.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import {
  REPLY_LENGTH,
  reportUpdateSchema,
} from "../../../../domain/reports/schemas.js";
import { findFieldErrors } from "../../../../domain/validation.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { usePersistentForm } from "../shell/usePersistentForm.js";
import { useReportUpdate } from "./useReportUpdate.js";

const noteSchema = reportUpdateSchema.pick(["type", "note"]);
const EMPTY_NOTE = { type: "note", note: "" };

export function NoteForm({ reportId }) {
  const { t } = useLocale();
  const [sendUpdate, { error }] = useReportUpdate(reportId);

  const { form } = usePersistentForm({
    formKey: `reports/${reportId}/note`,
    savedValues: EMPTY_NOTE,
    validateOnBlur: false,
    validate: (update) => findFieldErrors(noteSchema, update),
    async onSubmit(update, { resetValues }) {
      if (await sendUpdate(update)) resetValues();
    },
  });

  return (
    <FormikProvider value={form}>
      <Card>
        <InputField
          name="note"
          label={t("reports.history.note")}
          hint={t("handling.noteHint")}
          lineCount={2}
          characterLimit={REPLY_LENGTH.max}
        />
        <ErrorNotice error={error} />
        <SubmitButton variant="tonal" label={t("handling.addNote")} />
      </Card>
    </FormikProvider>
  );
}

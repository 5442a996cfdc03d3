import { Card } from "../../../../components/Card.js";
import { Form } from "../../../../components/forms/Form.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import {
  REPLY_LENGTH,
  reportUpdateSchema,
} from "../../../../domain/reports/schemas.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useReportUpdate } from "./useReportUpdate.js";

const noteSchema = reportUpdateSchema.pick(["type", "note"]);

export function NoteForm({ reportId }) {
  const { t } = useLocale();
  const [sendUpdate, { error }] = useReportUpdate(reportId);

  async function addNote(update, { resetForm }) {
    if (await sendUpdate(update)) resetForm();
  }

  return (
    <Form
      schema={noteSchema}
      initialValues={{ type: "note", note: "" }}
      validateOnBlur={false}
      onSubmit={addNote}
    >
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
    </Form>
  );
}

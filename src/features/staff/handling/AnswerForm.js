import { FormikProvider, useFormikContext } from "formik";
import { Card } from "../../../../components/Card.js";
import { ChipGroup } from "../../../../components/Chips.js";
import { FieldFrame } from "../../../../components/forms/FieldFrame.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import { useToast } from "../../../../components/Toast.js";
import {
  answerSchema,
  REPLY_LENGTH,
} from "../../../../domain/reports/schemas.js";
import { listNextStatuses } from "../../../../domain/reports/status.js";
import { findFieldErrors } from "../../../../domain/validation.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useChangeReportStatusMutation } from "../../../redux/handlerApi.js";
import { usePersistentForm } from "../shell/usePersistentForm.js";
import { ReplyTemplatesButton } from "./ReplyTemplatesButton.js";
import { useReportUpdate } from "./useReportUpdate.js";

const NO_MOVE = { fromStatus: null, toStatus: null };
const EMPTY_ANSWER = { ...NO_MOVE, publicReply: "" };

// A move keeps the status that the handler saw when choosing it, so that the
// server refuses it if a colleague has acted since.
function MoveField({ status }) {
  const { t } = useLocale();
  const { values, setValues } = useFormikContext();
  const options = listNextStatuses(values.fromStatus ?? status).map(
    (value) => ({
      value,
      label: t(
        (values.fromStatus ?? status) === "resolved"
          ? "handling.moves.reopen"
          : `handling.moves.${value}`,
      ),
    }),
  );

  return (
    <FieldFrame label={t("common.status")}>
      <ChipGroup
        label={t("handling.newStatus")}
        options={[{ value: null, label: t("handling.moves.none") }, ...options]}
        value={values.toStatus}
        onChange={(toStatus) =>
          setValues({
            ...values,
            fromStatus: toStatus && (values.fromStatus ?? status),
            toStatus,
          })
        }
      />
    </FieldFrame>
  );
}

/** Changes the report's status, replies to the resident, or both. */
export function AnswerForm({ report }) {
  const { t } = useLocale();
  const showToast = useToast();
  const [changeReportStatus, moveState] = useChangeReportStatusMutation();
  const [sendUpdate, replyState] = useReportUpdate(report.id);

  async function sendMove(answer, { setValues }) {
    const { error } = await changeReportStatus({
      ...answer,
      reportId: report.id,
    });
    if (error?.reason === "statusChanged")
      setValues((values) => ({ ...values, ...NO_MOVE }), false);
    return !error;
  }

  async function handleSubmit(answer, helpers) {
    moveState.reset();
    replyState.reset();
    const isSaved = answer.toStatus
      ? await sendMove(answer, helpers)
      : await sendUpdate({ type: "reply", publicReply: answer.publicReply });
    if (!isSaved) return;
    helpers.resetValues();
    showToast(t("handling.saved"));
  }

  const { form } = usePersistentForm({
    formKey: `reports/${report.id}/answer`,
    savedValues: EMPTY_ANSWER,
    validate: (answer) => findFieldErrors(answerSchema, answer),
    onSubmit: handleSubmit,
  });

  return (
    <FormikProvider value={form}>
      <Card title={t("handling.answer")}>
        <MoveField status={report.status} />
        <InputField
          name="publicReply"
          label={t("handling.publicReply")}
          hint={t("handling.publicReplyHint")}
          lineCount={3}
          characterLimit={REPLY_LENGTH.max}
        />
        <ReplyTemplatesButton name="publicReply" />
        <ErrorNotice error={moveState.error ?? replyState.error} />
        <SubmitButton label={t("common.save")} />
      </Card>
    </FormikProvider>
  );
}

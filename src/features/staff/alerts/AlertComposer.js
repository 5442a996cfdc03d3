import mdiEyeOutline from "@iconify-icons/mdi/eye-outline.js";
import { randomUUID } from "expo-crypto";
import { FormikProvider } from "formik";
import { useState } from "react";
import { Card } from "../../../../components/Card.js";
import { ChoiceField } from "../../../../components/forms/ChoiceField.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { useToast } from "../../../../components/Toast.js";
import {
  ALERT_LIMITS,
  alertTextSchema,
  buildPushPayload,
} from "../../../../domain/alerts.js";
import { town } from "../../../../domain/town.js";
import { findFieldErrors } from "../../../../domain/validation.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useSendAlertMutation } from "../../../redux/alertSendingApi.js";
import { usePersistentForm } from "../shell/usePersistentForm.js";
import { useSelection } from "../shell/useSelection.js";
import { AlertPreviewDialog } from "./AlertPreviewDialog.js";
import { LinkField } from "./LinkField.js";

const EMPTY_VALUES = { topicKey: null, title: "", body: "", link: null };

export function AlertComposer() {
  const { t, listTownOptions } = useLocale();
  const showToast = useToast();
  const { clearSelection } = useSelection();
  const [sendAlert, sendState] = useSendAlertMutation();
  const [previewedAlert, setPreviewedAlert] = useState(null);

  // The id is stored with the form, so the same text confirmed again after a restart is the same alert.
  async function openPreview(
    { link, lastPreview, ...text },
    { setFieldValue },
  ) {
    const payload = buildPushPayload({
      ...link,
      ...alertTextSchema.cast(text),
    });
    const payloadKey = JSON.stringify(payload);
    const id =
      lastPreview?.payloadKey === payloadKey ? lastPreview.id : randomUUID();
    setFieldValue("lastPreview", { id, payloadKey });
    sendState.reset();
    setPreviewedAlert({ ...payload, id });
  }

  const { form, resetValues } = usePersistentForm({
    formKey: "alert",
    savedValues: EMPTY_VALUES,
    validate: (values) => findFieldErrors(alertTextSchema, values),
    onSubmit: openPreview,
  });

  async function confirmSending() {
    const { data } = await sendAlert(previewedAlert);
    if (!data) return;
    setPreviewedAlert(null);
    resetValues();
    clearSelection();
    showToast(t("alertSending.sent", { count: data.recipientCount }));
  }

  return (
    <FormikProvider value={form}>
      <ScrollColumn>
        <Card title={t("alertSending.message")}>
          <ChoiceField
            name="topicKey"
            label={t("alertSending.topic")}
            options={listTownOptions(town.alertTopics)}
          />
          <InputField
            name="title"
            label={t("fields.title")}
            characterLimit={ALERT_LIMITS.title}
          />
          <InputField
            name="body"
            label={t("fields.body")}
            lineCount={4}
            characterLimit={ALERT_LIMITS.body}
          />
          <LinkField name="link" label={t("alertSending.link")} />
        </Card>
        <SubmitButton icon={mdiEyeOutline} label={t("alertSending.preview")} />
      </ScrollColumn>
      {previewedAlert && (
        <AlertPreviewDialog
          alert={previewedAlert}
          isLoading={sendState.isLoading}
          error={sendState.error}
          onConfirm={confirmSending}
          onClose={() => setPreviewedAlert(null)}
        />
      )}
    </FormikProvider>
  );
}

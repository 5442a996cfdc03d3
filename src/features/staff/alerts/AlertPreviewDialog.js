import { Card, HeroCard } from "../../../../components/Card.js";
import { ConfirmDialog } from "../../../../components/dialogs/ConfirmDialog.js";
import { Notice } from "../../../../components/Notice.js";
import { Typography } from "../../../../components/Typography.js";
import { useServices } from "../../../hooks/useServices.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useCountAlertRecipientsQuery } from "../../../redux/alertSendingApi.js";
import { spacing } from "../../../theme/index.js";
import { AlertMessage } from "../../alerts/AlertMessage.js";

export function AlertPreviewDialog({ alert, ...dialogProps }) {
  const { t } = useLocale();
  const { pushService } = useServices();
  const { data, isError } = useCountAlertRecipientsQuery(alert.topicKey);
  const missingCountKey = isError
    ? "alertSending.reachUnknown"
    : "alertSending.reachLoading";

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t("alertSending.previewTitle")}
      confirmLabel={t("alertSending.confirm")}
    >
      <HeroCard style={{ padding: spacing.sm }}>
        <Card>
          <AlertMessage alert={alert} />
        </Card>
      </HeroCard>
      <Typography variant="strong">
        {data
          ? t("alertSending.reach", { count: data.recipientCount })
          : t(missingCountKey)}
      </Typography>
      {!pushService && <Notice message={t("alertSending.withoutPush")} />}
      <Typography variant="caption">
        {t("alertSending.irreversible")}
      </Typography>
    </ConfirmDialog>
  );
}

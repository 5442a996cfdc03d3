import mdiAlertCircleOutline from "@iconify-icons/mdi/alert-circle-outline.js";
import mdiCheckBold from "@iconify-icons/mdi/check-bold.js";
import mdiClockOutline from "@iconify-icons/mdi/clock-outline.js";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button.js";
import { Card } from "../../../components/Card.js";
import { IconTile } from "../../../components/IconTile.js";
import { Stack } from "../../../components/Layout.js";
import { Page } from "../../../components/Page.js";
import { QueryBoundary } from "../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { Typography } from "../../../components/Typography.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useLocale } from "../../i18n/useLocale.js";
import { spacing } from "../../theme/index.js";
import { useOwnReportQuery } from "./useOwnReports.js";

function describeOutcome({ reference, error }, { t, describeError }) {
  if (reference) {
    return {
      icon: mdiCheckBold,
      tone: "success",
      title: t("reports.confirmation.sent"),
      message: t("reports.confirmation.sentMessage"),
    };
  }
  if (error)
    return {
      icon: mdiAlertCircleOutline,
      tone: "danger",
      title: t("reports.refused"),
      message: describeError(error),
    };
  return {
    icon: mdiClockOutline,
    tone: "warning",
    title: t("reports.queued"),
    message: t("reports.confirmation.queuedMessage"),
  };
}

function Outcome({ report }) {
  const locale = useLocale();
  const { icon, tone, title, message } = describeOutcome(report, locale);
  useAnnouncement(`${title}. ${report.reference ?? message}`);

  return (
    <Stack role="alert" gap="lg" style={styles.outcome}>
      <IconTile isRound icon={icon} tone={tone} size={112} />
      <Typography variant="display" level={2} isCentered>
        {title}
      </Typography>
      <Typography isCentered>{message}</Typography>
      {report.reference && (
        <Card style={styles.reference}>
          <Typography variant="caption" isCentered>
            {locale.t("reports.confirmation.reference")}
          </Typography>
          <Typography variant="display" color="accent" isCentered selectable>
            {report.reference}
          </Typography>
        </Card>
      )}
    </Stack>
  );
}

export function ConfirmationScreen({ route, navigation }) {
  const { t } = useLocale();
  const query = useOwnReportQuery(route.params.id);
  return (
    <Page title={t("reports.own.itemTitle")}>
      <ScrollColumn>
        <QueryBoundary query={query}>
          {(report) => <Outcome report={report} />}
        </QueryBoundary>
        <Button
          label={t("reports.confirmation.follow")}
          onPress={() => navigation.replace("OwnReports")}
        />
      </ScrollColumn>
    </Page>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: "center", paddingVertical: spacing.xl },
  reference: { alignSelf: "stretch", gap: spacing.xs },
});

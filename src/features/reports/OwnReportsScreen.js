import mdiBullhornOutline from "@iconify-icons/mdi/bullhorn-outline.js";
import { Button } from "../../../components/Button.js";
import { EmptyCard } from "../../../components/EmptyCard.js";
import { Page } from "../../../components/Page.js";
import { Pill } from "../../../components/Pill.js";
import { QueryList } from "../../../components/QueryList.js";
import { Typography } from "../../../components/Typography.js";
import { useLocale } from "../../i18n/useLocale.js";
import { ReportTeaser } from "./ReportTeaser.js";
import { useOwnReports } from "./useOwnReports.js";

export function OwnReportsScreen({ navigation }) {
  const { t, describeError } = useLocale();
  const { query, reports, updatedIds } = useOwnReports();

  function renderReport(report) {
    const reply = report.history.findLast(
      (line) => line.publicReply,
    )?.publicReply;
    return (
      <ReportTeaser
        report={report}
        tags={
          updatedIds.includes(report.id) && (
            <Pill tone="accent" label={t("reports.own.updated")} />
          )
        }
        onPress={() => navigation.navigate("OwnReport", { id: report.id })}
      >
        {reply && (
          <Typography variant="label" color="body" numberOfLines={3}>
            {t("reports.own.reply", { reply })}
          </Typography>
        )}
        {report.error && (
          <Typography variant="label" color="danger">
            {describeError(report.error)}
          </Typography>
        )}
      </ReportTeaser>
    );
  }

  return (
    <Page title={t("reports.own.title")}>
      <QueryList
        query={query}
        items={reports}
        renderItem={renderReport}
        emptyState={
          <EmptyCard
            icon={mdiBullhornOutline}
            title={t("reports.own.empty.title")}
            message={t("reports.own.empty.message")}
          >
            <Button
              variant="tonal"
              label={t("reports.form.title")}
              onPress={() => navigation.popTo("Tabs", { screen: "Report" })}
            />
          </EmptyCard>
        }
      />
    </Page>
  );
}

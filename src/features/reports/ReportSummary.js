import { Card } from "../../../components/Card.js";
import { IconTile } from "../../../components/IconTile.js";
import { Inline, Stack } from "../../../components/Layout.js";
import { Typography } from "../../../components/Typography.js";
import { useLocale } from "../../i18n/useLocale.js";
import { CATEGORY_ICONS } from "./reportAppearance.js";
import { ReportStatusTag } from "./ReportStatusTag.js";

/** The top card of a report's detail. `children` are its photos. */
export function ReportSummary({ report, children }) {
  const { t } = useLocale();
  return (
    <Card>
      <Inline gap="md">
        <IconTile icon={CATEGORY_ICONS[report.category]} size={52} />
        <Stack fill gap="xs">
          <Typography variant="title" level={2}>
            {t(`reportLabels.categories.${report.category}`)}
          </Typography>
          <Inline wrap>
            <ReportStatusTag status={report.status} />
            <Typography variant="label" color="muted" selectable>
              {report.reference}
            </Typography>
          </Inline>
        </Stack>
      </Inline>
      <Typography selectable>
        {report.description || t("reports.erased")}
      </Typography>
      {children}
    </Card>
  );
}

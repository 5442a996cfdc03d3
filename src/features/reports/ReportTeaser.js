import { Inline } from "../../../components/Layout.js";
import { ListItemCard } from "../../../components/Menu.js";
import { Typography } from "../../../components/Typography.js";
import { useNow } from "../../hooks/useNow.js";
import { useLocale } from "../../i18n/useLocale.js";
import { CATEGORY_ICONS } from "./reportAppearance.js";
import { ReportStatusTag } from "./ReportStatusTag.js";

/** A report in a list, for residents and handlers. `tags` go beside its status. */
export function ReportTeaser({ report, tags, children, ...cardProps }) {
  const { t, formatTimeAgo } = useLocale();
  const now = useNow();
  return (
    <ListItemCard
      {...cardProps}
      icon={CATEGORY_ICONS[report.category]}
      title={t(`reportLabels.categories.${report.category}`)}
      subtitle={[report.reference, formatTimeAgo(report.createdAt, now)]
        .filter(Boolean)
        .join(" · ")}
    >
      <Typography variant="caption" color="body" numberOfLines={2}>
        {report.description || t("reports.erased")}
      </Typography>
      <Inline wrap gap="xs">
        <ReportStatusTag status={report.status} />
        {tags}
      </Inline>
      {children}
    </ListItemCard>
  );
}

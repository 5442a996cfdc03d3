import { Pill } from "../../../../components/Pill.js";
import { SectionHeading } from "../../../../components/SectionHeading.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useGetNearbyReportsQuery } from "../../../redux/handlerApi.js";
import { ReportTeaser } from "../../reports/ReportTeaser.js";
import { useSelection } from "../shell/useSelection.js";

const DUPLICATE_RADIUS_M = 50;

export function LikelyDuplicates({ report: { id, lat, lon, category } }) {
  const { t } = useLocale();
  const { selectItem } = useSelection();
  const { currentData = [] } = useGetNearbyReportsQuery({
    point: { lat, lon },
    category,
    radiusM: DUPLICATE_RADIUS_M,
  });
  const duplicates = currentData.filter((report) => report.id !== id);

  if (duplicates.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t("handling.duplicates", { count: duplicates.length })}
      />
      {duplicates.map((report) => (
        <ReportTeaser
          key={report.id}
          report={report}
          tags={
            <Pill
              label={t("handling.distance", {
                metres: Math.round(report.distanceM),
              })}
            />
          }
          onPress={() => selectItem(report.id)}
        />
      ))}
    </>
  );
}

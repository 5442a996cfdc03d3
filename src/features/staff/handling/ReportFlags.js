import { Pill } from "../../../../components/Pill.js";
import { isInsideTown } from "../../../../domain/geo.js";
import { findLabel, town } from "../../../../domain/town.js";
import { useLocale } from "../../../i18n/useLocale.js";

export function ReportFlags({ report }) {
  const { t, language } = useLocale();
  return (
    <>
      <Pill label={findLabel(town.services, report.serviceKey, language)} />
      {!isInsideTown(report) && (
        <Pill tone="warning" label={t("handling.outsideTown")} />
      )}
    </>
  );
}

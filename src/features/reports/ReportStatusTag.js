import { Pill } from "../../../components/Pill.js";
import { useLocale } from "../../i18n/useLocale.js";
import { STATUS_APPEARANCES } from "./reportAppearance.js";

export function ReportStatusTag({ status }) {
  const { t } = useLocale();
  const { tone, labelKey } = STATUS_APPEARANCES[status];
  return <Pill tone={tone} label={t(labelKey)} />;
}

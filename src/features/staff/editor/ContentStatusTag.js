import { Pill } from "../../../../components/Pill.js";
import { useLocale } from "../../../i18n/useLocale.js";

const STATUS_TONES = {
  draft: "neutral",
  published: "success",
  cancelled: "danger",
};

export function ContentStatusTag({ status }) {
  const { t } = useLocale();
  return (
    <Pill tone={STATUS_TONES[status]} label={t(`editor.statuses.${status}`)} />
  );
}

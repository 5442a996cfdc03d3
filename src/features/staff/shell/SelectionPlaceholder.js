import { EmptyCard } from "../../../../components/EmptyCard.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { useLocale } from "../../../i18n/useLocale.js";

export function SelectionPlaceholder({ icon }) {
  const { t } = useLocale();
  return (
    <ScrollColumn>
      <EmptyCard
        icon={icon}
        title={t("staff.noSelection.title")}
        message={t("staff.noSelection.message")}
      />
    </ScrollColumn>
  );
}

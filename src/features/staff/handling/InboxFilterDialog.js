import { FormDialog } from "../../../../components/dialogs/FormDialog.js";
import { ChoiceField } from "../../../../components/forms/ChoiceField.js";
import { DateTimeField } from "../../../../components/forms/DateTimeField.js";
import {
  REPORT_CATEGORIES,
  reportFilterSchema,
} from "../../../../domain/reports/schemas.js";
import { town } from "../../../../domain/town.js";
import { useLocale } from "../../../i18n/useLocale.js";

export function InboxFilterDialog({ filter, onChange, onClose }) {
  const { t, listOptions, listTownOptions } = useLocale();
  const allOption = { value: null, label: t("common.all") };

  function applyFilter(newFilter) {
    onChange(newFilter);
    onClose();
  }

  return (
    <FormDialog
      title={t("handling.filters")}
      confirmLabel={t("handling.applyFilters")}
      schema={reportFilterSchema}
      initialValues={filter}
      onSubmit={applyFilter}
      onClose={onClose}
    >
      <ChoiceField
        name="category"
        label={t("common.category")}
        options={[
          allOption,
          ...listOptions(REPORT_CATEGORIES, "reportLabels.categories"),
        ]}
      />
      <ChoiceField
        name="serviceKey"
        label={t("handling.service")}
        options={[allOption, ...listTownOptions(town.services)]}
      />
      <DateTimeField
        name="firstDay"
        label={t("common.periodStart")}
        isOptional
      />
      <DateTimeField name="lastDay" label={t("common.periodEnd")} isOptional />
    </FormDialog>
  );
}

import { Button } from "../../../../components/Button.js";
import { Dialog } from "../../../../components/Dialogs.js";
import { ChoiceField } from "../../../../components/forms/ChoiceField.js";
import { DateTimeField } from "../../../../components/forms/DateTimeField.js";
import { Form } from "../../../../components/forms/Form.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { Inline } from "../../../../components/Layout.js";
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
    <Dialog title={t("handling.filters")} onClose={onClose}>
      <Form
        schema={reportFilterSchema}
        initialValues={filter}
        onSubmit={applyFilter}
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
        <DateTimeField
          name="lastDay"
          label={t("common.periodEnd")}
          isOptional
        />
        <Inline wrap>
          <Button
            grow
            variant="tonal"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <SubmitButton grow label={t("handling.applyFilters")} />
        </Inline>
      </Form>
    </Dialog>
  );
}

import mdiAccountArrowRightOutline from "@iconify-icons/mdi/account-arrow-right-outline.js";
import mdiTagOutline from "@iconify-icons/mdi/tag-outline.js";
import { useState } from "react";
import { ChipGroup } from "../../../../components/Chips.js";
import { ConfirmDialog } from "../../../../components/dialogs/ConfirmDialog.js";
import { MenuGroup, MenuItem } from "../../../../components/Menu.js";
import { REPORT_CATEGORIES } from "../../../../domain/reports/schemas.js";
import { town } from "../../../../domain/town.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useReportUpdate } from "./useReportUpdate.js";

function ChoiceDialog({
  title,
  options,
  currentValue,
  reportId,
  buildUpdate,
  onClose,
}) {
  const { t } = useLocale();
  const [sendUpdate, { isLoading, error }] = useReportUpdate(reportId);
  const [value, setValue] = useState(currentValue);

  async function saveChoice() {
    if (value === currentValue || (await sendUpdate(buildUpdate(value))))
      onClose();
  }

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t("common.save")}
      isLoading={isLoading}
      error={error}
      onConfirm={saveChoice}
      onClose={onClose}
    >
      <ChipGroup
        label={title}
        options={options}
        value={value}
        onChange={setValue}
      />
    </ConfirmDialog>
  );
}

function ChoiceItem({ icon, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, currentValue } = dialogProps;
  return (
    <>
      <MenuItem
        icon={icon}
        title={title}
        subtitle={options.find(({ value }) => value === currentValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog {...dialogProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function ClassificationCard({ report }) {
  const { t, listOptions, listTownOptions } = useLocale();
  return (
    <MenuGroup>
      <ChoiceItem
        icon={mdiAccountArrowRightOutline}
        title={t("handling.assign")}
        options={[
          { value: null, label: t("handling.unassigned") },
          ...listTownOptions(town.services),
        ]}
        currentValue={report.serviceKey ?? null}
        reportId={report.id}
        buildUpdate={(serviceKey) => ({ type: "service", serviceKey })}
      />
      <ChoiceItem
        icon={mdiTagOutline}
        title={t("handling.correctCategory")}
        options={listOptions(REPORT_CATEGORIES, "reportLabels.categories")}
        currentValue={report.category}
        reportId={report.id}
        buildUpdate={(category) => ({ type: "category", category })}
      />
    </MenuGroup>
  );
}

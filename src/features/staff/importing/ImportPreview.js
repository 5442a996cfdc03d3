import { FormikProvider } from "formik";
import { useState } from "react";
import { Button } from "../../../../components/Button.js";
import { ChipGroup } from "../../../../components/Chips.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import { QueryList } from "../../../../components/QueryList.js";
import { SectionHeading } from "../../../../components/SectionHeading.js";
import { Spinner } from "../../../../components/Spinner.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { ColumnsCard } from "./ColumnsCard.js";
import { ImportOptions } from "./ImportOptions.js";
import { PlannedRow } from "./PlannedRow.js";

const ROW_GROUPS = {
  all: () => true,
  create: (row) => row.action === "create",
  update: (row) => row.action === "update",
  skip: (row) => row.action === "skip",
  warning: (row) => row.warnings.length > 0,
};

/** `importer` is the result of useImport. */
export function ImportPreview({
  contentType,
  importer: { form, file, pickFile, plan, isPreviewing, error, retryPreview },
}) {
  const { t } = useLocale();
  const [group, setGroup] = useState("all");
  const rows = (plan?.rows ?? []).map((row, index) => ({
    ...row,
    id: String(index),
  }));
  const writeCount = plan && plan.counts.create + plan.counts.update;
  const groupOptions = Object.entries(ROW_GROUPS).map(([value, isInGroup]) => ({
    value,
    label: `${t(`importing.groups.${value}`)} (${rows.filter(isInGroup).length})`,
  }));

  const header = (
    <>
      <ImportOptions
        contentType={contentType}
        file={file}
        onPickFile={pickFile}
      />
      {plan?.columns && (
        <ColumnsCard
          table={plan}
          onChange={(columns) => form.setFieldValue("columns", columns)}
        />
      )}
      <ErrorNotice error={error}>
        {retryPreview && (
          <Button
            variant="surface"
            label={t("common.retry")}
            onPress={retryPreview}
          />
        )}
      </ErrorNotice>
      {isPreviewing && <Spinner />}
      {plan && (
        <>
          <SectionHeading title={t("editor.preview")} />
          <ChipGroup
            label={t("editor.preview")}
            options={groupOptions}
            value={group}
            onChange={setGroup}
          />
          <SubmitButton
            label={t("importing.confirm", { count: writeCount })}
            disabled={writeCount === 0}
          />
        </>
      )}
    </>
  );

  return (
    <FormikProvider value={form}>
      <QueryList
        query={{ currentData: rows }}
        items={rows.filter(ROW_GROUPS[group])}
        renderItem={(row) => <PlannedRow row={row} />}
        header={header}
      />
    </FormikProvider>
  );
}

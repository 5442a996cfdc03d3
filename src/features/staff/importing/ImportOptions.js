import mdiFileOutline from "@iconify-icons/mdi/file-outline.js";
import { Button } from "../../../../components/Button.js";
import { Card } from "../../../../components/Card.js";
import { Fact } from "../../../../components/Fact.js";
import { ChoiceField } from "../../../../components/forms/ChoiceField.js";
import { DateTimeField } from "../../../../components/forms/DateTimeField.js";
import { Typography } from "../../../../components/Typography.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { IMPORT_KINDS } from "./importKinds.js";

export function ImportOptions({ contentType, file, onPickFile }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Card>
      <Typography>{t(`importing.${contentType}.intro`)}</Typography>
      {contentType === "events" && (
        <>
          <DateTimeField name="firstDay" label={t("common.periodStart")} />
          <DateTimeField name="lastDay" label={t("common.periodEnd")} />
        </>
      )}
      <ChoiceField
        name="category"
        label={t("importing.defaultCategory")}
        options={IMPORT_KINDS[contentType].listCategories(locale)}
      />
      <Fact
        icon={mdiFileOutline}
        label={t("importing.file")}
        value={file?.name}
      />
      <Button
        variant={file ? "tonal" : "primary"}
        label={t(file ? "importing.changeFile" : "importing.chooseFile")}
        onPress={onPickFile}
      />
    </Card>
  );
}

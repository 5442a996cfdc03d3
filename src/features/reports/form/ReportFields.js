import mdiSend from "@iconify-icons/mdi/send.js";
import { useNavigation } from "@react-navigation/native";
import { useFormikContext } from "formik";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { Button } from "../../../../components/Button.js";
import { Card } from "../../../../components/Card.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { Stack } from "../../../../components/Layout.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import { DESCRIPTION_LENGTH } from "../../../../domain/reports/schemas.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { reportDraftChanged } from "../../../redux/reportDraftSlice.js";
import { CategoryField } from "./CategoryField.js";
import { LocationField } from "./LocationField.js";
import { PhotosField } from "./PhotosField.js";

export function ReportFields({ submitError, isFirstForm }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { values, isSubmitting } = useFormikContext();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);

  useEffect(() => {
    dispatch(reportDraftChanged(values));
  }, [dispatch, values]);

  return (
    // Changing `pointerEvents` on a collapsable view would reattach its native children.
    <Stack
      collapsable={false}
      style={{ pointerEvents: isSubmitting ? "none" : "auto" }}
    >
      <Card>
        <CategoryField name="category" label={t("reports.form.category")} />
        <InputField
          name="description"
          label={t("fields.description")}
          placeholder={t("reports.form.descriptionPlaceholder")}
          lineCount={4}
          characterLimit={DESCRIPTION_LENGTH.max}
        />
      </Card>
      <Card>
        <PhotosField
          name="photoIds"
          label={t("reports.form.photos")}
          isBusy={isAddingPhotos}
          onBusyChange={setIsAddingPhotos}
        />
      </Card>
      <Card>
        <LocationField
          name="location"
          label={t("reports.form.location")}
          hasStarted={values.category !== null}
          isFirstForm={isFirstForm}
        />
      </Card>
      <Card>
        <InputField
          name="contactEmail"
          label={t("reports.form.email")}
          hint={t("reports.form.emailHint")}
          isOptional
          keyboard="email"
          autoComplete="email"
        />
      </Card>
      <ErrorNotice error={submitError} />
      <SubmitButton
        icon={mdiSend}
        label={t("reports.form.submit")}
        disabled={isAddingPhotos}
      />
      <Button
        variant="text"
        label={t("reports.form.privacy")}
        onPress={() => navigation.navigate("Legal", { document: "privacy" })}
      />
    </Stack>
  );
}

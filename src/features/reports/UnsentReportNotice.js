import mdiTrashCanOutline from "@iconify-icons/mdi/trash-can-outline.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../components/Button.js";
import { ConfirmDialog } from "../../../components/dialogs/ConfirmDialog.js";
import { Notice } from "../../../components/Notice.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useDeleteUnsentReportMutation } from "../../redux/ownReportsApi.js";

/** Says why `report` is still on the device, and offers to delete it. */
export function UnsentReportNotice({ report }) {
  const { t, describeError } = useLocale();
  const navigation = useNavigation();
  const [deleteUnsentReport] = useDeleteUnsentReportMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteReport() {
    setIsConfirming(false);
    navigation.goBack();
    deleteUnsentReport(report.id);
  }

  return (
    <Notice
      tone={report.error ? "danger" : "warning"}
      message={
        report.error
          ? describeError(report.error)
          : t("reports.confirmation.queuedMessage")
      }
    >
      <Button
        variant="surface"
        icon={mdiTrashCanOutline}
        label={t("reports.own.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("reports.own.deleteTitle")}
          message={t("reports.own.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={deleteReport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

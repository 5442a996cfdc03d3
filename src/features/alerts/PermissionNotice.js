import { useState } from "react";
import { Button } from "../../../components/Button.js";
import { Dialog } from "../../../components/dialogs/Dialog.js";
import { Notice } from "../../../components/Notice.js";
import { Typography } from "../../../components/Typography.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useNotificationPermission } from "./useNotificationPermission.js";

export function PermissionNotice() {
  const { t } = useLocale();
  const { status, requestPermission, openSettings } =
    useNotificationPermission();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (status === "undetermined") {
    return (
      <Notice message={t("alerts.permission.invitation")}>
        <Button
          variant="surface"
          label={t("alerts.permission.allow")}
          onPress={requestPermission}
        />
      </Notice>
    );
  }
  if (status !== "denied") return null;

  return (
    <Notice tone="warning" message={t("alerts.permission.denied")}>
      <Button
        variant="surface"
        label={t("alerts.permission.openSettings")}
        onPress={openSettings ?? (() => setIsHelpOpen(true))}
      />
      {isHelpOpen && (
        <Dialog
          title={t("alerts.permission.allow")}
          onClose={() => setIsHelpOpen(false)}
        >
          <Typography>{t("alerts.permission.browserHelp")}</Typography>
        </Dialog>
      )}
    </Notice>
  );
}

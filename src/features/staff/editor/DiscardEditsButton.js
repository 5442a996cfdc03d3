import { useState } from "react";
import { Button } from "../../../../components/Button.js";
import { ConfirmDialog } from "../../../../components/dialogs/ConfirmDialog.js";
import { useLocale } from "../../../i18n/useLocale.js";

export function DiscardEditsButton({ onDiscard }) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t("editor.discard.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("editor.discard.action")}
          message={t("editor.discard.message")}
          confirmLabel={t("editor.discard.confirm")}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import mdiLogout from "@iconify-icons/mdi/logout.js";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../../../components/Button.js";
import { ConfirmDialog } from "../../../../components/dialogs/ConfirmDialog.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useSignOutStaffMutation } from "../../../redux/staffApi.js";
import { selectStaffMember } from "../../../redux/staffSessionSlice.js";
import { allEditsDiscarded } from "../../../redux/unsavedEditsSlice.js";
import { useUnsavedFormKeys } from "../shell/usePersistentForm.js";

export function SignOutButton() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const member = useSelector(selectStaffMember);
  const unsavedCount = useUnsavedFormKeys().length;
  const [signOutStaff] = useSignOutStaffMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function endSession() {
    await signOutStaff();
    dispatch(allEditsDiscarded(member.id));
  }

  return (
    <>
      <Button
        variant="tonal"
        icon={mdiLogout}
        label={t("staff.signOut")}
        onPress={unsavedCount > 0 ? () => setIsConfirming(true) : endSession}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("editor.unsaved")}
          message={t("staff.signOutWarning", { count: unsavedCount })}
          confirmLabel={t("staff.signOut")}
          onConfirm={endSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { Button } from "../../../../components/Button.js";
import { ErrorNotice, Notice } from "../../../../components/Notice.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useTakeOverContentMutation } from "../../../redux/editorApi.js";
import { useStaffName } from "../shell/useStaffName.js";

export function TakeOverNotice({ contentType, item }) {
  const { t } = useLocale();
  const getStaffName = useStaffName();
  const [takeOverContent, { isLoading, error }] = useTakeOverContentMutation();
  return (
    <>
      <ErrorNotice error={error} />
      <Notice
        isLive
        message={t("editor.ownedBy", {
          owner: getStaffName(item.ownerId) ?? "…",
        })}
      >
        <Button
          label={t("editor.takeOver")}
          isLoading={isLoading}
          onPress={() => takeOverContent({ contentType, contentId: item.id })}
        />
      </Notice>
    </>
  );
}

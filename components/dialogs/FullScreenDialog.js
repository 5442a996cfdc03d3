import mdiClose from "@iconify-icons/mdi/close.js";
import { useLocale } from "../../src/i18n/useLocale.js";
import { IconButton } from "../IconButton.js";
import { TitleBar } from "../TitleBar.js";
import { ModalFrame } from "./ModalFrame.js";

export function FullScreenDialog({ title, isWide, onClose, children }) {
  const { t } = useLocale();
  const closeButton = (
    <IconButton icon={mdiClose} label={t("common.close")} onPress={onClose} />
  );
  return (
    <ModalFrame title={title} onClose={onClose}>
      <TitleBar title={title} navigationButton={closeButton} isWide={isWide} />
      {children}
    </ModalFrame>
  );
}

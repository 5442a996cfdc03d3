import mdiShareVariantOutline from "@iconify-icons/mdi/share-variant-outline.js";
import { IconButton } from "../../../components/IconButton.js";
import { useToast } from "../../../components/Toast.js";
import { town } from "../../../domain/town.js";
import { usePlatform } from "../../hooks/useServices.js";
import { useLocale } from "../../i18n/useLocale.js";

export function ShareButton({ title, getText, path }) {
  const { t } = useLocale();
  const { shareText } = usePlatform();
  const showToast = useToast();

  async function shareItem() {
    const source = town.publicUrl
      ? `${town.publicUrl}/${path}`
      : t("share.signature");
    try {
      const { isCopied } = await shareText({
        title,
        message: [title, getText(), source].join("\n\n"),
      });
      if (isCopied) showToast(t("share.copied"));
    } catch {
      showToast(t("errors.cannotOpen"));
    }
  }

  return (
    <IconButton
      icon={mdiShareVariantOutline}
      label={t("share.action")}
      onPress={shareItem}
    />
  );
}

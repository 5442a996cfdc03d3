import { openURL } from "expo-linking";
import { useToast } from "../../components/Toast.js";
import { useLocale } from "../i18n/useLocale.js";

/** Returns a function that hands a URL to the system through `openUrl`, and says so if no app takes it. */
export function useOpenLink(openUrl = openURL) {
  const { t } = useLocale();
  const showToast = useToast();
  return (url) => openUrl(url).catch(() => showToast(t("errors.cannotOpen")));
}

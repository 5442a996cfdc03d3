import mdiBellOutline from "@iconify-icons/mdi/bell-outline.js";
import { useNavigation } from "@react-navigation/native";
import { IconButton } from "../../../components/IconButton.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useInbox } from "./useInbox.js";

export function AlertBell() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = useInbox().unreadIds.length;
  return (
    <IconButton
      icon={mdiBellOutline}
      label={t("alerts.bell", { count })}
      badgeCount={count}
      onPress={() => navigation.navigate("AlertInbox")}
    />
  );
}

import {
  useIsFocused,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useToast } from "../../../components/Toast.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useGetContentItemQuery } from "../../redux/contentApi.js";

/** Queries the item named by the route's `id`. If an alert led here and the item is gone, opens Home. */
export function useRouteItem(contentType) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const showToast = useToast();
  const { id, fromAlert } = useRoute().params;
  const query = useGetContentItemQuery({ contentType, id });
  const shouldOpenHome =
    useIsFocused() && Boolean(fromAlert) && query.currentData === null;

  useEffect(() => {
    if (!shouldOpenHome) return;
    navigation.popTo("Tabs", { screen: "Home" });
    showToast(t("states.missing.title"));
  }, [shouldOpenHome, navigation, showToast, t]);

  return query;
}

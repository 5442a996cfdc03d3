import mdiRefresh from "@iconify-icons/mdi/refresh.js";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { useLocale } from "../src/i18n/useLocale.js";
import { useColors } from "../src/theme/index.js";
import { IconButton } from "./IconButton.js";

/** Returns the pull-down control and the title-bar button that both run the async `reload`. */
export function useRefresh(reload) {
  const { t } = useLocale();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await reload();
    setIsRefreshing(false);
  }

  return {
    refreshButton: (
      <IconButton
        icon={mdiRefresh}
        label={t("common.refresh")}
        disabled={isRefreshing}
        onPress={refresh}
      />
    ),
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

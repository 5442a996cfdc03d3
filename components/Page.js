import mdiArrowLeft from "@iconify-icons/mdi/arrow-left.js";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { use, useEffect } from "react";
import { useLocale } from "../src/i18n/useLocale.js";
import { IconButton } from "./IconButton.js";
import { OfflineBanner } from "./OfflineBanner.js";
import { SafeFrame } from "./SafeFrame.js";
import { TitleBar } from "./TitleBar.js";

/** The frame of every screen: title bar, back button and offline banner. */
export function Page({
  title,
  hasBackButton = true,
  onBack,
  children,
  ...titleBarProps
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const backButton = hasBackButton && !hasTabBar && (
    <IconButton
      icon={mdiArrowLeft}
      label={t("common.back")}
      onPress={onBack ?? navigation.goBack}
    />
  );
  return (
    <SafeFrame role="main" hasTabBar={hasTabBar}>
      <TitleBar
        {...titleBarProps}
        title={title}
        navigationButton={backButton}
      />
      <OfflineBanner />
      {children}
    </SafeFrame>
  );
}

import mdiArrowLeft from "@iconify-icons/mdi/arrow-left.js";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { use, useEffect } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "../src/i18n/useLocale.js";
import { createThemedStyles } from "../src/theme/index.js";
import { IconButton } from "./IconButton.js";
import { OfflineBanner } from "./OfflineBanner.js";
import { TitleBar } from "./TitleBar.js";

/** Keeps its children clear of the status bar, the home bar and the keyboard. */
export function SafeFrame({ hasTabBar, style, children, ...viewProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  // Android draws edge to edge and no longer resizes the window, so it needs padding as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, style]}>
      <View {...viewProps} style={[styles.content, padding]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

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

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));

import mdiBookOpenVariant from "@iconify-icons/mdi/book-open-variant.js";
import mdiBookOpenVariantOutline from "@iconify-icons/mdi/book-open-variant-outline.js";
import mdiBullhorn from "@iconify-icons/mdi/bullhorn.js";
import mdiBullhornOutline from "@iconify-icons/mdi/bullhorn-outline.js";
import mdiCalendarMonth from "@iconify-icons/mdi/calendar-month.js";
import mdiCalendarMonthOutline from "@iconify-icons/mdi/calendar-month-outline.js";
import mdiDotsHorizontalCircle from "@iconify-icons/mdi/dots-horizontal-circle.js";
import mdiDotsHorizontalCircleOutline from "@iconify-icons/mdi/dots-horizontal-circle-outline.js";
import mdiHomeVariant from "@iconify-icons/mdi/home-variant.js";
import mdiHomeVariantOutline from "@iconify-icons/mdi/home-variant-outline.js";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../components/Icon.js";
import { useOwnReports } from "../features/reports/useOwnReports.js";
import { useLocale } from "../i18n/useLocale.js";
import { sizes, textStyles, useColors } from "../theme/index.js";
import { TAB_ROUTES } from "./routes.js";
import { renderInErrorBoundary } from "./ScreenErrorBoundary.js";

const Tabs = createBottomTabNavigator();

const TAB_APPEARANCES = {
  Home: {
    labelKey: "tabs.home",
    icon: mdiHomeVariantOutline,
    activeIcon: mdiHomeVariant,
  },
  Events: {
    labelKey: "tabs.events",
    icon: mdiCalendarMonthOutline,
    activeIcon: mdiCalendarMonth,
  },
  Report: {
    labelKey: "tabs.report",
    icon: mdiBullhornOutline,
    activeIcon: mdiBullhorn,
  },
  Guide: {
    labelKey: "tabs.guide",
    icon: mdiBookOpenVariantOutline,
    activeIcon: mdiBookOpenVariant,
  },
  More: {
    labelKey: "tabs.more",
    icon: mdiDotsHorizontalCircleOutline,
    activeIcon: mdiDotsHorizontalCircle,
  },
};

export function TabNavigator() {
  const { t } = useLocale();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const updateCount = useOwnReports().updatedIds.length;

  function buildOptions({ route }) {
    const { labelKey, icon, activeIcon } = TAB_APPEARANCES[route.name];
    const hasDot = route.name === "Report" && updateCount > 0;
    return {
      headerShown: false,
      tabBarLabel: t(labelKey),
      tabBarAccessibilityLabel: hasDot
        ? `${t(labelKey)}, ${t("reports.own.updateCount", { count: updateCount })}`
        : t(labelKey),
      tabBarIcon: ({ focused }) => (
        <Icon
          icon={focused ? activeIcon : icon}
          size={26}
          color={focused ? "primary" : "muted"}
        />
      ),
      tabBarBadge: hasDot ? "" : undefined,
      tabBarBadgeStyle: styles.dot,
      tabBarInactiveTintColor: colors.muted,
      tabBarLabelPosition: "below-icon",
      tabBarLabelStyle: textStyles.small,
      // Five enlarged labels cannot fit a narrow screen; both systems keep theirs fixed too.
      tabBarAllowFontScaling: false,
      tabBarStyle: { height: sizes.tabBar + insets.bottom },
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={buildOptions}
      screenLayout={renderInErrorBoundary}
    >
      {TAB_ROUTES.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  dot: { minWidth: 10, height: 10, top: 0, paddingHorizontal: 0 },
});

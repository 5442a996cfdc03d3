import mdiArrowLeft from "@iconify-icons/mdi/arrow-left.js";
import mdiViewDashboardOutline from "@iconify-icons/mdi/view-dashboard-outline.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import { Fragment } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Icon } from "../../../../components/Icon.js";
import { Inline } from "../../../../components/Layout.js";
import { Crest } from "../../../../components/media/Crest.js";
import { Touchable } from "../../../../components/Touchable.js";
import { Typography } from "../../../../components/Typography.js";
import { town } from "../../../../domain/town.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../../theme/index.js";
import { listRoleSections } from "./staffSections.js";

function SideLink({ titleKey, icon, route, params }) {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const currentRoute = useRoute();
  const isCurrent =
    currentRoute.name === route &&
    currentRoute.params?.contentType === params?.contentType;

  return (
    <Touchable
      aria-current={isCurrent ? "page" : undefined}
      onPress={() => navigation.navigate(route, params, { pop: true })}
      style={[styles.link, isCurrent && styles.currentLink]}
    >
      <Icon icon={icon} color={isCurrent ? "accent" : "muted"} />
      <Typography variant="label" color={isCurrent ? "accent" : "body"}>
        {t(titleKey)}
      </Typography>
    </Touchable>
  );
}

export function SideNavigation({ roles }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t("staff.title")}
      edges={["top", "bottom", "left"]}
      style={styles.bar}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Inline gap="xs" style={styles.brand}>
          <Crest />
          <Typography variant="heading">{town.name}</Typography>
        </Inline>
        <SideLink
          titleKey="staff.title"
          icon={mdiViewDashboardOutline}
          route="StaffHome"
        />
        {listRoleSections(roles).map(([role, sections]) => (
          <Fragment key={role}>
            <Typography variant="small" style={styles.groupTitle}>
              {t(`staff.groups.${role}`)}
            </Typography>
            {sections.map((section) => (
              <SideLink key={section.titleKey} {...section} />
            ))}
          </Fragment>
        ))}
        <Inline fill />
        <SideLink titleKey="staff.backToApp" icon={mdiArrowLeft} route="Tabs" />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: 216,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  content: { flexGrow: 1, padding: spacing.sm },
  brand: { padding: spacing.xs, marginBottom: spacing.sm },
  groupTitle: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  currentLink: { backgroundColor: colors.accentTint },
}));

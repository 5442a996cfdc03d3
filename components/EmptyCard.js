import mdiMagnify from "@iconify-icons/mdi/magnify.js";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../src/i18n/useLocale.js";
import { spacing } from "../src/theme/index.js";
import { Card } from "./Card.js";
import { Icon } from "./Icon.js";
import { Typography } from "./Typography.js";

/** Says why there is nothing to show and what comes next. `children` are its buttons. */
export function EmptyCard({ icon, title, message, children, ...cardProps }) {
  return (
    <Card {...cardProps} style={styles.card}>
      <View style={styles.icon}>
        <Icon icon={icon} size={42} color="accent" />
      </View>
      <Typography variant="heading" isCentered>
        {title}
      </Typography>
      <Typography color="muted" isCentered>
        {message}
      </Typography>
      {children}
    </Card>
  );
}

export function NoMatchCard() {
  const { t } = useLocale();
  return (
    <EmptyCard
      icon={mdiMagnify}
      title={t("states.noMatch.title")}
      message={t("states.noMatch.message")}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl, gap: spacing.sm },
  icon: { alignItems: "center" },
});

import { View } from "react-native";
import { createThemedStyles, radii, spacing } from "../src/theme/index.js";
import { Touchable } from "./Touchable.js";
import { Typography } from "./Typography.js";

/** A bordered surface; pressable when it has `onPress`. `isFlush` removes its padding. */
export function Card({
  title,
  isFlush,
  isSelected,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      {...containerProps}
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        isSelected && styles.selected,
        style,
      ]}
    >
      {title && (
        <Typography variant="heading" level={2}>
          {title}
        </Typography>
      )}
      {children}
    </Container>
  );
}

export function HeroCard({ style, ...cardProps }) {
  const styles = useStyles();
  return <Card {...cardProps} style={[styles.hero, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: "hidden" },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentTint },
  hero: {
    backgroundColor: colors.hero,
    borderColor: colors.hero,
    borderRadius: radii.hero,
  },
}));

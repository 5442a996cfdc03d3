import { StyleSheet } from "react-native";
import { sizes, spacing } from "../src/theme/index.js";
import { Inline } from "./Layout.js";
import { Typography } from "./Typography.js";

/** `navigationButton` is a back or close button; without one, the title is large. */
export function TitleBar({ title, navigationButton, logo, actions, isWide }) {
  return (
    <Inline
      gap="xs"
      style={[
        styles.bar,
        !isWide && styles.column,
        navigationButton && styles.withButton,
      ]}
    >
      {navigationButton}
      {logo}
      <Typography
        variant={navigationButton ? "title" : "display"}
        level={1}
        // The bar does not scroll, so both variants stop at 26 px.
        maxFontSizeMultiplier={navigationButton ? 1.3 : 1}
        style={styles.title}
      >
        {title}
      </Typography>
      {actions}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  column: {
    width: "100%",
    maxWidth: sizes.readableColumn,
    alignSelf: "center",
  },
  withButton: { paddingLeft: spacing.xs },
  title: { flex: 1 },
});

import { ActivityIndicator, StyleSheet } from "react-native";
import { radii, sizes, spacing, useColors } from "../src/theme/index.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";
import { Typography } from "./Typography.js";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "accentTint", foreground: "accent" },
  surface: { background: "card", foreground: "accent" },
  danger: { background: "dangerTint", foreground: "danger" },
  text: { foreground: "accent" },
};

/** Unlike Paper's button, this one wraps its label at large text sizes. `grow` shares a row's width. */
export function Button({
  label,
  icon,
  variant = "primary",
  isLoading,
  disabled,
  grow,
  ...touchableProps
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      // Without a label, Android replaces the name with "busy" and never restores it.
      aria-label={label}
      {...touchableProps}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.text,
        grow && styles.grow,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon icon={icon} size={20} color={foreground} />}
      <Typography variant="strong" color={foreground} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  grow: { flexGrow: 1, minWidth: "45%" },
});

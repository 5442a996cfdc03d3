import { Pressable, StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { sizes, spacing, useColors } from "../src/theme/index.js";
import { Inline, Stack } from "./Layout.js";
import { Typography } from "./Typography.js";

/** A labelled switch. The whole row toggles it; VoiceOver and TalkBack read only the switch. */
export function ToggleRow({
  label,
  hint,
  leading,
  value,
  onChange,
  disabled,
  style,
}) {
  const colors = useColors();
  return (
    <Inline gap="md" style={style}>
      <Pressable
        accessible={false}
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        style={styles.label}
      >
        {leading}
        <Stack fill gap="none">
          <Typography variant="strong">{label}</Typography>
          {hint ? <Typography variant="caption">{hint}</Typography> : null}
        </Stack>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={hint || undefined}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.primary}
        style={[styles.switch, disabled && styles.disabled]}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  // On iOS, Switch aligns itself with the top of its row.
  switch: { alignSelf: "center" },
  disabled: { opacity: 0.6 },
});

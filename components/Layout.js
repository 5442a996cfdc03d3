import { StyleSheet, View } from "react-native";
import { mapValues } from "../domain/objects.js";
import { spacing } from "../src/theme/index.js";

/** Lays its children out vertically. `gap` is a key of `spacing`; `fill` takes the remaining space. */
export function Stack({ gap = "md", fill, style, ...viewProps }) {
  return (
    <View {...viewProps} style={[gapStyles[gap], fill && styles.fill, style]} />
  );
}

export function Inline({ gap = "sm", wrap, style, ...stackProps }) {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      style={[styles.inline, wrap && styles.wrap, style]}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});

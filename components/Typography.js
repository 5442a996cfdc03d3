import { StyleSheet, Text } from "react-native";
import { mapValues } from "../domain/objects.js";
import { createThemedStyles, textStyles } from "../src/theme/index.js";

const DEFAULT_COLORS = { body: "body", caption: "muted", small: "muted" };

/** `variant` is a key of textStyles and `color` of the palette. `level` makes it a heading. */
export function Typography({
  variant = "body",
  color,
  level,
  isCentered,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color ?? DEFAULT_COLORS[variant] ?? "title"],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: "center" },
});
const variantStyles = StyleSheet.create(textStyles);
const useColorStyles = createThemedStyles((colors) =>
  mapValues(colors, (color) => ({ color })),
);

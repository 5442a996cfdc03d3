import { Text } from "react-native";
import { textStyles, useColors } from "../src/theme/index.js";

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
  const colors = useColors();
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      {...textProps}
      style={[
        textStyles[variant],
        {
          color: colors[color ?? DEFAULT_COLORS[variant] ?? "title"],
          flexShrink: 1,
          minWidth: 0,
        },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}

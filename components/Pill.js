import { StyleSheet, View } from "react-native";
import { radii, useColors } from "../src/theme/index.js";
import { Typography } from "./Typography.js";

/** `tone` is "neutral", "accent", "info", "success", "warning" or "danger". */
export function Pill({ label, tone = "neutral" }) {
  const colors = useColors();
  if (!label) return null;
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Typography variant="small" color={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.button,
  },
});

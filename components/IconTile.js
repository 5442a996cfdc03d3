import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, useColors } from "../src/theme/index.js";
import { Icon } from "./Icon.js";

export const IconTile = memo(function IconTile({
  icon,
  tone = "accent",
  size = sizes.iconTile,
  isRound,
}) {
  const colors = useColors();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.round : radii.button,
  };
  return (
    <View
      style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { darkColors, lightColors } from "./colors.js";

/** Returns a hook that gives `buildStyles(colors)` for the current theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

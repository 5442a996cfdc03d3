import { useTheme } from "react-native-paper";

/** Returns the current palette of colors.js. */
export function useColors() {
  return useTheme().colors;
}

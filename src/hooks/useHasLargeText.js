import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.6;

/** Tests whether the system's text size is so large that words would break beside a picture. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

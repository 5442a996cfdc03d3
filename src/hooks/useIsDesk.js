import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/index.js";

/** The height excludes a large phone in landscape. */
export function useIsDesk() {
  const { width, height } = useWindowDimensions();
  return width >= sizes.minDeskWidth && height >= sizes.minDeskHeight;
}

import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/index.js";

export function useIsDesk() {
  return useWindowDimensions().width >= sizes.deskBreakpoint;
}

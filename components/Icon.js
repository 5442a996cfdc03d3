import Svg, { Path } from "react-native-svg";
import { useColors } from "../src/theme/index.js";

/** Draws a decorative Material Design icon. `path` is an export of @mdi/js; only those used are bundled. */
export function Icon({ path, size = 22, color = "muted" }) {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={{ flexShrink: 0 }}
    >
      <Path d={path} fill={colors[color]} />
    </Svg>
  );
}

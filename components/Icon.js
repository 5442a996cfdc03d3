import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { getIconPath } from "../src/theme/iconPath.js";
import { useColors } from "../src/theme/index.js";

/** Draws a decorative Material Design icon. `icon` is a module of @iconify-icons/mdi, so only those used are bundled. */
export const Icon = memo(function Icon({ icon, size = 22, color = "muted" }) {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={{ flexShrink: 0 }}
    >
      <Path d={getIconPath(icon)} fill={colors[color]} />
    </Svg>
  );
});

export { createThemedStyles } from "./createThemedStyles.js";
export { radii, sizes, spacing } from "./metrics.js";
export { fontFamilies, textStyles } from "./typography.js";
export { useColors } from "./useColors.js";

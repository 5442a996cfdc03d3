import {
  radii,
  sizes,
  spacing,
  textStyles,
  useColors,
} from "../../src/theme/index.js";

/** Returns the style of a text or date input. It is valid both as a native style and as CSS. */
export function useInputStyle(isInvalid = false) {
  const colors = useColors();
  return {
    minHeight: sizes.control,
    padding: spacing.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.title,
    backgroundColor: isInvalid ? colors.invalidField : colors.card,
    borderStyle: "solid",
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: isInvalid ? colors.danger : colors.inputBorder,
  };
}

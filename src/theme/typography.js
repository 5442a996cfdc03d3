import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { PublicSans_400Regular_Italic } from "@expo-google-fonts/public-sans/400Regular_Italic";
import { PublicSans_600SemiBold } from "@expo-google-fonts/public-sans/600SemiBold";
import { PublicSans_800ExtraBold } from "@expo-google-fonts/public-sans/800ExtraBold";

// Android cannot select a loaded font by `fontWeight`, so each weight is a family.
export const fontFamilies = {
  regular: "PublicSans-Regular",
  italic: "PublicSans-Italic",
  semibold: "PublicSans-SemiBold",
  heavy: "PublicSans-ExtraBold",
};

export const fontAssets = {
  [fontFamilies.regular]: PublicSans_400Regular,
  [fontFamilies.italic]: PublicSans_400Regular_Italic,
  [fontFamilies.semibold]: PublicSans_600SemiBold,
  [fontFamilies.heavy]: PublicSans_800ExtraBold,
};

const { regular, semibold, heavy } = fontFamilies;

export const textStyles = {
  figure: {
    fontFamily: heavy,
    fontSize: 46,
    lineHeight: 52,
    letterSpacing: -1,
  },
  display: {
    fontFamily: heavy,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: heavy,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: heavy,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.1,
  },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};

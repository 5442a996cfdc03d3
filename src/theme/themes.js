import { configureFonts, DefaultTheme } from "react-native-paper";
import { darkColors, lightColors } from "./colors.js";
import { fontFamilies } from "./typography.js";

// Paper's Babel plugin has no mapping for MD3DarkTheme, whose import would bundle unused components.
function buildPaperTheme(isDark, colors) {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.regular,
        fontWeight: "400",
        letterSpacing: 0,
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.muted,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.title,
      surface: colors.card,
      onSurface: colors.title,
      surfaceVariant: colors.neutralTint,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.hero,
      inverseOnSurface: colors.onHero,
      inversePrimary: colors.heroRain,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: Object.fromEntries(
        Object.keys(DefaultTheme.colors.elevation).map((level) => [
          level,
          colors.card,
        ]),
      ),
    },
  };
}

function buildNavigationTheme(isDark, colors) {
  const buildFont = (fontFamily) => ({ fontFamily, fontWeight: "400" });
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.title,
      border: colors.border,
      notification: colors.badge,
    },
    fonts: {
      regular: buildFont(fontFamilies.regular),
      medium: buildFont(fontFamilies.semibold),
      bold: buildFont(fontFamilies.semibold),
      heavy: buildFont(fontFamilies.heavy),
    },
  };
}

export const lightTheme = {
  paper: buildPaperTheme(false, lightColors),
  navigation: buildNavigationTheme(false, lightColors),
};

export const darkTheme = {
  paper: buildPaperTheme(true, darkColors),
  navigation: buildNavigationTheme(true, darkColors),
};

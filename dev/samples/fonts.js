import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

/** Absolute paths of the Public Sans files, keyed by CSS font weight. */
export const FONT_PATHS = {
  400: require.resolve("@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf"),
  800: require.resolve("@expo-google-fonts/public-sans/800ExtraBold/PublicSans_800ExtraBold.ttf"),
};

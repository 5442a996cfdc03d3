import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useLocale } from "../../src/i18n/useLocale.js";
import { spacing } from "../../src/theme/index.js";
import crestImage from "../../town/crest.png";

export function Crest() {
  const { t } = useLocale();
  return (
    <Image
      source={crestImage}
      accessibilityLabel={t("home.crest")}
      contentFit="contain"
      style={styles.crest}
    />
  );
}

const styles = StyleSheet.create({
  crest: { width: 40, height: 40, marginRight: spacing.xs },
});

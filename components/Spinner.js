import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useLocale } from "../src/i18n/useLocale.js";
import { useColors } from "../src/theme/index.js";

// Stored data arrives within a frame or two, and must not be preceded by a flash.
const APPEARANCE_DELAY_MS = 200;

export function Spinner() {
  const { t } = useLocale();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.container}
    >
      {isVisible && (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 120, justifyContent: "center" },
});

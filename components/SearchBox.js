import mdiClose from "@iconify-icons/mdi/close.js";
import mdiMagnify from "@iconify-icons/mdi/magnify.js";
import { startTransition, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useLocale } from "../src/i18n/useLocale.js";
import { radii, sizes, spacing, useColors } from "../src/theme/index.js";
import { useInputStyle } from "./forms/useInputStyle.js";
import { Icon } from "./Icon.js";
import { IconButton } from "./IconButton.js";

const INPUT_SHAPE = {
  paddingHorizontal: sizes.touchTarget,
  borderRadius: radii.button,
};

/** Holds its own text and reports it in a transition, so that the typed letter is drawn before the results. */
export function SearchBox({ label, onChange }) {
  const { t } = useLocale();
  const colors = useColors();
  const inputStyle = useInputStyle();
  const [value, setValue] = useState("");

  function changeText(text) {
    setValue(text);
    startTransition(() => onChange(text));
  }

  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ ...inputStyle, ...INPUT_SHAPE }}
      />
      <View style={styles.icon}>
        <Icon icon={mdiMagnify} />
      </View>
      {value !== "" && (
        <IconButton
          icon={mdiClose}
          color="muted"
          label={t("common.clearSearch")}
          onPress={() => changeText("")}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },

  icon: { position: "absolute", left: spacing.md, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 2 },
});

import { Pressable, StyleSheet } from "react-native";
import { sizes } from "../src/theme/index.js";

/** The base of every control: a role, a thumb-sized target and pressed feedback. */
export function Touchable({
  role = "button",
  onPress,
  disabled,
  style,
  ...pressableProps
}) {
  // react-native-web maps the space bar to a press for buttons only.
  function handleKeyDown(event) {
    if (event.key !== " " || role !== "radio") return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

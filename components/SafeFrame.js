import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../src/theme/index.js";

/** Keeps its children clear of the status bar, the home bar and the keyboard. */
export function SafeFrame({ hasTabBar, style, children, ...viewProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  // Android draws edge to edge and no longer resizes the window, so it needs padding as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, style]}>
      <View {...viewProps} style={[styles.content, padding]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));

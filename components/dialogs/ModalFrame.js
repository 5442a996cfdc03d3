import { useEffect } from "react";
import { Keyboard, Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SafeFrame } from "../SafeFrame.js";

// By default, a Modal turns an iPhone's interface to portrait.
const ORIENTATIONS = ["portrait", "landscape"];

/**
 * The base of every dialog. It is shown for as long as it is rendered, traps focus,
 * and calls `onClose` on Escape or Android's back button.
 */
export function ModalFrame({ title, isTransparent, onClose, style, children }) {
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent={isTransparent}
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On iOS, the app's own provider misses a rotation that happens under a Modal. */}
      <SafeAreaProvider>
        <SafeFrame style={style}>{children}</SafeFrame>
      </SafeAreaProvider>
    </Modal>
  );
}

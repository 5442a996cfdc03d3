import { createContext, use, useState } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useAnnouncement } from "../src/hooks/useAnnouncement.js";
import { radii, sizes } from "../src/theme/index.js";

const ToastContext = createContext(null);

/** Returns `showToast(message)`, for the brief confirmation of an action. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }) {
  const [message, setMessage] = useState(null);
  useAnnouncement(message);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <Snackbar
          key={message}
          visible
          duration={Snackbar.DURATION_SHORT}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: sizes.tabBar,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "90%",
    maxWidth: 480,
    borderRadius: radii.button,
    pointerEvents: "none",
  },
});

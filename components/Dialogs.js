// Built on React Native's Modal, which traps focus and closes on Escape or
// Android's back button. A dialog is shown for as long as it is rendered.
import mdiClose from "@iconify-icons/mdi/close.js";
import { Modal, View } from "react-native";
import { useLocale } from "../src/i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../src/theme/index.js";
import { Button } from "./Button.js";
import { IconButton } from "./IconButton.js";
import { Inline } from "./Layout.js";
import { ErrorNotice } from "./Notice.js";
import { SafeFrame } from "./Page.js";
import { ScrollColumn } from "./ScrollColumn.js";
import { TitleBar } from "./TitleBar.js";
import { Typography } from "./Typography.js";

// By default, a Modal turns an iPhone's interface to portrait.
const ORIENTATIONS = ["portrait", "landscape"];

export function Dialog({ title, onClose, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeFrame style={styles.scrim}>
        <View style={styles.centering}>
          <ScrollColumn style={styles.panel}>
            <Typography variant="title" level={2} style={styles.title}>
              {title}
            </Typography>
            {children}
          </ScrollColumn>
        </View>
      </SafeFrame>
    </Modal>
  );
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useLocale();
  return (
    <Dialog title={title} onClose={onClose}>
      {message && <Typography>{message}</Typography>}
      {children}
      <ErrorNotice error={error} />
      <Inline wrap>
        <Button
          grow
          variant="tonal"
          label={t("common.cancel")}
          disabled={isLoading}
          onPress={onClose}
        />
        <Button
          grow
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </Inline>
    </Dialog>
  );
}

export function FullScreenDialog({ title, isWide, onClose, children }) {
  const { t } = useLocale();
  const closeButton = (
    <IconButton icon={mdiClose} label={t("common.close")} onPress={onClose} />
  );
  return (
    <Modal
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeFrame>
        <TitleBar
          title={title}
          navigationButton={closeButton}
          isWide={isWide}
        />
        {children}
      </SafeFrame>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centering: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
  },
  panel: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 480,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { paddingTop: spacing.lg },
}));

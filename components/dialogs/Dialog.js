import { View } from "react-native";
import { useLocale } from "../../src/i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../src/theme/index.js";
import { Button } from "../Button.js";
import { Inline } from "../Layout.js";
import { ScrollColumn } from "../ScrollColumn.js";
import { Typography } from "../Typography.js";
import { ModalFrame } from "./ModalFrame.js";

/** A centred panel that ends with a close button, followed by `confirmButton` if there is one. */
export function Dialog({ title, confirmButton, isBusy, onClose, children }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <ModalFrame
      isTransparent
      title={title}
      onClose={onClose}
      style={styles.scrim}
    >
      <View style={styles.centering}>
        <ScrollColumn style={styles.panel}>
          <Typography variant="title" level={2} style={styles.title}>
            {title}
          </Typography>
          {children}
          <Inline wrap>
            <Button
              grow
              variant="tonal"
              label={t(confirmButton ? "common.cancel" : "common.close")}
              disabled={isBusy}
              onPress={onClose}
            />
            {confirmButton}
          </Inline>
        </ScrollColumn>
      </View>
    </ModalFrame>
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

import mdiAlertCircleOutline from "@iconify-icons/mdi/alert-circle-outline.js";
import mdiAlertOutline from "@iconify-icons/mdi/alert-outline.js";
import mdiCheckCircleOutline from "@iconify-icons/mdi/check-circle-outline.js";
import mdiInformationOutline from "@iconify-icons/mdi/information-outline.js";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../src/hooks/useAnnouncement.js";
import { useLocale } from "../src/i18n/useLocale.js";
import { radii, spacing, useColors } from "../src/theme/index.js";
import { Icon } from "./Icon.js";
import { Inline, Stack } from "./Layout.js";
import { Typography } from "./Typography.js";

const TONE_ICONS = {
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
};

/** A tinted message, with optional buttons as `children`. `isLive` announces it to screen readers. */
export function Notice({ message, tone = "info", isLive, children }) {
  const colors = useColors();
  useAnnouncement(isLive && message);
  return (
    <Stack
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Inline role={isLive ? "alert" : undefined} style={styles.message}>
        <Icon icon={TONE_ICONS[tone]} size={20} color={tone} />
        <Typography variant="label" color={tone}>
          {message}
        </Typography>
      </Inline>
      {children}
    </Stack>
  );
}

export function ErrorNotice({ error, children }) {
  const { describeError } = useLocale();
  if (!error) return null;
  return (
    <Notice isLive tone="danger" message={describeError(error)}>
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.button },
  message: { alignItems: "flex-start" },
});

import mdiCloudOffOutline from "@iconify-icons/mdi/cloud-off-outline.js";
import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { useAnnouncement } from "../src/hooks/useAnnouncement.js";
import { useLocale } from "../src/i18n/useLocale.js";
import { selectIsOffline } from "../src/redux/connectivitySlice.js";
import { createThemedStyles, spacing } from "../src/theme/index.js";
import { Icon } from "./Icon.js";
import { Inline } from "./Layout.js";
import { Typography } from "./Typography.js";

export function OfflineBanner() {
  const { t } = useLocale();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isVisible = useSelector(selectIsOffline) && isFocused;
  useAnnouncement(isVisible && t("common.offline"));

  // A live region must exist before its content does.
  return (
    <View role="status">
      {isVisible && (
        <Inline style={styles.banner}>
          <Icon icon={mdiCloudOffOutline} size={18} color="warning" />
          <Typography variant="label" color="warning">
            {t("common.offline")}
          </Typography>
        </Inline>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    justifyContent: "center",
    padding: 6,
    marginBottom: spacing.sm,
    backgroundColor: colors.warningTint,
  },
}));

import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { EMERGENCY_TOPIC, REPORT_TOPIC } from "../../../domain/alerts.js";
import { MINUTE_MS } from "../../../domain/townTime.js";
import { useServices } from "../../hooks/useServices.js";
import { createThemedStyles, spacing } from "../../theme/index.js";
import { AlertBanner } from "./AlertBanner.js";
import { useInbox } from "./useInbox.js";
import { useOpenAlert } from "./useOpenAlert.js";

// Older alerts arrived while the app was closed, and only count on the bell.
const MAX_ALERT_AGE_MS = 15 * MINUTE_MS;

function isShownByRoute(alert, route) {
  if (route.name === "Home") return alert.topicKey === EMERGENCY_TOPIC;
  if (route.name === "StaffAlerts") return alert.topicKey !== REPORT_TOPIC;
  if (route.name === "OwnReports") return alert.topicKey === REPORT_TOPIC;
  return route.name === "OwnReport" && route.params.id === alert.contentId;
}

function ArrivalBanner({ inbox: { alerts, unreadIds, now }, currentRoute }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [handledIds, setHandledIds] = useState(() =>
    alerts.map(({ id }) => id),
  );
  const alert = alerts.find(
    ({ id, sentAt }) =>
      unreadIds.includes(id) &&
      !handledIds.includes(id) &&
      sentAt > now - MAX_ALERT_AGE_MS,
  );
  if (!alert) return null;

  const markHandled = () => setHandledIds([...handledIds, alert.id]);
  if (isShownByRoute(alert, currentRoute)) {
    markHandled();
    return null;
  }
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.xs }]}>
      <ScrollColumn>
        <AlertBanner
          alert={alert}
          onDismiss={markHandled}
          onOpen={markHandled}
          style={styles.banner}
        />
      </ScrollColumn>
    </View>
  );
}

/** Shows, over any screen, an alert that arrives while the app is open, and opens tapped notifications. */
export function AlertOverlay({ currentRoute }) {
  const { pushService } = useServices();
  const openAlert = useOpenAlert();
  const inbox = useInbox();

  useEffect(() => pushService?.onOpen(openAlert), [pushService, openAlert]);

  return (
    inbox.query.isSuccess && (
      <ArrivalBanner inbox={inbox} currentRoute={currentRoute} />
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    width: "100%",
    maxWidth: 520,
    maxHeight: "70%",
    alignSelf: "center",
  },
  banner: { boxShadow: `0 4px 12px ${colors.shadow}` },
}));

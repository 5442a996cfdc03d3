import { useDispatch, useSelector } from "react-redux";
import {
  EMERGENCY_BANNER_MS,
  EMERGENCY_TOPIC,
} from "../../../domain/alerts.js";
import { selectSubscription } from "../../redux/alertSettingsSlice.js";
import {
  emergencyDismissed,
  selectReadMarks,
} from "../../redux/readMarksSlice.js";
import { AlertBanner } from "./AlertBanner.js";
import { useInbox } from "./useInbox.js";

export function EmergencyBanner() {
  const dispatch = useDispatch();
  const { alerts, now } = useInbox();
  const { masterEnabled } = useSelector(selectSubscription);
  const { dismissedEmergencyId } = useSelector(selectReadMarks);
  const emergency = alerts.find(
    (alert) =>
      alert.topicKey === EMERGENCY_TOPIC &&
      alert.sentAt > now - EMERGENCY_BANNER_MS,
  );

  if (!emergency || !masterEnabled || emergency.id === dismissedEmergencyId)
    return null;
  return (
    <AlertBanner
      alert={emergency}
      onDismiss={() => dispatch(emergencyDismissed(emergency.id))}
    />
  );
}

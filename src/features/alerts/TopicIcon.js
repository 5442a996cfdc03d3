import {
  mdiAlertOutline,
  mdiBellOutline,
  mdiBullhornOutline,
  mdiCalendarStar,
  mdiTownHall,
  mdiTrafficCone,
} from "@mdi/js";
import { IconTile } from "../../../components/IconTile.js";
import { EMERGENCY_TOPIC, REPORT_TOPIC } from "../../../domain/alerts.js";

const TOPIC_ICONS = {
  [EMERGENCY_TOPIC]: mdiAlertOutline,
  [REPORT_TOPIC]: mdiBullhornOutline,
  works: mdiTrafficCone,
  events: mdiCalendarStar,
  civic: mdiTownHall,
};

export function TopicIcon({ topicKey }) {
  return (
    <IconTile
      icon={TOPIC_ICONS[topicKey] ?? mdiBellOutline}
      tone={topicKey === EMERGENCY_TOPIC ? "danger" : "accent"}
    />
  );
}

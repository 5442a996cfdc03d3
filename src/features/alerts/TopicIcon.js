import mdiAlertOutline from "@iconify-icons/mdi/alert-outline.js";
import mdiBellOutline from "@iconify-icons/mdi/bell-outline.js";
import mdiBullhornOutline from "@iconify-icons/mdi/bullhorn-outline.js";
import mdiCalendarStar from "@iconify-icons/mdi/calendar-star.js";
import mdiTownHall from "@iconify-icons/mdi/town-hall.js";
import mdiTrafficCone from "@iconify-icons/mdi/traffic-cone.js";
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

import alerts from "./alerts.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import editor from "./editor.json" with { type: "json" };
import handling from "./handling.json" with { type: "json" };
import importReasons from "./importReasons.json" with { type: "json" };
import privacy from "./privacy.json" with { type: "json" };
import reading from "./reading.json" with { type: "json" };
import reports from "./reports.json" with { type: "json" };
import staff from "./staff.json" with { type: "json" };
import weather from "./weather.json" with { type: "json" };

export default [
  alerts,
  common,
  editor,
  handling,
  importReasons,
  privacy,
  reading,
  reports,
  staff,
  weather,
];

// Every screen, for the accessibility sweep and the benchmark: its link, where
// `{news}` and the like stand for ids, and a text that shows once its data is drawn.
import { STAFF_LOGINS } from "../../dev/logins.js";
import { CONTENT_TYPE_NAMES } from "../../domain/content/types.js";
import { buildIdToken, callFunction, firestore } from "./backend.js";
import { buildReportInput } from "./fixtures.js";
import { createBase64Jpeg } from "./photos.js";

const DATE = /^\d+ \w+ \d{4}$/;
const REFERENCE = /^R-\d{4}-\d{5}/;

export const RESIDENT_SCREENS = [
  { path: "/", readyText: DATE },
  { path: "/news", readyText: DATE },
  { path: "/news/{news}", readyText: DATE },
  { path: "/events", readyText: /^(From |Next up)|\d\d:\d\d/ },
  { path: "/events/{events}", readyText: "Date and time" },
  { path: "/report", readyText: "Pothole" },
  { path: "/report/{ownReport}", readyText: REFERENCE },
  { path: "/my-reports", readyText: REFERENCE },
  { path: "/my-reports/{ownReport}", readyText: "History" },
  { path: "/guide", readyText: /\d+ (rue|place|avenue)/ },
  { path: "/guide/{guide}", readyText: /^(Service|Association|Useful place)$/ },
  { path: "/more", readyText: "Language" },
  { path: "/info", readyText: /déchets/i },
  { path: "/info/{infoPages}", readyText: /^•$|^1\.$/ },
  { path: "/town-hall", readyText: "Opening hours" },
  { path: "/team", readyText: "Deputy mayors" },
  { path: "/team/{team}", readyText: /^(Mayor|Deputy mayor|Councillor)$/ },
  { path: "/magazine", readyText: /^No\./ },
  { path: "/magazine/{magazine}", readyText: /^Magazine no/ },
  { path: "/weather", readyText: "Next 7 days" },
  { path: "/alerts", readyText: /^No alerts$| · / },
  { path: "/alerts/settings", readyText: "Topics" },
  { path: "/language", readyText: "English" },
  { path: "/legal/notice", readyText: "Publisher" },
  { path: "/legal/privacy", readyText: "Your rights" },
  { path: "/legal/accessibility", readyText: "Commitment" },
  { path: "/erase-my-data", readyText: "What will stay" },
  { path: "/staff/password", readyText: "Send the link" },
  { path: "/no-such-page", readyText: "Back to Home" },
];

export const STAFF_SCREENS = [
  { path: "/staff", readyText: /^[\d,]+$/ },
  { path: "/staff/reports", readyText: REFERENCE },
  { path: "/staff/reports/{ownReport}", readyText: "History" },
  { path: "/staff/map", readyText: /open reports?$/ },
  { path: "/staff/figures", readyText: "By month" },
  ...CONTENT_TYPE_NAMES.flatMap((contentType) => [
    { path: `/staff/content/${contentType}`, readyText: "A colleague’s" },
    {
      path: `/staff/content/${contentType}/{${contentType}}`,
      readyText: "Duplicate",
    },
  ]),
  { path: "/staff/import/events", readyText: "Choose a file" },
  { path: "/staff/import/guide", readyText: "Choose a file" },
  { path: "/staff/alerts", readyText: /^No alert sent yet$|^Sent · / },
  { path: "/staff/alerts/new", readyText: "Topic" },
];

/**
 * Signs `device` in with both roles and gives it a report, in a town that has the
 * sample content. Returns the function that fills the ids into a screen's path.
 */
export async function prepareForAllScreens(device) {
  await device.launch("/staff");
  await device.signIn(STAFF_LOGINS.both);
  await device.findText("Hello").waitFor();

  const report = buildReportInput({
    contactEmail: "nom@example.org",
    photos: [await createBase64Jpeg()],
  });
  await callFunction(
    { idToken: buildIdToken(await device.getDeviceId()) },
    "createReport",
    report,
  );

  const ids = { ownReport: report.id };
  for (const contentType of CONTENT_TYPE_NAMES) {
    const { docs } = await firestore
      .collection(contentType)
      .where("status", "==", "published")
      .limit(1)
      .get();
    ids[contentType] = docs[0].id;
  }
  return (path) => path.replace(/{(\w+)}/, (_, name) => ids[name]);
}

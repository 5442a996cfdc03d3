import {
  createStaffLogins,
  loadSamples,
} from "../../dev/server/loadSamples.js";
import { callFunction, createStaff } from "../support/backend.js";
import { DESK_VIEWPORT } from "../support/Device.js";
import { buildAlertInput } from "../support/fixtures.js";
import { exposeNavigation, resetToPath } from "../support/navigation.js";
import {
  prepareForAllScreens,
  RESIDENT_SCREENS,
  STAFF_SCREENS,
} from "../support/screens.js";
import {
  findAxeViolations,
  findClippingAtDoubleSize,
  NARROW_VIEWPORT,
} from "./support/accessibilityChecks.js";
import { expect, test } from "./support/journey.js";

async function previewAlert(device) {
  await device.choose("Emergencies");
  await device.fillFields({ Title: "Crue", Text: "Évitez les berges." });
  await device.press("Preview");
}

async function previewImport(device) {
  await device.pickFiles("Choose a file", {
    "guide.csv": Buffer.from("Nom;Téléphone\nPiscine;inconnu\n"),
  });
}

// Dialogs and other states. `press` names the button that leads to one; `prepare` runs before that.
const STATES = [
  {
    path: "/report",
    press: "Send the report",
    readyText: "Choose a category.",
  },
  {
    path: "/report",
    press: "Place on the map",
    readyText: "Confirm this location",
  },
  {
    path: "/my-reports/{ownReport}",
    press: "Enlarge photo 1",
    readyText: "Photo 1",
  },
  { path: "/alerts/settings", press: "Open settings", readyText: "Close" },
  {
    path: "/erase-my-data",
    press: "Erase my data",
    readyText: "Erase everything",
  },
  { path: "/staff/reports", press: "Filters", readyText: "Apply" },
  {
    path: "/staff/reports/{ownReport}",
    press: "Ready-made replies",
    readyText: "Close",
  },
  {
    path: "/staff/reports/{ownReport}",
    press: /^Assigned service/,
    readyText: "Cancel",
  },
  {
    path: "/staff/reports/{ownReport}",
    press: "Remove photo 1",
    readyText: "Remove this photo?",
  },
  {
    path: "/staff/content/news/{news}",
    press: "Preview",
    readyText: /^\d+ \w+ \d{4}$/,
  },
  {
    path: "/staff/content/news/new",
    press: "Insert a link",
    readyText: "Link text",
  },
  {
    path: "/staff/alerts/new",
    press: "Choose a published item",
    readyText: /^\d+ \w+ \d{4}$/,
  },
  { path: "/staff/alerts/new", prepare: previewAlert, readyText: /will reach/ },
  {
    path: "/staff/import/guide",
    prepare: previewImport,
    readyText: "Import 1 item",
  },
  {
    path: "/staff/import/guide",
    prepare: previewImport,
    press: /^Name/,
    readyText: "Column for “Name”",
  },
  { path: "/staff", press: "Sign out", readyText: "Unsaved" },
];

const DESK_SCREENS = STAFF_SCREENS.filter(({ path }) =>
  /{(ownReport|events)}|alerts$/.test(path),
);

async function checkScreens(device, screens) {
  await device.page.addInitScript(exposeNavigation);
  // Home stores the emergency, which would otherwise arrive over the sign-in form.
  await device.launch("/");
  await device.findButton("Dismiss").waitFor();
  const resolvePath = await prepareForAllScreens(device);

  for (const { path, prepare, press, readyText } of screens) {
    const previousScreen = await device.findRole("main").elementHandle();
    await device.page.evaluate(resetToPath, resolvePath(path));
    await previousScreen.waitForElementState("hidden");
    await prepare?.(device);
    if (press) await device.press(press);
    await device.findText(readyText).first().waitFor();

    expect
      .soft(await findAxeViolations(device.page), `${path} ${readyText}`)
      .toEqual([]);
    expect
      .soft(await findClippingAtDoubleSize(device.page), `${path} ${readyText}`)
      .toEqual([]);
  }
}

test.use({ hasStandInServer: true });

for (const [name, screens, viewport] of [
  ["every resident screen", RESIDENT_SCREENS, NARROW_VIEWPORT],
  ["every staff screen", STAFF_SCREENS, NARROW_VIEWPORT],
  ["every dialog", STATES, NARROW_VIEWPORT],
  ["the desk layout", DESK_SCREENS, DESK_VIEWPORT],
]) {
  test(`${name} passes axe in both themes, and fits with text at 200%`, async ({
    createDevice,
  }) => {
    test.setTimeout(600_000);
    await loadSamples({ staffIds: await createStaffLogins() });
    await callFunction(
      await createStaff(["editor"]),
      "sendAlert",
      buildAlertInput({ topicKey: "emergency" }),
    );
    await checkScreens(
      await createDevice({ viewport, permissions: ["geolocation"] }),
      screens,
    );
  });
}

test("the sign-in form passes axe with its errors and the offline banner", async ({
  resident,
}) => {
  await resident.launch("/staff");
  await resident.goOffline();
  await resident.press("Sign in");
  await resident.findRole("alert").first().waitFor();
  expect(await findAxeViolations(resident.page)).toEqual([]);
});

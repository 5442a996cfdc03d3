import "../emulator/environment.js";
import { newAlertSchema } from "../../domain/alerts.js";
import { recordAlert } from "../../functions/src/alerts/recordAlert.js";
import {
  callFunction,
  countDocuments,
  createStaff,
  readCollection,
  readDocument,
} from "../support/backend.js";
import { buildAlertInput, seedContent } from "../support/fixtures.js";
import { expect, test } from "./support/journey.js";

async function expectRegistration(device, fields) {
  const path = `devices/${await device.getDeviceId()}`;
  await expect
    .poll(() => readDocument(path))
    .toEqual(expect.objectContaining(fields));
}

async function previewAlert(editor, topic, title) {
  await editor.choose(topic);
  await editor.fillFields({ Title: title, Text: "Merci de votre prudence." });
  await editor.press("Preview");
}

async function sendAlert(overrides) {
  return callFunction(
    await createStaff(["editor"]),
    "sendAlert",
    buildAlertInput(overrides),
  );
}

test("works alerts skip a resident who switched them off, and emergencies reach everyone", async ({
  resident,
  createDevice,
  openAsStaff,
}) => {
  const subscriber = await createDevice();
  await subscriber.launch("/alerts");
  await resident.launch("/alerts");
  await resident.press("Manage my alerts");
  await resident.findRole("switch", "Works and traffic").click();
  await expect(resident.findRole("switch", "Emergencies")).toBeDisabled();
  await resident.press("Back");
  await expectRegistration(resident, {
    topics: ["emergency", "events", "civic"],
  });
  await expectRegistration(subscriber, { masterEnabled: true });

  const editor = await openAsStaff("editor", "/staff/alerts");
  for (const [topic, title] of [
    ["Works and traffic", "Alerte travaux"],
    ["Emergencies", "Alerte crue"],
  ]) {
    await editor.press("New alert");
    await previewAlert(editor, topic, title);
    await editor.press("Confirm and send");
  }

  await expect(subscriber.findText(/^Alerte/)).toHaveText([
    "Alerte crue",
    "Alerte travaux",
  ]);
  await expect(resident.findText(/^Alerte/)).toHaveText(["Alerte crue"]);
});

test("a preview gives the reach, and cancelling it sends nothing", async ({
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff/alerts/new");
  await expectRegistration(editor, { masterEnabled: true });
  await previewAlert(editor, "Civic life", "Élections");
  await expect(
    editor.findText("This alert will reach 1 device."),
  ).toBeVisible();
  await editor.press("Cancel");

  await expect(editor.findField("Title")).toHaveValue("Élections");
  expect(await countDocuments("alerts")).toBe(0);
});

test("confirming again after a lost answer and a restart sends one alert", async ({
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff/alerts/new");
  await editor.context.route(
    /sendAlert/,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await previewAlert(editor, "Civic life", "Élections");
  await editor.press("Confirm and send");
  await editor.findText(/not responding/).waitFor();
  await editor.launch("/staff/alerts/new");
  await editor.press("Preview");
  await editor.findButton("Confirm and send").dblclick();

  await editor.findText(/^Alert sent/).waitFor();
  expect(await countDocuments("alerts")).toBe(1);
});

test("an interrupted alert is resumed from the list", async ({
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff/alerts");
  await expectRegistration(editor, { masterEnabled: true });
  await recordAlert(newAlertSchema.cast(buildAlertInput()), "colleague");
  await editor.press("Resume sending");
  await expect(editor.findText("Sent · 1 device")).toBeVisible();
});

test("an alert shows at once over any screen, and opens its linked item", async ({
  resident,
  openAsStaff,
}) => {
  await seedContent("news", [
    { title: "Plan de déviation" },
    { title: "Plan secret", status: "draft" },
  ]);
  await resident.launch("/more");
  await expectRegistration(resident, { masterEnabled: true });
  const editor = await openAsStaff("editor", "/staff/alerts/new");
  await editor.press("Choose a published item");
  await editor.findButton(/^Plan/).click();
  await previewAlert(editor, "Works and traffic", "Alerte travaux");
  await editor.press("Confirm and send");

  await expect(resident.findRole("alert")).toContainText("Alerte travaux");
  await resident.press("Read more");
  await expect(resident.findRole("heading", "Plan de déviation")).toBeVisible();
});

test("an alert rings once, and only counts on the bell after a restart", async ({
  resident,
}) => {
  const notifiedTitles = [];
  await resident.page.exposeFunction("recordNotification", (title) =>
    notifiedTitles.push(title),
  );
  await resident.page.addInitScript(() => {
    window.Notification = class extends EventTarget {
      static permission = "granted";
      constructor(title) {
        super();
        window.recordNotification(title);
      }
    };
  });
  await resident.launch("/");
  await expectRegistration(resident, { masterEnabled: true });
  await sendAlert({ title: "Première" });
  await resident.findText("Première").waitFor();

  await resident.launch("/");
  await resident.findButton("Alerts, 1 unread").waitFor();
  await sendAlert({ title: "Seconde" });
  await expect.poll(() => notifiedTitles).toEqual(["Première", "Seconde"]);
});

test("the master switch, turned off offline, silences even an emergency", async ({
  resident,
}) => {
  await resident.launch("/alerts/settings");
  await expectRegistration(resident, { masterEnabled: true });
  await resident.goOffline();
  await resident.findRole("switch", "Receive alerts").click();
  await expect(resident.findText(/not even emergencies/)).toBeVisible();
  await resident.launch("/alerts/settings");
  await resident.goOnline();
  await expectRegistration(resident, { masterEnabled: false });

  await sendAlert({ topicKey: "emergency", title: "Crue" });
  await seedContent("news", [{ title: "Témoin" }]);
  await resident.launch("/");
  await resident.findText("Témoin").waitFor();
  await expect(resident.findText("Crue")).toHaveCount(0);
  expect(
    await readCollection(`devices/${await resident.getDeviceId()}/inbox`),
  ).toEqual([]);
});

test("an emergency sent before the install stays on Home until it is dismissed", async ({
  resident,
}) => {
  await sendAlert({ topicKey: "emergency", title: "Crue" });
  await resident.launch("/");
  await expect(resident.findRole("alert")).toContainText("Crue");
  await resident.press("Dismiss");

  await resident.launch("/");
  await resident.findButton("Alerts, 1 unread").waitFor();
  await expect(resident.findText("Crue")).toHaveCount(0);
});

test("an emergency shows once the master switch is turned back on", async ({
  resident,
}) => {
  await resident.launch("/alerts/settings");
  await resident.findRole("switch", "Receive alerts").click();
  await expectRegistration(resident, { masterEnabled: false });
  await sendAlert({ topicKey: "emergency", title: "Crue" });

  await resident.findRole("switch", "Receive alerts").click();
  await expect(resident.findText("Crue")).toBeVisible();
});

test.describe("a notification tapped while the app is closed", () => {
  async function launchFromNotification(device, contentId) {
    // The tap happens as soon as the push service exists, before the app is mounted.
    await device.page.addInitScript(
      (payload) => {
        Object.defineProperty(globalThis, "localPush", {
          set: (service) => service.tapAlert(payload),
        });
      },
      buildAlertInput({ contentType: "news", contentId }),
    );
    await device.launch("/more");
  }

  test("opens its item, once", async ({ resident }) => {
    const [id] = await seedContent("news", [{ title: "Plan de déviation" }]);
    await launchFromNotification(resident, id);
    await expect(
      resident.findRole("heading", "Plan de déviation"),
    ).toBeVisible();
    await resident.press("Back");
    await expect(resident.findRole("heading", "More")).toBeVisible();
  });

  test("opens Home if its item was deleted", async ({ resident }) => {
    await launchFromNotification(resident, "deleted");
    await expect(resident.findButton("All news")).toBeVisible();
  });
});

test("with notifications denied, the settings screen shows the notice and its button", async ({
  createDevice,
}) => {
  const resident = await createDevice({ permissions: [] });
  await resident.launch("/alerts/settings");
  await expect(resident.findText(/Notifications are blocked/)).toBeVisible();
  await expect(resident.findButton("Open settings")).toBeVisible();
});

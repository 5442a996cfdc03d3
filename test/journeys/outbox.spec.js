import { countDocuments, readCollection } from "../support/backend.js";
import { BACKEND_URL_PATTERN } from "../support/Device.js";
import { seedQuota } from "../support/fixtures.js";
import { createJpeg } from "../support/photos.js";
import { expect, test } from "./support/journey.js";
import {
  DESCRIPTION,
  fillReport,
  REFERENCE,
  sendFirstReport,
  submitReport,
} from "./support/reportSteps.js";

test("a report made offline waits, then gets its reference when the network returns", async ({
  resident,
}) => {
  await resident.launch("/report");
  await resident.goOffline();
  await submitReport(resident);
  await expect(resident.findText("Waiting to send")).toBeVisible();

  await resident.goOnline();
  await expect(resident.findText(REFERENCE)).toBeVisible();
});

test("a queued report and its photos are sent after the app is killed", async ({
  resident,
}) => {
  const jpeg = await createJpeg();
  await resident.launch("/report");
  await resident.goOffline();
  await resident.pickFiles("Gallery", { "a.jpg": jpeg, "b.jpg": jpeg });
  await submitReport(resident);
  await resident.findText("Waiting to send").waitFor();

  await resident.page.goto("about:blank");
  await resident.goOnline();
  await resident.launch("/my-reports");

  await expect(resident.findText("Received")).toBeVisible();
  expect(
    (await readCollection("reports")).map(({ photoUrls }) => photoUrls.length),
  ).toEqual([2]);
});

test("a report made before the device has an identity is sent once it has one", async ({
  resident,
}) => {
  await resident.context.route(BACKEND_URL_PATTERN, (route) => route.abort());
  await resident.launch("/report");
  await submitReport(resident);
  await expect(resident.findText("Waiting to send")).toBeVisible();

  await resident.context.unrouteAll();
  await expect(resident.findText(REFERENCE)).toBeVisible();
});

test("a request that is never answered times out and is sent again", async ({
  resident,
}) => {
  let requestCount = 0;
  await resident.context.route(/createReport/, (route) => {
    requestCount += 1;
    if (requestCount > 1) route.continue();
  });
  await resident.launch("/report");
  await submitReport(resident);

  await expect(resident.findText("Waiting to send")).toBeVisible();
  await expect(resident.findText(REFERENCE)).toBeVisible();
});

test("with nine already sent, A goes, B is deleted and C stays with its reason", async ({
  resident,
}) => {
  await resident.launch("/report");
  await seedQuota(await resident.getDeviceId(), 9);
  await resident.goOffline();
  for (const name of ["A", "B", "C"]) {
    await submitReport(resident, `Signalement ${name}`);
    await resident.press("Back");
  }
  await resident.press(/My reports/);
  await resident.press(/Signalement B/);
  await resident.press("Delete this report");
  await resident.press("Delete");
  await resident.goOnline();

  await expect(resident.findButton(/Pothole/)).toHaveText([
    /Signalement C.*limit of 10 reports.*from .*\d\d:\d\d/,
    /Signalement A.*Received/,
  ]);
  expect(await countDocuments("reports")).toBe(1);
});

test("My reports is unchanged after Auth loses its user", async ({
  resident,
}) => {
  await sendFirstReport(resident);
  const firstId = await resident.getDeviceId();
  await resident.page.evaluate(() =>
    localStorage.removeItem("firebase:authUser:emulator:device"),
  );
  await resident.launch("/my-reports");

  expect(await resident.getDeviceId()).not.toBe(firstId);
  await expect(resident.findButton(/Pothole/)).toContainText("Received");
});

test("a report is sent although the device's clock is a year ahead", async ({
  resident,
}) => {
  await resident.page.clock.install({
    time: Date.now() + 366 * 24 * 3_600_000,
  });
  await sendFirstReport(resident);
  const [report] = await readCollection("reports");
  expect(report.createdAt).toBeLessThanOrEqual(Date.now());
});

test("with full storage, the form says so and keeps its text", async ({
  resident,
}) => {
  await resident.launch("/report");
  await fillReport(resident);
  await resident.getDeviceId();
  await resident.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage is full.", "QuotaExceededError");
    };
  });
  await resident.press("Send the report");

  await expect(resident.findText(/storage is full/)).toBeVisible();
  await expect(resident.findField("Description")).toHaveValue(DESCRIPTION);
});

for (const damagedValue of [
  '{"version":1,"val',
  '{"version":1,"value":{"items":[null]}}',
]) {
  test(`a queued report is sent although all other storage holds ${damagedValue}`, async ({
    resident,
  }) => {
    await resident.launch("/");
    await resident.findText("No news yet").waitFor();
    await resident.openTab("Report");
    await resident.goOffline();
    await submitReport(resident);
    await resident.findText("Waiting to send").waitFor();

    await resident.page.evaluate((value) => {
      for (const key of Object.keys(localStorage)) {
        if (/^(cache|device)/.test(key)) localStorage.setItem(key, value);
      }
    }, damagedValue);
    await resident.launch("/");
    await resident.goOnline();

    await expect(resident.findText("Pas encore d’actualité")).toBeVisible();
    await expect.poll(() => countDocuments("reports")).toBe(1);
  });
}

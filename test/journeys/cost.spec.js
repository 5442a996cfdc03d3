import { loadSamples } from "../../dev/server/loadSamples.js";
import { firestore } from "../support/backend.js";
import { seedContent } from "../support/fixtures.js";
import { attachReadMeter } from "../support/readMeter.js";
import { expect, test } from "./support/journey.js";

test.use({ hasStandInServer: true });

let measureUsage;

test.beforeEach(async ({ resident }) => {
  await loadSamples({
    staffIds: { editor: "editor", handler: "handler", both: "both" },
  });
  measureUsage = await attachReadMeter(resident);
});

async function measureLaunch(device, path, readyText) {
  await device.launch(path);
  await device.findText(readyText).first().waitFor();
  return measureUsage();
}

test("Home bills at most 25 reads the first time and 12 after that", async ({
  resident,
}) => {
  const first = await measureLaunch(resident, "/", /^Updated/);
  const second = await measureLaunch(resident, "/", /^Updated/);

  expect(first.readCount).toBeLessThanOrEqual(25);
  expect(second.readCount).toBeLessThanOrEqual(12);
  // Three news items and three events: the meter does see the traffic.
  expect(second.readCount).toBeGreaterThanOrEqual(6);
});

test("an unchanged guide bills 2 reads", async ({ resident }) => {
  await measureLaunch(resident, "/guide", /École/);
  const baseline = await measureLaunch(resident, "/more", "Language");
  await resident.openTab("Guide");
  await expect
    .poll(async () => (await measureUsage()).readCount - baseline.readCount)
    .toBe(2);
});

test("a removal from a guide of over 500 entries bills under 120 reads", async ({
  resident,
}) => {
  await seedContent("guide", [
    { id: "0-removed", name: "Abbaye" },
    { id: "0-kept", name: "Accueil" },
    ...Array(500).fill({ name: "Salle" }),
  ]);
  await measureLaunch(resident, "/guide", "Abbaye");
  const baseline = await measureUsage();

  await firestore.doc("guide/0-removed").update({ status: "draft" });
  await resident.press("Refresh");

  await expect(resident.findText("Abbaye")).toHaveCount(0);
  await expect(resident.findText("Accueil")).toBeVisible();
  expect((await measureUsage()).readCount - baseline.readCount).toBeLessThan(
    120,
  );
});

test("a page of 20 news items moves at most 400 KB with its pictures", async ({
  resident,
}) => {
  await resident.page.setViewportSize({ width: 390, height: 3000 });
  const baseline = await measureLaunch(resident, "/", /^Updated/);
  await resident.press("All news");
  await resident
    .findButton(/\d{4}$/)
    .nth(19)
    .waitFor();

  expect(
    (await measureUsage()).byteCount - baseline.byteCount,
  ).toBeLessThanOrEqual(400_000);
});

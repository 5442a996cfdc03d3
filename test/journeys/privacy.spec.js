import { CLOSED_REPORT_MONTHS } from "../../domain/retention.js";
import { countDocuments, readCollection } from "../support/backend.js";
import { expect, test } from "./support/journey.js";
import {
  DESCRIPTION,
  sendFirstReport,
  submitReport,
} from "./support/reportSteps.js";

async function confirmErasure(device) {
  await device.press("Erase my data");
  await device.press("Erase everything");
}

test("the report form links to a privacy notice that states the retention period", async ({
  resident,
}) => {
  await resident.launch("/report");
  await resident.press("How your data is protected");
  await expect(resident.findRole("main")).toContainText(
    `${CLOSED_REPORT_MONTHS} months after a report is closed`,
  );
});

test("erasing clears the server and the device, and the device does not register again", async ({
  resident,
}) => {
  await sendFirstReport(resident);
  await resident.launch("/erase-my-data");
  await expect(resident.findText(/1 report is still open/)).toBeVisible();
  await confirmErasure(resident);
  await resident.findText("Your data has been erased").waitFor();

  await resident.launch("/my-reports");
  await expect(resident.findText("No reports yet")).toBeVisible();
  expect(await resident.dumpStorage()).not.toContain(DESCRIPTION);
  expect(await readCollection("reports")).toMatchObject([
    { description: "", deviceId: null },
  ]);
  expect(await countDocuments("devices")).toBe(0);
});

test("an erasure that fails says so, and keeps the unsent report", async ({
  resident,
}) => {
  await resident.launch("/report");
  await resident.goOffline();
  await submitReport(resident);
  await resident.press("Back");
  await resident.openTab("More");
  await resident.press(/^Erase my data/);
  await confirmErasure(resident);

  await expect(resident.findText(/erasure did not complete/)).toBeVisible();
  await expect(
    resident.findText(/1 report has not been sent yet/),
  ).toBeVisible();
});

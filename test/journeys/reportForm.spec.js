import { measureDistanceM } from "../../domain/geo.js";
import { town } from "../../domain/town.js";
import { countDocuments, readCollection } from "../support/backend.js";
import { seedQuota } from "../support/fixtures.js";
import {
  createCameraJpeg,
  createJpeg,
  inspectPhoto,
  PDF_BYTES,
  UPRIGHT_CAMERA_PHOTO,
} from "../support/photos.js";
import { expect, test } from "./support/journey.js";
import {
  DESCRIPTION,
  fillReport,
  REFERENCE,
  submitReport,
} from "./support/reportSteps.js";

const jpeg = await createJpeg();

test("a report with two photos gets a reference and is listed as received", async ({
  resident,
}) => {
  await resident.launch("/report");
  await resident.pickFiles("Gallery", { "a.jpg": jpeg });
  await resident.pickFiles("Camera", { "b.jpg": jpeg });
  await resident.fillFields({ "Your e-mail": " Nom@Example.org " });
  await submitReport(resident);

  await expect(resident.findText(REFERENCE)).toBeVisible();
  await resident.press("See my reports");
  await expect(resident.findButton(/Pothole/)).toContainText("Received");
  expect(await readCollection("reports")).toMatchObject([
    {
      accuracyM: 10,
      contactEmail: "nom@example.org",
      photoUrls: [expect.any(String), expect.any(String)],
    },
  ]);
});

test("a camera photo leaves the device upright, scaled and without metadata", async ({
  resident,
}) => {
  await resident.launch("/report");
  await resident.pickFiles("Gallery", {
    "camera.jpg": await createCameraJpeg(),
  });
  const [request] = await Promise.all([
    resident.page.waitForRequest(/createReport/),
    submitReport(resident),
  ]);

  const [photo] = request.postDataJSON().data.photos;
  expect(await inspectPhoto(Buffer.from(photo, "base64"))).toEqual(
    UPRIGHT_CAMERA_PHOTO,
  );
});

test("a PDF renamed .jpg gets an error at once, and the form is kept", async ({
  resident,
}) => {
  await resident.launch("/report");
  await fillReport(resident);
  await resident.pickFiles("Gallery", { "document.jpg": PDF_BYTES });

  await expect(
    resident.findRole("alert").filter({ hasText: "not a photo" }),
  ).toBeVisible();
  await expect(resident.findField("Description")).toHaveValue(DESCRIPTION);
});

test("only three of four picked photos are added, and the form says so", async ({
  resident,
}) => {
  await resident.launch("/report");
  await resident.pickFiles("Gallery", {
    "a.jpg": jpeg,
    "b.jpg": jpeg,
    "c.jpg": jpeg,
    "d.jpg": jpeg,
  });

  await expect(resident.findButton(/^Remove photo/)).toHaveCount(3);
  await expect(resident.findText(/at most 3 photos/)).toBeVisible();
});

test("an incomplete form shows each error and scrolls to the first", async ({
  resident,
}) => {
  await resident.launch("/report");
  await resident.fillFields({ Description: " ".repeat(10) });
  await resident.findField("Description").blur();
  await resident.press("Send the report");

  await expect(resident.findRole("alert")).toHaveText([
    /Choose a category/,
    /Describe the problem/,
    /Give the place/,
  ]);
  await expect(resident.findText("Choose a category.")).toBeInViewport();
});

test("a half-filled form survives a restart", async ({ resident }) => {
  await resident.launch("/report");
  await resident.pickFiles("Gallery", { "a.jpg": jpeg });
  await resident.findButton("Remove photo 1").waitFor();
  await fillReport(resident);
  await resident.launch("/report");

  await expect(resident.findRole("radio", "Pothole")).toBeChecked();
  await expect(resident.findField("Description")).toHaveValue(DESCRIPTION);
  await expect(
    resident.findButton("Enlarge photo 1").locator("img"),
  ).toHaveJSProperty("naturalWidth", 640);
});

test("with location denied, the picker opens on the town hall and its pin is sent", async ({
  createDevice,
}) => {
  const resident = await createDevice({ permissions: [] });
  await resident.launch("/report");
  await resident.press("Confirm this location");
  await resident.choose("Litter");
  await resident.fillFields({ Description: DESCRIPTION });
  await resident.press("Send the report");

  await expect(resident.findText(REFERENCE)).toBeVisible();
  expect(await readCollection("reports")).toMatchObject([
    { lat: town.townHall.lat, lon: town.townHall.lon, accuracyM: null },
  ]);
});

test("a tap on the bundled map moves the pin", async ({ resident }) => {
  await resident.launch("/report");
  await fillReport(resident);
  await resident.press("Place on the map");
  const map = resident.findRole("group", "Map of the town");
  await expect(map.locator("img").first()).toHaveJSProperty(
    "naturalWidth",
    256,
  );
  await expect(map.locator(".leaflet-marker-icon path")).toBeVisible();
  await map.click({ position: { x: 60, y: 100 } });
  await resident.press("Confirm this location");
  await resident.press("Send the report");

  await resident.findText(REFERENCE).waitFor();
  const [report] = await readCollection("reports");
  expect(measureDistanceM(report, town.centre)).toBeGreaterThan(100);
});

test("a place outside the town gets a notice, is sent, and is flagged for the handler", async ({
  createDevice,
  openAsStaff,
}) => {
  const resident = await createDevice({
    geolocation: { latitude: 48.85, longitude: 2.35, accuracy: 10 },
  });
  await resident.launch("/report");
  await fillReport(resident);
  await expect(resident.findText(/seems to be outside the town/)).toBeVisible();
  await resident.press("Send the report");

  const handler = await openAsStaff("handler", "/staff/reports");
  await expect(handler.findButton(/Pothole/)).toContainText("Outside the town");
});

test("the eleventh report is blocked, stored nowhere, and stays in the form", async ({
  resident,
}) => {
  await resident.launch("/report");
  await seedQuota(await resident.getDeviceId(), 10);
  await submitReport(resident);

  await expect(
    resident.findText(/limit of 10 reports in 24 hours/),
  ).toBeVisible();
  await expect(resident.findField("Description")).toHaveValue(DESCRIPTION);
  await resident.press(/My reports/);
  await expect(resident.findText("No reports yet")).toBeVisible();
  expect(await countDocuments("reports")).toBe(0);
});

test("a report can be made by keyboard alone", async ({ resident }) => {
  const { keyboard } = resident.page;
  async function tabTo(locator) {
    await locator.waitFor();
    while (
      !(await locator.evaluate((element) => element === document.activeElement))
    )
      await keyboard.press("Tab");
  }

  await resident.launch("/report");
  await tabTo(resident.findRole("radio", "Graffiti"));
  await keyboard.press("Space");
  await tabTo(resident.findField("Description"));
  await keyboard.type(DESCRIPTION);
  for (const name of [
    "Place on the map",
    "Move the pin north",
    "Confirm this location",
    "Send the report",
  ]) {
    await tabTo(resident.findButton(name));
    await keyboard.press("Enter");
  }

  await expect(resident.findRole("alert")).toContainText("Report sent");
  const [report] = await readCollection("reports");
  expect(measureDistanceM(report, town.centre)).toBeCloseTo(10);
});

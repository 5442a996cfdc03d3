import { offsetPoint } from "../../domain/geo.js";
import { town } from "../../domain/town.js";
import { DAY_MS, getTownDay } from "../../domain/townTime.js";
import { countDocuments } from "../support/backend.js";
import { DESK_VIEWPORT } from "../support/Device.js";
import { seedReports } from "../support/fixtures.js";
import { createBase64Jpeg } from "../support/photos.js";
import { expect, test } from "./support/journey.js";
import { sendFirstReport } from "./support/reportSteps.js";

const REPORT_ROW = /R-\d{4}-\d{5}/;

test("a rejection needs a reply, which the resident then reads, offline too", async ({
  resident,
  openAsStaff,
}) => {
  const handler = await openAsStaff("handler", "/staff/reports");
  await handler.findText("No reports yet").waitFor();
  await sendFirstReport(resident);
  await resident.press("See my reports");

  await handler.press(REPORT_ROW);
  await handler.choose("Reject");
  await handler.press("Save");
  await expect(handler.findText(/tell the resident why/)).toBeVisible();
  expect(await countDocuments("reportEvents")).toBe(0);

  await handler.fillFields({ "Public reply": "Cette voie est privée." });
  await handler.press("Save");
  await expect(resident.findButton(REPORT_ROW)).toHaveText(
    /Rejected.*Cette voie est privée/,
  );

  await resident.launch("/my-reports");
  await resident.goOffline();
  await resident.launch("/my-reports");
  await resident.press(REPORT_ROW);
  await expect(resident.findRole("listitem")).toHaveText([
    /Received/,
    /Rejected.*Cette voie est privée/,
  ]);
});

test("a ready-made reply reaches the resident as an alert and a dot", async ({
  resident,
  openAsStaff,
}) => {
  const [template] = town.replyTemplates;
  await sendFirstReport(resident);
  await resident.press("Back");
  const handler = await openAsStaff("handler", "/staff/reports");
  await handler.press(REPORT_ROW);
  await handler.press("Ready-made replies");
  await handler.press(new RegExp(template.title));
  await handler.press("Save");

  await expect(
    resident.findRole("tab", "Report, Updates on 1 report"),
  ).toBeVisible();
  await resident.press("Read more");
  await expect(resident.findRole("listitem").last()).toContainText(
    template.text,
  );
  await resident.press("Back");
  await expect(resident.findRole("tab", "Report")).toBeVisible();
});

test("of two handlers, the second sees the new status and keeps the typed reply", async ({
  openAsStaff,
}) => {
  const [{ id }] = await seedReports();
  const first = await openAsStaff("handler", `/staff/reports/${id}`);
  const second = await openAsStaff("both", `/staff/reports/${id}`);
  await second.choose("Reject");
  await second.fillFields({ "Public reply": "Hors domaine communal." });
  await first.choose("Start work");
  await first.press("Save");
  await first.findText("Report updated.").waitFor();
  await second.press("Save");

  await expect(second.findText(/status has just changed/)).toBeVisible();
  await expect(second.findRole("radio")).toHaveText([
    "Leave as it is",
    "Mark as resolved",
    "Reject",
  ]);
  await expect(second.findField("Public reply")).toHaveValue(
    "Hors domaine communal.",
  );
});

test("category, service, note and photo removal each leave a line in the history", async ({
  openAsStaff,
}) => {
  const [{ id }] = await seedReports([{ photos: [await createBase64Jpeg()] }]);
  const handler = await openAsStaff("handler", `/staff/reports/${id}`);
  await expect(
    handler.findButton("Enlarge photo 1").locator("img"),
  ).toHaveJSProperty("naturalWidth", 360);

  await handler.press(/Correct the category/);
  await handler.choose("Lighting");
  await handler.press("Save");
  await handler.press(/Assigned service/);
  await handler.choose("Roads");
  await handler.press("Save");
  await handler.press("Remove photo 1");
  await handler.press("Remove");
  await handler.findText("Remove this photo?").waitFor({ state: "detached" });
  await handler.fillFields({ "Internal note": "Prévoir la nacelle" });
  await handler.press("Add the note");

  await expect(handler.findRole("listitem")).toHaveText([
    /Received/,
    /Moved to “Lighting”/,
    /Assigned to Roads/,
    /Photo removed/,
    /voirie@.*Prévoir la nacelle/,
  ]);
});

test("a typed note survives going back, without being written to the device", async ({
  openAsStaff,
}) => {
  await seedReports();
  const handler = await openAsStaff("handler", "/staff/reports");
  await handler.press(REPORT_ROW);
  await handler.fillFields({ "Internal note": "Rappeler Dupont" });
  await handler.press("Back");
  await handler.press(REPORT_ROW);

  await expect(handler.findField("Internal note")).toHaveValue(
    "Rappeler Dupont",
  );
  expect(await handler.dumpStorage()).not.toContain("Dupont");
});

test("an open report is brought up to date when the network returns", async ({
  openAsStaff,
}) => {
  const [{ id }] = await seedReports();
  const handler = await openAsStaff("handler", `/staff/reports/${id}`);
  await handler.findText("History").waitFor();
  await handler.goOffline();
  await seedReports();
  await handler.goOnline();

  await expect(handler.findText("Likely duplicate")).toBeVisible();
});

test("the e-mail to the resident is prefilled, and the reply stays text", async ({
  openAsStaff,
}) => {
  const changes = [
    {
      toStatus: "in_progress",
      publicReply: "Merci &bcc=x@example.org",
      at: Date.now(),
    },
  ];
  const [{ id, reference }] = await seedReports([
    { contactEmail: "nom@example.org", changes },
  ]);
  const handler = await openAsStaff("handler", `/staff/reports/${id}`);
  const url = new URL(await handler.captureOpenedUrl(/E-mail the resident/));

  expect(url.pathname).toBe("nom@example.org");
  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: `Your report ${reference}`,
    body: expect.stringContaining("Merci &bcc="),
  });
});

test("only open reports of the same category within 50 m are likely duplicates", async ({
  openAsStaff,
}) => {
  const [{ id }] = await seedReports([
    {},
    offsetPoint(town.centre, { eastM: 45 }),
    offsetPoint(town.centre, { eastM: 55 }),
    { category: "litter" },
    { changes: [{ toStatus: "rejected", at: Date.now() }] },
  ]);
  const handler = await openAsStaff("handler", `/staff/reports/${id}`);
  await expect(handler.findButton(REPORT_ROW)).toHaveText([
    /00002.*45\sm away/,
  ]);
});

test("the inbox pages through older reports, and finds one by its number", async ({
  openAsStaff,
}) => {
  const reports = await seedReports(
    Array.from({ length: 45 }, (_, index) => ({
      createdAt: Date.now() - 45 + index,
    })),
  );
  const handler = await openAsStaff("handler", "/staff/reports", {
    viewport: { ...DESK_VIEWPORT, height: 7000 },
  });
  await expect(handler.findButton(REPORT_ROW)).toHaveCount(45);

  await handler.fillFields({ "Find a reference": "42" });
  await expect(handler.findButton(REPORT_ROW)).toHaveText([/00042/]);
  await handler.fillFields({
    "Find a reference": reports[6].reference.toLowerCase().replace("0000", ""),
  });
  await expect(handler.findButton(REPORT_ROW)).toHaveText([/00007/]);
});

test("the filters select the same reports in the inbox and in the export", async ({
  openAsStaff,
}) => {
  const match = { category: "lighting", serviceKey: "roads" };
  await seedReports([
    { ...match, createdAt: Date.now() - 3 * DAY_MS },
    { ...match, description: 'Éclairage; "cassé"' },
    { ...match, category: "litter" },
    { ...match, serviceKey: null },
    { ...match, changes: [{ toStatus: "in_progress", at: Date.now() }] },
  ]);
  const handler = await openAsStaff("handler", "/staff/reports");
  await expect(handler.findText("4 new reports to handle")).toBeVisible();
  await handler.choose("Received");
  await handler.press("Filters");
  await handler.choose("Lighting");
  await handler.choose("Roads");
  await handler.fillFields({ From: getTownDay(Date.now() - DAY_MS) });
  await handler.press("Apply");

  await expect(handler.findButton(REPORT_ROW)).toHaveText([/cassé/]);
  const [, ...rows] = (await handler.downloadText("Export"))
    .trim()
    .split("\r\n");
  expect(rows).toEqual([expect.stringContaining('"Éclairage; ""cassé"""')]);
});

test("the map shows the open reports, and a pin opens its report", async ({
  openAsStaff,
}) => {
  await seedReports([
    { description: "Signalement ouvert" },
    { changes: [{ toStatus: "rejected", at: Date.now() }] },
  ]);
  const handler = await openAsStaff("handler", "/staff/map");
  await handler.findButton(REPORT_ROW).click();
  await expect(handler.findText("Signalement ouvert")).toBeVisible();
});

test("the figures count by status, and a rejection is not a resolution", async ({
  openAsStaff,
}) => {
  const createdAt = Date.now() - 20 * DAY_MS;
  const buildClosed = (toStatus, dayCount) => ({
    createdAt,
    changes: [{ toStatus, at: createdAt + dayCount * DAY_MS }],
  });
  await seedReports([
    buildClosed("resolved", 2),
    buildClosed("resolved", 5),
    buildClosed("rejected", 19),
  ]);
  const handler = await openAsStaff("handler", "/staff/figures");

  await expect(handler.findText("3.5 days")).toBeVisible();
  await expect(handler.findRole("main")).toContainText(
    /2Resolved1Rejected.*Pothole3/,
  );
  await expect(handler.findRole("img", /\d{4}, 3/)).toBeVisible();
});

import { countDocuments, readCollection } from "../support/backend.js";
import { buildCalendar } from "../support/buildCalendar.js";
import { expect, test } from "./support/journey.js";

const TALL_PHONE = { viewport: { width: 390, height: 2000 } };

test("a calendar is previewed, imported and published together, and not imported twice", async ({
  openAsStaff,
}) => {
  const calendar = buildCalendar([
    [
      "UID:market",
      "SUMMARY:Marché",
      "DTSTART:20400317T080000",
      "DTEND:20400317T130000",
      "RRULE:FREQ=WEEKLY;COUNT=2",
    ],
    ["UID:past", "SUMMARY:Vœux", "DTSTART:20200110T180000"],
  ]);
  const editor = await openAsStaff(
    "editor",
    "/staff/content/events",
    TALL_PHONE,
  );
  async function previewCalendar() {
    await editor.press("Import");
    await editor.fillFields({ From: "2040-01-01", Until: "2040-12-31" });
    await editor.pickFiles("Choose a file", {
      "agenda.ics": Buffer.from(calendar),
    });
  }

  await previewCalendar();
  await expect(editor.findRole("radio", "Skipped (1)")).toBeVisible();
  expect(await countDocuments("events")).toBe(0);
  await editor.press("Import 2 items");
  await editor.press("Publish the 2 drafts");
  await editor.press("See the list");
  await expect(editor.findButton(/Marché.*Published/)).toHaveCount(2);

  await previewCalendar();
  await expect(editor.findButton("Nothing to import")).toBeDisabled();
});

test("the editor corrects the column match of an Excel CSV file", async ({
  openAsStaff,
}) => {
  const csv = Buffer.from(
    "Annuaire 2027;;\r\n\r\nNom;Adresse;Poste\r\nMédiathèque;Grand-rue;261910001\r\n",
    "latin1",
  );
  const editor = await openAsStaff("editor", "/staff/import/guide", TALL_PHONE);
  await editor.pickFiles("Choose a file", { "annuaire.csv": csv });
  await editor.press("All fields");
  await editor.press(/^Phone/);
  await editor.press(/^Poste/);
  await editor.findText("Column “Poste”").waitFor();
  await editor.press("Import 1 item");

  await editor.findText("Import complete").waitFor();
  expect(await readCollection("guide")).toMatchObject([
    { name: "Médiathèque", phone: "02 61 91 00 01", status: "draft" },
  ]);
});

test("a file over 5 MB is refused on the device", async ({ openAsStaff }) => {
  const editor = await openAsStaff("editor", "/staff/import/guide");
  await editor.goOffline();
  await editor.pickFiles("Choose a file", {
    "large.csv": Buffer.alloc(5_300_000, "a"),
  });
  await expect(editor.findRole("alert")).toContainText("over 5 MB");
});

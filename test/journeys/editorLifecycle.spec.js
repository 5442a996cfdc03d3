import { getTownDay, shiftDay } from "../../domain/townTime.js";
import { countDocuments, readCollection } from "../support/backend.js";
import { seedContent } from "../support/fixtures.js";
import { createJpeg } from "../support/photos.js";
import { expect, test } from "./support/journey.js";

const jpeg = await createJpeg();
const tomorrow = shiftDay(getTownDay(Date.now()), 1);

// What an editor enters for each type, and what must then be stored.
const ENTRIES = {
  news: {
    titleLabel: "Title",
    choice: "Works",
    hasPicture: true,
    typed: { Text: "Texte", "Alternative text": "Chantier" },
    stored: { imageAlt: "Chantier" },
  },
  events: {
    titleLabel: "Title",
    choice: "Sport",
    typed: {
      "Start date": tomorrow,
      "Start time": "14:00",
      "End time": "16:00",
      Place: " Stade ",
    },
    stored: { place: "Stade" },
  },
  guide: {
    titleLabel: "Name",
    choice: "Association",
    typed: {
      Phone: "02.61.91.00.00",
      Website: "www.example.org",
      "E-mail": " Club@Example.org ",
    },
    stored: {
      phone: "02 61 91 00 00",
      website: "https://www.example.org",
      email: "club@example.org",
    },
  },
  infoPages: {
    titleLabel: "Title",
    typed: { Text: "Texte" },
    stored: { body: "Texte" },
  },
  team: {
    titleLabel: "Full name",
    choice: "Mayor",
    hasPicture: true,
    typed: {},
    stored: { role: "mayor" },
  },
  magazine: {
    titleLabel: "Title",
    hasPicture: true,
    typed: {
      Number: "49",
      "Publication date": "2027-01-04",
      "Reading link": "example.org/49.pdf",
    },
    stored: { number: 49, viewerUrl: "https://example.org/49.pdf" },
  },
};

async function fillNewItem(editor, { titleLabel, choice, hasPicture, typed }) {
  await editor.press("Create");
  await editor.fillFields({ [titleLabel]: "Premier titre" });
  if (choice) await editor.choose(choice);
  if (hasPicture)
    await editor.pickFiles("Choose a picture", { "picture.jpg": jpeg });
  await editor.fillFields(typed);
}

for (const [contentType, entry] of Object.entries(ENTRIES)) {
  test(`${contentType}: create, edit, publish, unpublish and delete`, async ({
    openAsStaff,
  }) => {
    const editor = await openAsStaff("editor", `/staff/content/${contentType}`);
    const expectStored = (items) =>
      expect.poll(() => readCollection(contentType)).toMatchObject(items);

    await fillNewItem(editor, entry);
    await editor.press("Save");
    await expectStored([
      { ...entry.stored, status: "draft", ownerId: editor.staffId },
    ]);

    await editor.findButton("Duplicate").waitFor();
    await editor.fillFields({ [entry.titleLabel]: "Second titre" });
    await editor.press("Publish");
    await expectStored([
      { status: "published", searchTokens: expect.arrayContaining(["second"]) },
    ]);

    await editor.press("Unpublish");
    await expectStored([{ status: "draft" }]);

    await editor.press("Delete");
    await editor
      .findRole("dialog")
      .getByRole("button", { name: "Delete" })
      .click();
    await expect(editor.findText("Nothing here yet")).toBeVisible();
    await expect.poll(() => countDocuments("images")).toBe(0);
  });
}

test("a published news item tops the resident's Home after a refresh", async ({
  resident,
  openAsStaff,
}) => {
  await seedContent("news", [{ title: "Ancien titre" }]);
  await resident.launch("/");
  const editor = await openAsStaff("editor", "/staff/content/news");
  await fillNewItem(editor, ENTRIES.news);
  await editor.press("Publish");
  await editor.findButton("Unpublish").waitFor();

  await resident.press("Refresh");
  await expect(resident.findText(/titre$/)).toHaveText([
    "Premier titre",
    "Ancien titre",
  ]);
});

test("a cancelled event keeps its day, with a badge, until it is reinstated", async ({
  resident,
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff/content/events");
  await fillNewItem(editor, ENTRIES.events);
  await editor.press("Publish");
  await editor.press("Cancel the event");
  await editor.findButton("Reinstate the event").waitFor();

  await resident.launch("/events");
  await resident.press(/^Go to/);
  await expect(resident.findButton(/Premier titre/)).toContainText("Cancelled");

  await editor.press("Reinstate the event");
  await editor.findButton("Cancel the event").waitFor();
  await resident.press("Refresh");
  await expect(resident.findButton(/Premier titre/)).not.toContainText(
    "Cancelled",
  );
});

import { getTownClock } from "../../domain/townTime.js";
import {
  countDocuments,
  firestore,
  readCollection,
  readDocument,
} from "../support/backend.js";
import { DESK_VIEWPORT } from "../support/Device.js";
import { seedContent } from "../support/fixtures.js";
import { createJpeg } from "../support/photos.js";
import { expect, test } from "./support/journey.js";

async function openOwnNews(openAsStaff) {
  const editor = await openAsStaff("editor", "/staff/content/news");
  await editor.findText("Nothing here yet").waitFor();
  await seedContent("news", [
    { id: "item", title: "Travaux", ownerId: editor.staffId },
  ]);
  await editor.press(/Travaux/);
  await editor.fillFields({ Text: "Ma saisie" });
  return editor;
}

test("a weekly event keeps its hour across the clock change, and one date is cancelled alone", async ({
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff/content/events/new", {
    viewport: DESK_VIEWPORT,
  });
  await editor.fillFields({
    Title: "Marché",
    "Start date": "2040-03-17",
    "Start time": "08:00",
    "End time": "13:00",
  });
  await editor.choose("Markets");
  await editor.choose("Every Saturday");
  await editor.fillFields({ "Repeat until": "2040-03-31" });
  await editor.press("Save");
  await editor.press("Publish the whole series");
  await editor
    .findRole("dialog")
    .getByRole("button", { name: "Publish" })
    .click();
  await editor.press(/24 March 2040.*Published/);
  await editor.press("Cancel the event");
  await editor.findButton("Reinstate the event").waitFor();

  const events = (await readCollection("events")).sort(
    (a, b) => a.startAt - b.startAt,
  );
  expect(
    events.map(({ startAt, status }) => `${getTownClock(startAt)} ${status}`),
  ).toEqual(["08:00 published", "08:00 cancelled", "08:00 published"]);
});

test("the form refuses an end before the start", async ({ openAsStaff }) => {
  const editor = await openAsStaff("editor", "/staff/content/events/new");
  await editor.fillFields({
    Title: "Marché",
    "Start date": "2040-03-17",
    "Start time": "14:00",
    "End time": "09:00",
  });
  await editor.choose("Markets");
  await editor.press("Publish");
  await expect(editor.findRole("alert")).toHaveText(
    "The end cannot come before the start.",
  );
});

test("the formatting bar's result shows in the preview, which saves nothing", async ({
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff/content/infoPages/new");
  await editor.fillFields({ Title: "Déchets", Text: "Horaires" });
  await editor.findField("Text").press("End");
  await editor.press("Heading");
  await editor.pickFiles("Insert a picture", {
    "plan.jpg": await createJpeg(),
  });
  await editor.fillFields({ "Alternative text": "Plan de collecte" });
  await editor.press("Insert");
  await editor.press("Insert a link");
  await editor.fillFields({
    "Link text": "Calendrier",
    "Link address": "www.example.org",
  });
  await editor.press("Insert");
  await editor.press("Preview");

  await expect(editor.findRole("heading", "Horaires")).toBeVisible();
  await expect(editor.findRole("img", "Plan de collecte")).toBeVisible();
  await expect(editor.findRole("link", "Calendrier")).toBeVisible();
  expect(await countDocuments("infoPages")).toBe(0);
});

test("the list is searched by any words of the title, and filtered by status", async ({
  openAsStaff,
}) => {
  await seedContent("news", [
    { title: "Bibliothèque : fête d’été" },
    { title: "Bibliothèque : fête d’hiver", status: "draft" },
  ]);
  await seedContent(
    "news",
    Array(60).fill({ title: "Bibliothèque : horaires" }),
  );
  const editor = await openAsStaff("editor", "/staff/content/news");
  await editor.fillFields({ "Search by title": "FETE biblio" });
  await expect(editor.findButton(/Bibliothèque/)).toHaveCount(2);
  await editor.choose("Draft");
  await expect(editor.findButton(/Bibliothèque/)).toHaveText([/hiver/]);
});

test("a colleague's page is moved by keyboard, and residents see the new order", async ({
  resident,
  openAsStaff,
}) => {
  await seedContent("infoPages", [{ title: "Page A" }, { title: "Page B" }]);
  await resident.launch("/info");
  const editor = await openAsStaff("editor", "/staff/content/infoPages", {
    viewport: DESK_VIEWPORT,
  });
  await editor.findButton("Move “Page B” up").press("Enter");
  await expect(editor.findButton("Move “Page B” up")).toBeDisabled();
  await expect(editor.findText(/^Page /)).toHaveText(["Page B", "Page A"]);

  await resident.press("Refresh");
  await expect(resident.findText(/^Page /)).toHaveText(["Page B", "Page A"]);
});

test("duplicating a colleague's item gives the editor a draft", async ({
  openAsStaff,
}) => {
  await seedContent("guide", [{ id: "original", name: "Piscine" }]);
  const editor = await openAsStaff("editor", "/staff/content/guide/original");
  await editor.press("Duplicate");
  await editor.findButton("Publish").waitFor();
  expect(await readCollection("guide")).toMatchObject([
    { name: "Piscine", status: "draft", ownerId: editor.staffId },
    { id: "original" },
  ]);
});

test("saving again after a lost answer and a restart creates one item", async ({
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff/content/infoPages/new");
  await editor.context.route(/documents:commit/, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await editor.fillFields({ Title: "Déchets", Text: "Horaires" });
  await editor.press("Save");
  await editor.findText(/You are offline/).waitFor();

  await editor.context.unrouteAll({ behavior: "wait" });
  await editor.launch("/staff/content/infoPages/new");
  await editor.press("Save");
  await editor.findButton("Duplicate").waitFor();
  expect(await countDocuments("infoPages")).toBe(1);
});

test.describe("typed text survives", () => {
  test("going back and a restart", async ({ openAsStaff }) => {
    const editor = await openOwnNews(openAsStaff);
    await editor.press("Back");
    await expect(editor.findButton(/Travaux/)).toContainText("Unsaved");
    await editor.launch("/staff/content/news/item");
    await expect(editor.findField("Text")).toHaveValue("Ma saisie");
  });

  test("a change of status, which does not save it", async ({
    openAsStaff,
  }) => {
    const editor = await openOwnNews(openAsStaff);
    await editor.press("Unpublish");
    await editor.findButton("Publish").waitFor();

    await expect(editor.findField("Text")).toHaveValue("Ma saisie");
    expect((await readDocument("news/item")).body).not.toBe("Ma saisie");
  });

  test("a save that fails offline", async ({ openAsStaff }) => {
    const editor = await openOwnNews(openAsStaff);
    await editor.goOffline();
    await editor.press("Save");
    await expect(editor.findText(/You are offline/)).toBeVisible();

    await editor.goOnline();
    await editor.press("Save");
    await expect
      .poll(() => readDocument("news/item"))
      .toMatchObject({ body: "Ma saisie" });
  });

  test("a colleague's take-over, whose own change is kept too", async ({
    openAsStaff,
  }) => {
    const editor = await openOwnNews(openAsStaff);
    await firestore
      .doc("news/item")
      .update({ ownerId: "colleague", title: "Titre du collègue" });
    await editor.press("Take this item over");
    await editor.press("Save");
    await expect
      .poll(() => readDocument("news/item"))
      .toMatchObject({ title: "Titre du collègue", body: "Ma saisie" });
    await expect(editor.findText("Unsaved")).toHaveCount(0);
  });

  test("the deletion of its item", async ({ openAsStaff }) => {
    const editor = await openOwnNews(openAsStaff);
    await firestore.doc("news/item").delete();
    await editor.findText(/has just been deleted/).waitFor();
    await editor.press("Save");
    await expect
      .poll(() => readCollection("news"))
      .toMatchObject([{ body: "Ma saisie", status: "draft" }]);
  });
});

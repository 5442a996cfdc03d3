import { DAY_MS, HOUR_MS } from "../../domain/townTime.js";
import { firestore } from "../support/backend.js";
import { BACKEND_URL_PATTERN } from "../support/Device.js";
import { seedContent, seedImage } from "../support/fixtures.js";
import { expect, test } from "./support/journey.js";

function buildArticles(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    id: `n${index}`,
    title: `Article ${index}`,
    publishedAt: Date.now() - index * DAY_MS,
    ...overrides,
  }));
}

test("an empty town shows the empty states and the weather card, in French by default", async ({
  createDevice,
}) => {
  const resident = await createDevice({ language: null });
  await resident.launch("/");
  await expect(resident.findText("Pas encore d’actualité")).toBeVisible();
  await expect(resident.findText("Aucun événement à venir")).toBeVisible();
  await expect(resident.findButton(/Météo indisponible/)).toBeVisible();
});

test("Home shows the three newest items, and three events of which one is under way", async ({
  resident,
}) => {
  const buildEvent = (title, startHour, endHour) => ({
    title,
    startAt: Date.now() + startHour * HOUR_MS,
    endAt: Date.now() + endHour * HOUR_MS,
  });
  await seedContent("news", [
    ...buildArticles(4),
    { title: "Article brouillon", status: "draft", publishedAt: Date.now() },
  ]);
  await seedContent("events", [
    buildEvent("Sortie finie", -3, -1),
    buildEvent("Sortie en cours", -900, 900),
    buildEvent("Sortie 1", 1, 500),
    buildEvent("Sortie 2", 2, 3),
    buildEvent("Sortie 3", 3, 4),
  ]);
  await resident.launch("/");

  await expect(resident.findText(/^Article/)).toHaveText([
    "Article 0",
    "Article 1",
    "Article 2",
  ]);
  await expect(resident.findText(/^Sortie/)).toHaveText([
    "Sortie en cours",
    "Sortie 1",
    "Sortie 2",
  ]);
});

test("45 items with the same date are all listed once", async ({
  createDevice,
}) => {
  const articles = buildArticles(45, { publishedAt: Date.now() });
  await seedContent("news", articles);
  const resident = await createDevice({
    viewport: { width: 390, height: 6500 },
  });
  await resident.launch("/news");

  await expect(resident.findText(/^Article/)).toHaveCount(45);
  expect(
    (await resident.findText(/^Article/).allTextContents()).sort(),
  ).toEqual(articles.map(({ title }) => title).sort());
});

test("the category filter narrows the news", async ({ resident }) => {
  await seedContent("news", [
    { title: "Article conseil" },
    { title: "Article forum", category: "associations" },
  ]);
  await resident.launch("/");
  await resident.press("All news");
  await resident.choose("Associations");
  await expect(resident.findText(/^Article/)).toHaveText(["Article forum"]);
});

test("an article is formatted, and its markup, scripts and remote images stay text", async ({
  resident,
}) => {
  const body = `## Horaires\n\n[Le site](https://example.org) [piège](javascript:alert(1)) <b>gras</b> ![pixel](https://example.org/a.png)\n\n![La place](${await seedImage()})`;
  const [id] = await seedContent("news", [{ body }]);
  await resident.launch(`/news/${id}`);

  await expect(resident.findRole("heading", "Horaires")).toBeVisible();
  await expect(resident.findRole("link")).toHaveText(["Le site"]);
  await expect(resident.findText(/piège <b>gras<\/b> pixel/)).toBeVisible();
  await expect(resident.findRole("img")).toHaveAccessibleName("La place");
});

test("sharing gives the title and the first paragraph as plain text", async ({
  resident,
}) => {
  const [id] = await seedContent("news", [
    { title: "Travaux", body: "La rue est **fermée**.\n\nSuite." },
  ]);
  await resident.launch(`/news/${id}`);
  await resident.press("Share");
  await resident.findText(/Text copied/).waitFor();
  expect(
    await resident.page.evaluate(() => navigator.clipboard.readText()),
  ).toMatch(/^Travaux\n\nLa rue est fermée\.\n\n/);
});

test("what was read shows offline with its picture, under the banner", async ({
  resident,
}) => {
  await seedContent("news", [
    {
      title: "Travaux",
      body: "La rue est fermée.",
      imageUrl: await seedImage(),
      imageAlt: "Chantier",
    },
  ]);
  await resident.launch("/");
  await expect(resident.findButton(/Travaux/).locator("img")).toHaveJSProperty(
    "naturalWidth",
    640,
  );
  await resident.goOffline();
  await resident.launch("/");
  await resident.press(/Travaux/);

  await expect(resident.findText("La rue est fermée.")).toBeVisible();
  await expect(
    resident.findRole("img", "Chantier").locator("img"),
  ).toHaveJSProperty("naturalWidth", 640);
  await expect(resident.findRole("status")).toHaveText("Offline");
});

test("stored content is drawn while the server gives no answer", async ({
  resident,
}) => {
  await seedContent("news", buildArticles(1));
  await resident.launch("/");
  await resident.findText("Article 0").waitFor();
  await resident.context.route(BACKEND_URL_PATTERN, () => {});
  await resident.launch("/");
  await expect(resident.findText("Article 0")).toBeVisible();
  await expect(resident.findText("Offline")).toHaveCount(0);
});

test("an unreachable server shows the banner, and content loads by itself when it is back", async ({
  resident,
}) => {
  await seedContent("news", buildArticles(1));
  await resident.context.route(BACKEND_URL_PATTERN, (route) => route.abort());
  await resident.launch("/");
  await expect(resident.findText("Offline")).toBeVisible();

  await resident.context.unrouteAll();
  await expect(resident.findText("Article 0")).toBeVisible();
  await expect(resident.findText("Offline")).toHaveCount(0);
});

test("deleted and unpublished items leave the stored copy at the next sync", async ({
  resident,
}) => {
  await seedContent("news", buildArticles(6));
  await seedContent("guide", [
    { id: "pool", name: "Piscine" },
    { name: "Stade" },
  ]);
  await resident.launch("/guide");
  await resident.findText("Piscine").waitFor();
  await resident.launch("/news");
  await resident.findText("Article 5").waitFor();
  await firestore.doc("news/n0").delete();
  await firestore.doc("news/n5").update({ status: "draft" });
  await firestore.doc("guide/pool").update({ status: "draft" });

  await resident.press("Back");
  await resident.press("Refresh");

  await expect
    .poll(() => resident.dumpStorage())
    .not.toMatch(/Article [05]|Piscine/);
  await expect(resident.findText(/^Article/)).toHaveText([
    "Article 1",
    "Article 2",
    "Article 3",
  ]);
});

test("a link to a draft, a missing item or no screen gets the same kind page", async ({
  resident,
}) => {
  await seedContent("news", [{ id: "draft", status: "draft" }]);
  for (const path of [
    "/news/draft",
    "/events/missing",
    "/guide/a%2Fb",
    "/no/such/page",
  ]) {
    await resident.launch(path);
    await expect(
      resident.findText("This is no longer available"),
    ).toBeVisible();
  }
  await resident.press("Back to Home");
  await expect(resident.findButton("All news")).toBeVisible();
});

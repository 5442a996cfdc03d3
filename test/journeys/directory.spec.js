import { town } from "../../domain/town.js";
import { seedContent } from "../support/fixtures.js";
import { expect, test } from "./support/journey.js";

test("the guide is searched offline, blind to accents, ligatures and apostrophes", async ({
  resident,
}) => {
  const namesBySearch = {
    ecole: "École",
    coeur: "Cœur",
    "l'eglise": "L’Église",
  };
  await seedContent(
    "guide",
    Object.values(namesBySearch).map((name) => ({
      name,
      address: "Grand-rue",
    })),
  );
  await resident.launch("/guide");
  await resident.findText("École").waitFor();
  await resident.goOffline();
  await resident.launch("/guide");

  for (const [searchText, name] of Object.entries(namesBySearch)) {
    await resident.fillFields({ "Search the guide": searchText });
    await expect(resident.findButton(/Grand-rue/)).toHaveText([
      `${name}Grand-rue`,
    ]);
  }
});

test("a guide entry has a button only where there is something to open", async ({
  resident,
}) => {
  const [id] = await seedContent("guide", [
    { phone: "02 61 91 00 01", website: "https://example.org/" },
  ]);
  await resident.launch(`/guide/${id}`);
  await expect(
    resident.findButton(/Call|E-mail|Website|Directions/),
  ).toHaveText(["Call", "Website"]);
  expect(await resident.captureOpenedUrl("Call")).toBe("tel:0261910001");
});

test("the team is grouped by role, and its contact button writes to the town hall", async ({
  resident,
}) => {
  await seedContent("team", [
    { displayName: "Paul Adjoint" },
    { displayName: "Anne Maire", role: "mayor" },
  ]);
  await resident.launch("/team");
  await expect(resident.page.getByRole("heading", { level: 2 })).toHaveText([
    "Mayor",
    "Deputy mayors",
  ]);
  expect(await resident.captureOpenedUrl("Write to Anne Maire")).toBe(
    `mailto:${town.townHall.email}?subject=Message%20pour%20Anne%20Maire`,
  );
});

test("magazine issues are listed newest first, and open in the embedded viewer", async ({
  resident,
}) => {
  await resident.context.route("https://example.org/**", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Sommaire</h1>" }),
  );
  await seedContent("magazine", [
    { title: "Numéro ancien" },
    { title: "Numéro récent", publishedAt: Date.now() },
  ]);
  await resident.launch("/magazine");
  await expect(resident.findText(/^Numéro/)).toHaveText([
    "Numéro récent",
    "Numéro ancien",
  ]);

  await resident.press(/Numéro récent/);
  await expect(
    resident.page.frameLocator("iframe").getByText("Sommaire"),
  ).toBeVisible();
});

test("the chosen language applies at once and after a restart", async ({
  createDevice,
}) => {
  const resident = await createDevice({ language: null });
  await resident.launch("/more");
  await resident.press(/^Langue/);
  await resident.choose("English");
  await expect(resident.findRole("heading", "Language")).toBeVisible();

  await resident.launch("/");
  await expect(resident.findRole("tab")).toHaveText([
    "Home",
    "Events",
    "Report",
    "Guide",
    "More",
  ]);
  await expect(resident.page.locator("html")).toHaveAttribute("lang", "en");
});

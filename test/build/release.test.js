// Every test here reads one production build, made after replacing town/ with the second town.
import { chromium } from "@playwright/test";
import { expect } from "expect";
import { readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { after, before, test } from "node:test";
import sharp from "sharp";
import { TOWN_DIRECTORY } from "../../config/paths.js";
import { readTown } from "../../config/readTown.js";
import { STAFF_LOGINS } from "../../dev/logins.js";
import frenchAlerts from "../../src/i18n/fr/alerts.json" with { type: "json" };
import { RELEASE_SETTINGS } from "../config/releaseSettings.js";
import { SECOND_TOWN, writeSecondTown } from "../config/secondTown.js";
import { getChromiumOptions } from "../support/chromiumOptions.js";
import { serveWebExport } from "../support/devBuild.js";
import { findCopies, findOccurrences, readFiles } from "./files.js";
import { discoverDeployedFunctions } from "./functionsDeploy.js";
import { readAndroidApplication, resolveIosPath } from "./nativeProjects.js";
import { createScratchProject } from "./scratchProject.js";

const GOOGLE_MAPS_ANDROID_API_KEY = "filaos-google-maps-key";
const MAX_ANDROID_ASSET_BYTES = 500_000;
const BUNDLE_DIRECTORIES = ["dist/android", "dist/ios", "dist/web"];
const CODE_DIRECTORIES = [...BUNDLE_DIRECTORIES, "functions/lib"];
const OUTPUT_DIRECTORIES = [...CODE_DIRECTORIES, "android", "ios"];

const project = await createScratchProject();

function readOutput(...directories) {
  return directories.flatMap((directory) =>
    readFiles(project.resolvePath(directory)),
  );
}

before(async () => {
  const settings = { ...RELEASE_SETTINGS, GOOGLE_MAPS_ANDROID_API_KEY };
  const lines = Object.entries(settings).map((entry) => entry.join("="));
  await writeFile(project.resolvePath(".env"), lines.join("\n"));
  await writeSecondTown(project.resolvePath("town"));
  // Tree shaking only removes code, and doubles the build's time. The journeys run a build that has it.
  await project.runCommand("npm", ["run", "build"], {
    env: {
      EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "0",
      EXPO_UNSTABLE_TREE_SHAKING: "0",
    },
  });
  await project.runExpo(["prebuild", "--no-install"]);
});
after(() => project.removeFiles());

for (const directory of BUNDLE_DIRECTORIES)
  test(`${directory} holds the settings of .env`, () => {
    const files = readOutput(directory);
    for (const value of Object.values(RELEASE_SETTINGS))
      expect(findOccurrences(files, [value])).not.toEqual([]);
  });

for (const directory of CODE_DIRECTORIES)
  test(`${directory} holds the second town's time zone`, () => {
    const files = readOutput(directory);
    expect(findOccurrences(files, [SECOND_TOWN.timeZone])).not.toEqual([]);
  });

test("the build holds no test login", () => {
  const credentials = Object.values(STAFF_LOGINS).flatMap(
    ({ email, password }) => [email, password],
  );
  expect(
    findOccurrences(readOutput(...OUTPUT_DIRECTORIES), credentials),
  ).toEqual([]);
});

test("the build holds no emulator address or demo project", () => {
  const addresses = ["127.0.0.1", "localhost", "10.0.2.2"].flatMap((host) =>
    [8080, 9099, 5001].map((port) => `${host}:${port}`),
  );
  expect(
    findOccurrences(readOutput(...OUTPUT_DIRECTORIES), [
      ...addresses,
      "demo-beffroi",
    ]),
  ).toEqual([]);
});

test("the Google Maps key is in the Android manifest and in no bundle", async () => {
  const application = await readAndroidApplication(project);
  expect(application["meta-data"].map((element) => element.$)).toContainEqual({
    "android:name": "com.google.android.geo.API_KEY",
    "android:value": GOOGLE_MAPS_ANDROID_API_KEY,
  });
  expect(
    findOccurrences(readOutput(...CODE_DIRECTORIES), [
      GOOGLE_MAPS_ANDROID_API_KEY,
    ]),
  ).toEqual([]);
});

test("the fonts and icons of the Android export weigh at most 0.5 MB", (context) => {
  const byteCount = readOutput("dist/android/assets").reduce(
    (sum, { content }) => sum + content.length,
    0,
  );
  context.diagnostic(`Android assets: ${byteCount} bytes`);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_ANDROID_ASSET_BYTES);
});

test("the build holds no text of the first town", () => {
  const { app, townHall, legal } = readTown(TOWN_DIRECTORY);
  const texts = [
    "Clairvallon",
    "clairvallon",
    "CLAIRVALLON",
    app.androidPackage,
    app.iosBundleId,
    townHall.address,
    townHall.email,
    townHall.phone,
    legal.siret,
    legal.publicationDirector,
  ];
  expect(findOccurrences(readOutput(...OUTPUT_DIRECTORIES), texts)).toEqual([]);
});

test("the build holds neither the crest nor a tile of the first town", () => {
  expect(
    findCopies(readOutput(...OUTPUT_DIRECTORIES), readFiles(TOWN_DIRECTORY)),
  ).toEqual([]);
});

test("the web build holds the second town's crest and tiles", () => {
  const images = readOutput("town").filter(({ name }) => name.endsWith(".png"));
  expect(findCopies(images, readOutput("dist/web"))).toEqual(
    images.map(({ name }) => name),
  );
});

test("the web page is in French and names the second town", () => {
  const html = readFileSync(project.resolvePath("dist/web/index.html"), "utf8");
  expect(html).toContain('<html lang="fr">');
  expect(html).toContain(`${SECOND_TOWN.name}</title>`);
});

test("the web build starts without a push service", async (context) => {
  const server = await serveWebExport(project.resolvePath("dist/web"));
  const browser = await chromium.launch(getChromiumOptions());
  context.after(() => Promise.all([server.close(), browser.close()]));
  const page = await browser.newPage();

  await page.goto(`${server.url}/alerts/settings`);
  await page
    .getByText(frenchAlerts.alerts.settings.withoutPush)
    .waitFor({ timeout: 90_000 });
  expect(await page.title()).toContain(SECOND_TOWN.name);
});

test("the iOS icon has the second town's colour", async () => {
  const iconPath = resolveIosPath(
    project,
    "Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png",
  );
  const pixels = await sharp(iconPath).raw().toBuffer();
  expect(`#${pixels.toString("hex", 0, 3)}`).toBe(SECOND_TOWN.color);
});

test("a copy of functions/ alone installs and loads", async () => {
  const { endpoints } = await discoverDeployedFunctions(project);
  expect(Object.keys(endpoints)).toEqual(
    expect.arrayContaining([
      "changeReportStatus",
      "createReport",
      "getWeather",
      "image",
      "sendAlert",
      "staffToken",
    ]),
  );
});

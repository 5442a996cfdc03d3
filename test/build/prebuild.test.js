// Generates the native projects of the repository's town with no setting, as for a dev client.
import { expect } from "expect";
import { readFileSync } from "node:fs";
import { after, before, test } from "node:test";
import { PERMISSION_TEXTS } from "../../config/permissions.js";
import { hashFiles } from "./files.js";
import {
  listIosResources,
  listMergedAndroidPermissions,
  readAndroidApplication,
  readDefaultPermissionTexts,
  readLocalizedPermissionTexts,
  resolveIosPath,
} from "./nativeProjects.js";
import { createScratchProject } from "./scratchProject.js";

const IOS_PERMISSION_KEYS = [
  "NSCalendarsUsageDescription",
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const project = await createScratchProject();
const expectedTiles = hashFiles(project.resolvePath("town/tiles"));

before(() => project.runExpo(["prebuild", "--no-install"]));
after(() => project.removeFiles());

test("Android's assets hold every tile", () => {
  const directory = project.resolvePath("android/app/src/main/assets/tiles");
  expect(hashFiles(directory)).toEqual(expectedTiles);
});

test("iOS bundles every tile in a folder reference named tiles", () => {
  expect(hashFiles(resolveIosPath(project, "tiles"))).toEqual(expectedTiles);
  expect(listIosResources(project)).toContainEqual(
    expect.objectContaining({
      path: expect.stringMatching(/^"\w+\/tiles"$/),
      lastKnownFileType: "folder",
    }),
  );
});

test("Android declares only the permissions that the app uses", async () => {
  expect(await listMergedAndroidPermissions(project)).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.VIBRATE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android's storage permission ends at Android 9", () => {
  expect(
    readFileSync(
      project.resolvePath("android/app/src/main/AndroidManifest.xml"),
      "utf8",
    ),
  ).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
});

test("Android neither backs up nor transfers the app's data", async () => {
  const application = await readAndroidApplication(project);
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
  const rulesPath = project.resolvePath(
    "android/app/src/main/res/xml/data_extraction_rules.xml",
  );
  expect(readFileSync(rulesPath, "utf8")).toContain("<device-transfer>");
});

test("Info.plist has the French permission texts and no others", () => {
  // A build phase of expo-dev-launcher removes its local network key from release builds.
  const { NSLocalNetworkUsageDescription, ...releaseTexts } =
    readDefaultPermissionTexts(project);
  expect(releaseTexts).toEqual(PERMISSION_TEXTS.fr);
});

for (const language of ["fr", "en"])
  test(`${language}.lproj translates every permission text`, () => {
    const texts = readLocalizedPermissionTexts(project, language);
    expect(Object.keys(texts)).toEqual(IOS_PERMISSION_KEYS);
    expect(texts).toEqual(PERMISSION_TEXTS[language]);
  });

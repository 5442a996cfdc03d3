import { expect } from "expect";
import { writeFile } from "node:fs/promises";
import { test } from "node:test";
import { RELEASE_SETTINGS } from "../config/releaseSettings.js";
import { SECOND_TOWN } from "../config/secondTown.js";
import { createScratchProject } from "./scratchProject.js";

async function createProject(testContext) {
  const project = await createScratchProject();
  testContext.after(() => project.removeFiles());
  return project;
}

test("`npm run build` stops on a mistake in town.json and names the field", async (context) => {
  const project = await createProject(context);
  await writeFile(
    project.resolvePath("town/town.json"),
    JSON.stringify({ ...SECOND_TOWN, timeZone: "Indian/Filaos" }),
  );
  await expect(
    project.runCommand("npm", ["run", "build"], { env: RELEASE_SETTINGS }),
  ).rejects.toThrow("timeZone must be an IANA time zone");
});

test("`npm run build` stops on a missing setting and names it", async (context) => {
  const project = await createProject(context);
  const { EXPO_PUBLIC_FUNCTIONS_URL, ...env } = RELEASE_SETTINGS;
  await expect(
    project.runCommand("npm", ["run", "build"], { env }),
  ).rejects.toThrow("EXPO_PUBLIC_FUNCTIONS_URL is a required field");
});

test("the release bundling step of Gradle and Xcode stops without the settings", async (context) => {
  const project = await createProject(context);
  await expect(
    project.runExpo([
      "export:embed",
      "--platform=android",
      "--dev=false",
      "--bundle-output=index.bundle",
    ]),
  ).rejects.toThrow("EXPO_PUBLIC_FIREBASE_API_KEY is a required field");
});

// `npm run build`: validates town/ and the settings, then writes functions/lib/ and dist/<platform>/.
import { loadProjectEnv } from "@expo/env";
import { rm } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY, TOWN_DIRECTORY } from "../config/paths.js";
import { readTown } from "../config/readTown.js";
import { assertReleaseSettings } from "../config/releaseSettings.js";
import { exportBundle } from "./build/exportBundle.js";
import { buildFunctions } from "./buildFunctions.js";

const PLATFORMS = ["android", "ios", "web"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const WORKERS_PER_PLATFORM = Math.max(
  1,
  Math.floor(availableParallelism() / PLATFORMS.length),
);

async function buildRelease() {
  loadProjectEnv(ROOT_DIRECTORY, { mode: "production" });
  const town = readTown(TOWN_DIRECTORY);
  assertReleaseSettings(process.env);

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await buildFunctions();
  console.log(`Bundling ${PLATFORMS.join(", ")}. This takes a few minutes.`);
  await Promise.all(
    PLATFORMS.map((platform) =>
      exportBundle(platform, {
        outputDirectory: path.join(OUTPUT_DIRECTORY, platform),
        workerCount: WORKERS_PER_PLATFORM,
      }),
    ),
  );
  console.log(
    `Built ${town.name} for the Firebase project ${process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID}: see dist/ and functions/lib/.`,
  );
}

try {
  await buildRelease();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

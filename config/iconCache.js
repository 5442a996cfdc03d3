import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ConfigurationError } from "./configurationError.js";

const RENDERER_PATH = path.join(import.meta.dirname, "renderIcons.js");
const WRITER_PATH = path.join(import.meta.dirname, "writeIcons.js");

// Expo evaluates its config synchronously and sharp is asynchronous, hence the child process.
function writeIconsSync(crestPath, color, outputDirectory) {
  const { status, stderr } = spawnSync(
    process.execPath,
    [WRITER_PATH, crestPath, color, outputDirectory],
    { encoding: "utf8" },
  );
  if (status !== 0)
    throw new ConfigurationError("town/crest.png", [
      `icon rendering failed: ${stderr.trim()}`,
    ]);
}

/**
 * Returns the absolute path of each icon, by name. The icons are cached in
 * .cache/ next to `townDirectory`, keyed by the crest, `color` and the renderer.
 */
export function ensureIcons(townDirectory, color) {
  const crestPath = path.join(townDirectory, "crest.png");
  const inputDigest = createHash("sha256")
    .update(readFileSync(crestPath))
    .update(color)
    .update(readFileSync(RENDERER_PATH))
    .digest("hex")
    .slice(0, 16);
  const iconDirectory = path.join(
    townDirectory,
    "../.cache/icons",
    inputDigest,
  );
  if (!existsSync(iconDirectory))
    writeIconsSync(crestPath, color, iconDirectory);
  return Object.fromEntries(
    readdirSync(iconDirectory).map((fileName) => [
      path.parse(fileName).name,
      path.join(iconDirectory, fileName),
    ]),
  );
}

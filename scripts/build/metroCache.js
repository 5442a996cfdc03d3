import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../config/paths.js";

/**
 * Returns the directory of Metro's cache for a build with `environment`. Metro's own cache
 * key ignores the EXPO_PUBLIC_ values that Babel inlines and the versions of Babel's plugins.
 */
export function getMetroCacheDirectory(environment) {
  const inlinedEntries = Object.entries(environment)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort();
  const inputDigest = createHash("sha256")
    .update(JSON.stringify(inlinedEntries))
    .update(readFileSync(path.join(ROOT_DIRECTORY, "babel.config.cjs")))
    .update(readFileSync(path.join(ROOT_DIRECTORY, "package-lock.json")))
    .digest("hex")
    .slice(0, 16);
  return path.join(tmpdir(), `beffroi-metro-${inputDigest}`);
}

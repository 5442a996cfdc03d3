import { readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./paths.js";

export function readAppVersion() {
  const packagePath = path.join(ROOT_DIRECTORY, "package.json");
  return JSON.parse(readFileSync(packagePath, "utf8")).version;
}

/** Maps the `version` "1.2.3" to 1002003: the stores require a number that grows with each upload. */
export function computeBuildNumber(version) {
  const [major, minor, patch] = version.match(/\d+/g).map(Number);
  return major * 1_000_000 + minor * 1_000 + patch;
}

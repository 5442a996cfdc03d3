import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT_DIRECTORY = join(import.meta.dirname, "../..");

function readSources(directory) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .map((path) => readFileSync(join(ROOT_DIRECTORY, directory, path), "utf8"));
}

/** Returns the distinct first groups of `pattern` in the JavaScript files under `directories`. */
export function findLiterals(directories, pattern) {
  const source = directories.flatMap(readSources).join("\n");
  const literals = Array.from(source.matchAll(pattern), (match) => match[1]);
  if (literals.length === 0)
    throw new Error(`${pattern} matches nothing in ${directories}`);
  return [...new Set(literals)];
}

import { existsSync, renameSync } from "node:fs";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { format } from "prettier";
import { InputError } from "./input.js";

const STOP_SIGNALS = ["SIGINT", "SIGTERM"];

/** Formats with Prettier, because `npm run lint` checks the town's files. */
export async function writeJsonFile(filePath, value) {
  await writeFile(
    filePath,
    await format(JSON.stringify(value), { parser: "json" }),
  );
}

export async function writeTile(tilesDirectory, { zoom, x, y }, png) {
  const columnDirectory = path.join(tilesDirectory, String(zoom), String(x));
  await mkdir(columnDirectory, { recursive: true });
  await writeFile(path.join(columnDirectory, `${y}.png`), png);
}

/** Applies each [from, to] rename, and reverts the completed ones if one fails. */
function renameAll([[from, to], ...remaining]) {
  renameSync(from, to);
  try {
    if (remaining.length > 0) renameAll(remaining);
  } catch (error) {
    renameSync(to, from);
    throw error;
  }
}

/**
 * Calls `writeFiles(stagingDirectory, signal)`, then moves its tiles/ and boundary.json
 * into `outputDirectory`. After an error or an interrupt, the previous ones remain.
 */
export async function replaceMapFiles(outputDirectory, writeFiles) {
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(outputDirectory, ".tiles-"));
  const getStagedPath = (name) => path.join(stagingDirectory, name);
  const getOutputPath = (name) => path.join(outputDirectory, name);
  const controller = new AbortController();
  const abortRun = () =>
    controller.abort(new InputError("Interrupted: the map is unchanged."));
  for (const name of STOP_SIGNALS) process.on(name, abortRun);

  try {
    await writeFiles(stagingDirectory, controller.signal);
    controller.signal.throwIfAborted();
    const renames = ["tiles", "boundary.json"].map((name) => [
      getStagedPath(name),
      getOutputPath(name),
    ]);
    if (existsSync(getOutputPath("tiles"))) {
      renames.unshift([getOutputPath("tiles"), getStagedPath("previous")]);
    }
    renameAll(renames);
  } finally {
    await rm(stagingDirectory, { recursive: true, maxRetries: 3 });
    for (const name of STOP_SIGNALS) process.off(name, abortRun);
  }
}

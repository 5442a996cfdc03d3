import { readFile, stat } from "node:fs/promises";

/** An error that the operator can fix. Its message is one sentence. */
export class InputError extends Error {}

export async function assertNonEmptyFile(filePath) {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile())
    throw new InputError(`There is no file at ${filePath}.`);
  if (stats.size === 0) throw new InputError(`${filePath} is empty.`);
}

export async function readJsonFile(filePath) {
  await assertNonEmptyFile(filePath);
  try {
    // TextDecoder drops the byte order mark that some GIS exports write.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (cause) {
    if (cause.syscall) throw cause;
    throw new InputError(`${filePath} is truncated or is not GeoJSON.`, {
      cause,
    });
  }
}

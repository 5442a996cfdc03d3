import { hash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Returns `{name, content}` for each file under `directory`, sorted; `name` is the relative path. */
export function readFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort()
    .map((filePath) => ({
      name: path.relative(directory, filePath),
      content: readFileSync(filePath),
    }));
}

/** Maps the relative path of each file under `directory` to its SHA-256. */
export function hashFiles(directory) {
  return Object.fromEntries(
    readFiles(directory).map(({ name, content }) => [
      name,
      hash("sha256", content),
    ]),
  );
}

/** Tests whether `file` holds `text`. Hermes bytecode stores non-ASCII strings as UTF-16. */
function containsText({ name, content }, text) {
  return (
    name.includes(text) ||
    content.includes(Buffer.from(text, "utf8")) ||
    content.includes(Buffer.from(text, "utf16le"))
  );
}

/** Returns "<file name>: <text>" for each of `texts` that occurs in one of `files`. */
export function findOccurrences(files, texts) {
  return files.flatMap((file) =>
    texts
      .filter((text) => containsText(file, text))
      .map((text) => `${file.name}: ${text}`),
  );
}

/** Returns the names of the `files` whose content equals that of one of `originalFiles`. */
export function findCopies(files, originalFiles) {
  return files
    .filter((file) =>
      originalFiles.some(({ content }) => content.equals(file.content)),
    )
    .map((file) => file.name);
}

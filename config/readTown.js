import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { assertValid, ConfigurationError } from "./configurationError.js";
import { boundarySchema, tileManifestSchema } from "./mapSchemas.js";
import { townSchema } from "./townSchema.js";

const PNG_SIGNATURE = "89504e470d0a1a0a";

function readTownFile(townDirectory, fileName) {
  const filePath = path.join(townDirectory, fileName);
  if (!existsSync(filePath))
    throw new ConfigurationError(`town/${fileName}`, ["the file is missing"]);
  return readFileSync(filePath);
}

function readValidJson(townDirectory, fileName, schema) {
  // TextDecoder drops the byte order mark that some Windows editors write.
  const json = new TextDecoder().decode(readTownFile(townDirectory, fileName));
  let value;
  try {
    value = JSON.parse(json);
  } catch (error) {
    throw new ConfigurationError(`town/${fileName}`, [error.message]);
  }
  assertValid(schema, value, `town/${fileName}`);
  return value;
}

function assertCrestIsPng(townDirectory) {
  const crest = readTownFile(townDirectory, "crest.png");
  if (crest.toString("hex", 0, 8) !== PNG_SIGNATURE)
    throw new ConfigurationError("town/crest.png", ["the file is not a PNG"]);
}

function assertPointsInBounds(town, { south, west, north, east }) {
  const isInBounds = ({ lat, lon }) =>
    lat >= south && lat <= north && lon >= west && lon <= east;
  const problems = ["centre", "townHall"]
    .filter((field) => !isInBounds(town[field]))
    .map(
      (field) =>
        `${field} must be inside the bounds of town/tiles (lat ${south} to ${north}, lon ${west} to ${east}); correct it or run "npm run tiles"`,
    );
  if (problems.length > 0)
    throw new ConfigurationError("town/town.json", problems);
}

/**
 * Validates the files of `townDirectory` and returns the content of town.json.
 * Throws a ConfigurationError that names the file and each invalid field.
 */
export function readTown(townDirectory) {
  const town = readValidJson(townDirectory, "town.json", townSchema);
  assertCrestIsPng(townDirectory);
  readValidJson(townDirectory, "boundary.json", boundarySchema);
  const { bounds } = readValidJson(
    townDirectory,
    "tiles/manifest.json",
    tileManifestSchema,
  );
  assertPointsInBounds(town, bounds);
  return town;
}

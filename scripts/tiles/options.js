import { fileURLToPath } from "node:url";
import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { InputError } from "./input.js";

const TOWN_DIRECTORY = fileURLToPath(new URL("../../town", import.meta.url));

export const USAGE = `Usage: npm run tiles -- [source] [options]

  source                GeoJSON with OpenStreetMap tags, or an .osm.pbf extract
                        (default: town/plan.geojson)
  --boundary <file>     the commune, as a GeoJSON Polygon or MultiPolygon
                        (default: the current boundary.json)
  --bbox <w,s,e,n>      a rectangle in degrees, in place of --boundary
  --output <directory>  receives tiles/ and boundary.json (default: town/)`;

const OPTIONS = {
  boundary: { type: "string" },
  bbox: { type: "string" },
  output: { type: "string", default: TOWN_DIRECTORY },
  help: { type: "boolean", short: "h" },
};

/** Rewrites `--bbox -4.1,…` as `--bbox=-4.1,…`: parseArgs reads a leading dash as an option. */
function attachBboxValue(args) {
  const index = args.indexOf("--bbox");
  return index === -1
    ? args
    : args.toSpliced(index, 2, `--bbox=${args[index + 1] ?? ""}`);
}

function parseArguments(args) {
  try {
    return parseArgs({
      args: attachBboxValue(args),
      options: OPTIONS,
      allowPositionals: true,
    });
  } catch (cause) {
    const [reason] = cause.message.split(/\.\s/);
    throw new InputError(`${reason}: see npm run tiles -- --help.`, { cause });
  }
}

function findDefaultBoundary(outputDirectory) {
  const outputBoundary = path.join(outputDirectory, "boundary.json");
  return existsSync(outputBoundary)
    ? outputBoundary
    : path.join(TOWN_DIRECTORY, "boundary.json");
}

export function parseOptions(args) {
  const { values, positionals } = parseArguments(args);
  if (positionals.length > 1) {
    throw new InputError(
      `Expected one source file, received ${positionals.length}.`,
    );
  }
  if (values.boundary !== undefined && values.bbox !== undefined) {
    throw new InputError("Pass either --boundary or --bbox, not both.");
  }
  return {
    help: values.help,
    sourcePath: positionals[0] ?? path.join(TOWN_DIRECTORY, "plan.geojson"),
    boundaryPath: values.boundary ?? findDefaultBoundary(values.output),
    bbox: values.bbox,
    outputDirectory: values.output,
  };
}

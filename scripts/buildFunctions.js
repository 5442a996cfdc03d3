import { rm } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const FUNCTIONS_DIRECTORY = path.join(import.meta.dirname, "../functions");

/** Bundles functions/src with domain/ and town/, because a deploy uploads only functions/. */
export async function buildFunctions() {
  // Chunk names are hashed, so an earlier build's files would otherwise be deployed too.
  await rm(path.join(FUNCTIONS_DIRECTORY, "lib"), {
    recursive: true,
    force: true,
  });
  await build({
    absWorkingDir: FUNCTIONS_DIRECTORY,
    entryPoints: ["src/index.js"],
    outdir: "lib",
    bundle: true,
    // Splitting keeps a dynamically imported module out of other functions' cold starts.
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    packages: "external",
  });
}

if (process.argv[1] === import.meta.filename) await buildFunctions();

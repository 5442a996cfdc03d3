import path from "node:path";
import { build } from "esbuild";

/** Bundles functions/src with domain/ and town/, because a deploy uploads only functions/. */
export async function buildFunctions() {
  await build({
    absWorkingDir: path.join(import.meta.dirname, "../functions"),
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

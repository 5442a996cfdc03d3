import { execFile } from "node:child_process";
import { mkdir } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { ROOT_DIRECTORY } from "../../config/paths.js";
import { getMetroCacheDirectory } from "./metroCache.js";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
// hermes-compiler ships no binary for Linux on Arm.
const HAS_HERMES_COMPILER = !(
  process.platform === "linux" && process.arch.startsWith("arm")
);

/** Runs `expo export` for `platform` and prints its output when it ends. Rejects with Expo's stderr. */
export async function exportBundle(platform, { outputDirectory, workerCount }) {
  const cacheDirectory = path.join(
    getMetroCacheDirectory(process.env),
    platform,
  );
  await mkdir(cacheDirectory, { recursive: true });
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      "export",
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      `--max-workers=${workerCount}`,
      ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    ],
    {
      cwd: ROOT_DIRECTORY,
      // Metro caches in os.tmpdir(), which reads TEMP on Windows and TMPDIR elsewhere.
      env: { ...process.env, TMPDIR: cacheDirectory, TEMP: cacheDirectory },
      maxBuffer: Infinity,
    },
  );
  process.stdout.write(stdout);
  process.stderr.write(stderr);
}

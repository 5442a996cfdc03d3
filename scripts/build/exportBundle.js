import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { ROOT_DIRECTORY } from "../../config/paths.js";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
// hermes-compiler ships no binary for Linux on Arm.
const HAS_HERMES_COMPILER = !(
  process.platform === "linux" && process.arch.startsWith("arm")
);

/** Runs `expo export` for `platform`. Throws if it fails; Expo has then printed the reason. */
export function exportBundle(platform, outputDirectory) {
  const { status, signal } = spawnSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      "export",
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      // Metro's cache key ignores the EXPO_PUBLIC_ values that Babel inlines.
      "--clear",
      ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    ],
    { cwd: ROOT_DIRECTORY, stdio: "inherit" },
  );
  if (status !== 0)
    throw new Error(
      `expo export --platform=${platform} exited with ${signal ?? status}`,
    );
}

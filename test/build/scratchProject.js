import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, realpath, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { ROOT_DIRECTORY } from "../../config/paths.js";

// A release must build without dev/ and test/. The rest is generated or private.
const EXCLUDED_PATHS = [
  "dev",
  "test",
  "dist",
  "android",
  "ios",
  path.join("functions", "lib"),
];
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/expo/bin/cli");

function isSourcePath(sourcePath) {
  const relativePath = path.relative(ROOT_DIRECTORY, sourcePath);
  const name = path.basename(relativePath);
  return !(
    name.startsWith(".") ||
    name === "node_modules" ||
    EXCLUDED_PATHS.includes(relativePath)
  );
}

function buildEnvironment() {
  const inheritedEntries = Object.entries(process.env).filter(
    ([name]) =>
      !/^(EXPO_|GOOGLE_|FIRE|WEATHER_URL|NODE_ENV|NODE_TEST)/.test(name),
  );
  return {
    ...Object.fromEntries(inheritedEntries),
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    METADATA_SERVER_DETECTION: "none",
  };
}

/** Copies the release's sources to a temporary directory that shares the repository's node_modules. */
export async function createScratchProject() {
  const parentDirectory = await realpath(
    await mkdtemp(path.join(tmpdir(), "beffroi-build-")),
  );
  const directory = path.join(parentDirectory, "project");
  const temporaryDirectory = path.join(parentDirectory, "tmp");
  await mkdir(temporaryDirectory);
  await cp(ROOT_DIRECTORY, directory, {
    recursive: true,
    filter: isSourcePath,
  });
  await symlink(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );

  /** Resolves to `{stdout, stderr}`, and rejects if `command` exits with an error. */
  function runCommand(command, args, { cwd = directory, env } = {}) {
    return promisify(execFile)(command, args, {
      cwd,
      env: { ...buildEnvironment(), ...env },
      maxBuffer: Infinity,
    });
  }

  return {
    temporaryDirectory,
    runCommand,
    runExpo: (args, options) =>
      runCommand(process.execPath, [EXPO_CLI_PATH, ...args], options),
    resolvePath: (...segments) => path.join(directory, ...segments),
    removeFiles: () => rm(parentDirectory, { recursive: true, force: true }),
  };
}

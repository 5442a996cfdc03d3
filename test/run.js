// `npm test` runs every suite; `npm test -- rules journeys` runs only those named.
import "./emulator/environment.js";
import { readdirSync } from "node:fs";
import { BACKEND_INDEXES } from "./emulator/addresses.js";
import { findChromium } from "./emulator/prerequisites.js";
import { runProgram } from "./emulator/runProgram.js";
import { runWithCleanup } from "./emulator/runWithCleanup.js";
import { startEmulators } from "./emulator/startEmulators.js";
import { exportDevBuild } from "./support/devBuild.js";
import { readSelectedNames } from "./support/readSelectedNames.js";

// The Firestore emulator's tests are too short to repay Java's optimising compiler.
process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";
// Babel, under Metro and Jest, spends less time collecting garbage with a larger young generation.
process.env.NODE_OPTIONS ??= "--max-semi-space-size=64";

function buildNodeCommand(...directoryNames) {
  const files = directoryNames.flatMap((name) =>
    readdirSync(`test/${name}`)
      .filter((file) => file.endsWith(".test.js"))
      .map((file) => `test/${name}/${file}`),
  );
  return [
    process.execPath,
    "--test",
    "--test-concurrency=1",
    "--test-reporter=spec",
    ...files,
  ];
}

const SUITE_COMMANDS = {
  unit: buildNodeCommand(
    "domain",
    "app",
    "importing",
    "config",
    "scripts",
    "dev",
  ),
  rules: buildNodeCommand("rules"),
  functions: buildNodeCommand("functions", "faults"),
  phone: ["jest"],
  journeys: ["playwright", "test"],
  indexes: buildNodeCommand("indexes"),
  build: buildNodeCommand("build"),
};

// These share the emulators, so they run in this order, one at a time.
const EMULATOR_SUITE_NAMES = ["rules", "functions", "journeys", "indexes"];

await runWithCleanup(async (onCleanup) => {
  const selectedNames = readSelectedNames(Object.keys(SUITE_COMMANDS));
  const hasJourneys = selectedNames.includes("journeys");
  if (hasJourneys) findChromium();

  const emulatorStart =
    selectedNames.some((name) => EMULATOR_SUITE_NAMES.includes(name)) &&
    startEmulators({ backendIndexes: BACKEND_INDEXES, onCleanup });
  const devExport = hasJourneys && exportDevBuild({ onCleanup });
  const results = [];

  async function runSuites(names, programOptions) {
    for (const name of names) {
      if (!selectedNames.includes(name)) continue;
      if (EMULATOR_SUITE_NAMES.includes(name)) await emulatorStart;
      if (name === "journeys") await devExport;

      console.log(`Running the ${name} suite…`);
      const startedAt = Date.now();
      const [{ status }] = await Promise.allSettled([
        runProgram(SUITE_COMMANDS[name], {
          ...programOptions,
          onCleanup,
          output: "atExit",
        }),
      ]);
      results.push({
        suite: name,
        hasPassed: status === "fulfilled",
        seconds: Math.round((Date.now() - startedAt) / 1000),
      });
    }
  }

  await Promise.all([
    emulatorStart,
    devExport,
    runSuites(EMULATOR_SUITE_NAMES),
    ...["unit", "phone", "build"].map((name) =>
      runSuites([name], { isLowPriority: true }),
    ),
  ]);
  console.table(results);
  if (results.some(({ hasPassed }) => !hasPassed))
    throw new Error("Some suites failed.");
});

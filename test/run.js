// `npm test` runs every suite; `npm test -- rules journeys` runs only those named.
import "./emulator/environment.js";
import { readdirSync } from "node:fs";
import { findChromium } from "./emulator/prerequisites.js";
import { runProgram } from "./emulator/runProgram.js";
import { runWithCleanup } from "./emulator/runWithCleanup.js";
import { startEmulators } from "./emulator/startEmulators.js";
import { exportDevBuild } from "./support/devBuild.js";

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

// These reset the one emulated project, so they run in this order, one at a time.
const SERIAL_SUITES = {
  functions: buildNodeCommand("functions", "faults"),
  journeys: ["playwright", "test"],
  indexes: buildNodeCommand("indexes"),
};

// These run beside the serial suites, at a lower priority. The rules tests use projects of their own.
const BACKGROUND_SUITES = {
  unit: buildNodeCommand(
    "domain",
    "app",
    "importing",
    "config",
    "scripts",
    "dev",
  ),
  phone: ["jest"],
  rules: buildNodeCommand("rules"),
  build: buildNodeCommand("build"),
};

const SUITE_NAMES = Object.keys({ ...BACKGROUND_SUITES, ...SERIAL_SUITES });
const EMULATOR_SUITE_NAMES = [...Object.keys(SERIAL_SUITES), "rules"];

await runWithCleanup(async (onCleanup) => {
  const selectedNames =
    process.argv.length > 2 ? process.argv.slice(2) : SUITE_NAMES;
  const unknownName = selectedNames.find((name) => !SUITE_NAMES.includes(name));
  if (unknownName)
    throw new Error(
      `Unknown suite "${unknownName}": expected ${SUITE_NAMES.join(", ")}.`,
    );
  const hasJourneys = selectedNames.includes("journeys");
  if (hasJourneys) findChromium();

  const emulatorStart =
    selectedNames.some((name) => EMULATOR_SUITE_NAMES.includes(name)) &&
    startEmulators({ onCleanup });
  const devExport = hasJourneys && exportDevBuild({ onCleanup });
  const results = [];

  async function runSuites(suites, programOptions) {
    for (const [name, command] of Object.entries(suites)) {
      if (!selectedNames.includes(name)) continue;
      if (EMULATOR_SUITE_NAMES.includes(name)) await emulatorStart;
      if (name === "journeys") await devExport;

      console.log(`Running the ${name} suite…`);
      const startedAt = Date.now();
      const [{ status }] = await Promise.allSettled([
        runProgram(command, { ...programOptions, onCleanup, output: "atExit" }),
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
    runSuites(SERIAL_SUITES),
    runSuites(BACKGROUND_SUITES, { isLowPriority: true }),
  ]);
  console.table(results);
  if (results.some(({ hasPassed }) => !hasPassed))
    throw new Error("Some suites failed.");
});

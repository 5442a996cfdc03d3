import { buildMap } from "./tiles/buildMap.js";
import { InputError } from "./tiles/input.js";
import { parseOptions, USAGE } from "./tiles/options.js";

try {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) console.log(USAGE);
  else await buildMap(options, console.log);
} catch (error) {
  // Any other error is a bug, and keeps its stack trace.
  if (!(error instanceof InputError) && !error.syscall) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

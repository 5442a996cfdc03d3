import { spawn } from "node:child_process";
import { once } from "node:events";
import os from "node:os";

/**
 * Runs `commandLine` to completion and throws if it fails. `onCleanup` receives its termination.
 * `output` is "live", "atExit" (for programs that run side by side) or "onFailure".
 */
export async function runProgram(
  commandLine,
  { onCleanup, output = "live", isLowPriority, env, cwd },
) {
  const [command, ...commandArguments] = commandLine;
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: output === "live" ? "inherit" : ["ignore", "pipe", "pipe"],
  });
  if (isLowPriority && child.pid)
    os.setPriority(child.pid, os.constants.priority.PRIORITY_BELOW_NORMAL);
  const chunks = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on("data", (chunk) => chunks.push(chunk));

  const completion = once(child, "close");
  onCleanup(async () => {
    child.kill("SIGINT");
    await completion;
  });

  const [exitCode] = await completion;
  if (output === "atExit" || exitCode !== 0) {
    await new Promise((resolve) =>
      process.stdout.write(Buffer.concat(chunks), resolve),
    );
  }
  if (exitCode !== 0)
    throw new Error(`${command} exited with code ${exitCode}.`);
}

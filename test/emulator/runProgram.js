import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs `command` to completion and throws if it fails. `onCleanup` receives its termination. */
export async function runProgram(
  [command, ...commandArguments],
  { onCleanup, env, ...options },
) {
  const child = spawn(command, commandArguments, {
    stdio: "inherit",
    env: { ...process.env, ...env },
    ...options,
  });
  const exit = once(child, "exit");
  onCleanup(async () => {
    child.kill();
    await exit;
  });
  const [exitCode] = await exit;
  if (exitCode !== 0)
    throw new Error(`${command} exited with code ${exitCode}.`);
}

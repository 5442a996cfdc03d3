/**
 * Runs a command's `main(onCleanup)`, then its cleanup callbacks, then exits.
 * Cleanup also runs on Ctrl-C and on failure. An error prints only its message.
 */
export async function runWithCleanup(main) {
  const callbacks = [];
  let isExiting = false;

  async function cleanUpAndExit(exitCode) {
    if (isExiting) return;
    isExiting = true;
    await Promise.allSettled(callbacks.map((callback) => callback()));
    process.exit(exitCode);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => cleanUpAndExit(130));
  }
  process.on("uncaughtException", (error) => {
    console.error(error);
    cleanUpAndExit(1);
  });

  try {
    await main((callback) => callbacks.push(callback));
    await cleanUpAndExit(0);
  } catch (error) {
    if (!isExiting) console.error(error.message);
    await cleanUpAndExit(1);
  }
}

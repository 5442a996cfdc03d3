import { spawnSync } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import which from "which";
import { LOOPBACK_HOST } from "./addresses.js";

export function checkEmulatorPrograms() {
  // macOS has a `java` stub on PATH even without Java, so the program is run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error(
      "Java was not found: install a JDK (17 or later) and put `java` on your PATH.",
    );
  }
  if (!which.sync("firebase", { nothrow: true })) {
    throw new Error(
      "The Firebase CLI was not found: run `npm install --global firebase-tools@14`.",
    );
  }
}

export function findChromium() {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    "chromium",
    "chromium-browser",
    "google-chrome",
  ]
    .filter(Boolean)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      "Chromium was not found: install it, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}

export async function checkPortsAreFree(ports) {
  for (const port of ports) {
    const server = net.createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, "listening");
    } catch {
      throw new Error(
        `Port ${port} is in use: stop the program that holds it, then try again.`,
      );
    }
    await once(server.close(), "close");
  }
}

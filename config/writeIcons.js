// Child process of iconCache.js. Arguments: <crestPath> <color> <outputDirectory>
import { existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { renderIcons } from "./renderIcons.js";

async function writeIconsAtomically(icons, outputDirectory) {
  const temporaryDirectory = `${outputDirectory}.${process.pid}`;
  await mkdir(temporaryDirectory, { recursive: true });
  for (const [name, png] of Object.entries(icons))
    await writeFile(path.join(temporaryDirectory, `${name}.png`), png);
  try {
    await rename(temporaryDirectory, outputDirectory);
  } catch (error) {
    await rm(temporaryDirectory, { recursive: true });
    // A concurrent process may have written the same icons first.
    if (!existsSync(outputDirectory)) throw error;
  }
}

const [crestPath, color, outputDirectory] = process.argv.slice(2);
try {
  const icons = await renderIcons(crestPath, color);
  await writeIconsAtomically(icons, outputDirectory);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

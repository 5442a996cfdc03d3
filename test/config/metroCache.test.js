import { expect } from "expect";
import { test } from "node:test";
import { getMetroCacheDirectory } from "../../scripts/build/metroCache.js";
import { RELEASE_SETTINGS } from "./releaseSettings.js";

const initialDirectory = getMetroCacheDirectory(RELEASE_SETTINGS);

for (const name of Object.keys(RELEASE_SETTINGS))
  test(`a new ${name} selects a new Metro cache`, () => {
    const environment = { ...RELEASE_SETTINGS, [name]: "changed" };
    expect(getMetroCacheDirectory(environment)).not.toBe(initialDirectory);
  });

test("a variable that is not inlined keeps the Metro cache", () => {
  const environment = { ...RELEASE_SETTINGS, LANG: "fr_FR.UTF-8" };
  expect(getMetroCacheDirectory(environment)).toBe(initialDirectory);
});

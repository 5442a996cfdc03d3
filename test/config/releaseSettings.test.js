import { expect } from "expect";
import { test } from "node:test";
import { assertReleaseSettings } from "../../config/releaseSettings.js";
import { RELEASE_SETTINGS } from "./releaseSettings.js";

test("accepts complete settings", () => {
  expect(() => assertReleaseSettings(RELEASE_SETTINGS)).not.toThrow();
});

const INVALID_SETTINGS = [
  ...Object.keys(RELEASE_SETTINGS).map((name) => [name, undefined]),
  ["EXPO_PUBLIC_FIREBASE_API_KEY", ""],
  ["EXPO_PUBLIC_FIREBASE_PROJECT_ID", "Ma Ville"],
  ["EXPO_PUBLIC_FUNCTIONS_URL", "http://functions.example.org"],
  ["EXPO_PUBLIC_FUNCTIONS_URL", "https://functions.example.org/"],
];

for (const [name, value] of INVALID_SETTINGS)
  test(`rejects ${name} = ${JSON.stringify(value)} by name`, () => {
    const settings = { ...RELEASE_SETTINGS, [name]: value };
    expect(() => assertReleaseSettings(settings)).toThrow(name);
  });

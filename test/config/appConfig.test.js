import { expect } from "expect";
import { test } from "node:test";
import { buildAppConfig } from "../../config/appConfig.js";
import { computeBuildNumber } from "../../config/version.js";
import { SECOND_TOWN } from "./secondTown.js";

function buildConfig(townOverrides) {
  const town = { ...SECOND_TOWN, ...townOverrides };
  return buildAppConfig({
    town,
    version: "1.2.3",
    icons: { favicon: "favicon.png" },
  });
}

test("takes the name, scheme and identifiers from the town", () => {
  expect(buildConfig()).toMatchObject({
    name: "Filaos & vous",
    scheme: "filaos",
    ios: { bundleIdentifier: "org.example.etang-filaos.app" },
    android: { package: "org.example.etang_filaos.app" },
  });
});

test("declares universal links and app links for publicUrl", () => {
  const { ios, android } = buildConfig({
    publicUrl: "https://app.example.org",
  });
  expect(ios.associatedDomains).toEqual(["applinks:app.example.org"]);
  expect(android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: "https", host: "app.example.org" }] },
  ]);
});

test("declares no web link without publicUrl", () => {
  const { ios, android } = buildConfig({ publicUrl: null });
  expect(ios).not.toHaveProperty("associatedDomains");
  expect(android).not.toHaveProperty("intentFilters");
});

test("the build number grows with the version", () => {
  expect(["1.2.99", "1.10.0", "2.0.0"].map(computeBuildNumber)).toEqual([
    1_002_099, 1_010_000, 2_000_000,
  ]);
});

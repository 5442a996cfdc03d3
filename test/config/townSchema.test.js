import { expect } from "expect";
import { test } from "node:test";
import { assertValid } from "../../config/configurationError.js";
import { townSchema } from "../../config/townSchema.js";
import { SECOND_TOWN } from "./secondTown.js";

function validateTown(town) {
  assertValid(townSchema, JSON.parse(JSON.stringify(town)), "town.json");
}

/** Returns a copy of the second town with `value` at `fieldPath`, such as "services[0].key". */
function buildTownWith(fieldPath, value) {
  const town = structuredClone(SECOND_TOWN);
  const keys = fieldPath.match(/\w+/g);
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], town)[lastKey] = value;
  return town;
}

function listFieldPaths(value, parentPath = "") {
  if (typeof value !== "object") return [];
  if (Array.isArray(value)) return listFieldPaths(value[0], `${parentPath}[0]`);
  return Object.entries(value).flatMap(([key, child]) => {
    const fieldPath = parentPath ? `${parentPath}.${key}` : key;
    return [fieldPath, ...listFieldPaths(child, fieldPath)];
  });
}

function buildTopics(topicCount) {
  return Array.from({ length: topicCount }, (_, index) => ({
    key: index === 0 ? "emergency" : `topic${index}`,
    label: { fr: "Sujet", en: "Topic" },
  }));
}

function expectRejection(fieldPath, value, expectedText = `- ${fieldPath}`) {
  const town = buildTownWith(fieldPath, value);
  expect(() => validateTown(town)).toThrow(expectedText);
}

const VALID_VALUES = [
  ["timeZone", "America/Argentina/Buenos_Aires"],
  ["color", "#737373"],
  ["publicUrl", null],
  ["replyTemplates", []],
  ["legal.siret", "11111111111111"],
  ["legal.accessibilityAudit", null],
  ["retention", undefined],
  ["retention.closedReportMonths", undefined],
  ["retention.closedReportMonths", 1],
  ["retention.closedReportMonths", 120],
];

const INVALID_VALUES = [
  ["name", "  "],
  ["mapCredit", "Plan"],
  ["townHall.fax", "02 61 91 55 56"],
  ["services[0].label.de", "Küste"],
  ["app.scheme", "Ma Ville"],
  ["app.scheme", "https"],
  ["app.iosBundleId", "fr.ma_ville.app"],
  ["app.androidPackage", "fr.ma-ville.app"],
  ["app.androidPackage", "fr.974.app"],
  ["color", "red"],
  ["color", "#747474"],
  ["timeZone", "Europe/Lyon"],
  ["timeZone", "+01:00"],
  ["centre.lat", "-21.27"],
  ["centre.lon", 181],
  ["townHall.email", "accueil"],
  ["townHall.phone", "02 61"],
  ["publicUrl", "http://app.example.org"],
  ["publicUrl", "https://app.example.org/"],
  ["publicUrl", "https://example.org/app"],
  ["publicUrl", ""],
  ["weatherCredit.url", "meteo"],
  ["newsCategories", []],
  ["newsCategories[0]", null],
  ["newsCategories[0].key", "vie locale"],
  ["alertTopics[1].key", "emergency"],
  ["alertTopics[1].key", "report"],
  ["legal.siret", "123"],
  ["legal.accessibilityAudit.date", "2026-02-30"],
  ["legal.accessibilityAudit.date", "02/03/2026"],
  ["legal.accessibilityAudit.compliancePercent", 101],
  ["retention", null],
  ["retention.closedReportMonths", 0],
  ["retention.closedReportMonths", 1.5],
  ["retention.closedReportMonths", 121],
];

for (const [fieldPath, value] of VALID_VALUES)
  test(`accepts ${fieldPath} = ${JSON.stringify(value)}`, () => {
    expect(() => validateTown(buildTownWith(fieldPath, value))).not.toThrow();
  });

for (const [fieldPath, value] of INVALID_VALUES)
  test(`rejects ${fieldPath} = ${JSON.stringify(value)} by name`, () => {
    expectRejection(fieldPath, value);
  });

test("requires every field but retention", () => {
  const requiredPaths = listFieldPaths(SECOND_TOWN).filter(
    (fieldPath) => !fieldPath.startsWith("retention"),
  );
  for (const fieldPath of requiredPaths) expectRejection(fieldPath, undefined);
});

test("names any field that has the wrong type", () => {
  for (const fieldPath of listFieldPaths(SECOND_TOWN))
    expectRejection(fieldPath, true);
});

test("requires an emergency topic", () => {
  expectRejection("alertTopics[0].key", "storm", /alertTopics .*"emergency"/);
});

test("limits the topics to 20", () => {
  const town = buildTownWith("alertTopics", buildTopics(20));
  expect(() => validateTown(town)).not.toThrow();
  expectRejection("alertTopics", buildTopics(21));
});

test("reports all invalid fields at once", () => {
  const town = { ...SECOND_TOWN, color: "red", timeZone: "Paris" };
  expect(() => validateTown(town)).toThrow(/- color.*- timeZone/s);
});

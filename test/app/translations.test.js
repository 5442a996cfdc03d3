import { describe, test } from "node:test";
import { expect } from "expect";
import { REPEAT_FREQUENCIES } from "../../domain/content/events.js";
import { COLUMN_FIELDS } from "../../domain/content/imports.js";
import { GUIDE_CATEGORIES, TEAM_ROLES } from "../../domain/content/schemas.js";
import { CONTENT_TYPE_NAMES } from "../../domain/content/types.js";
import { REPORT_CATEGORIES } from "../../domain/reports/schemas.js";
import { REPORT_STATUSES } from "../../domain/reports/status.js";
import { STAFF_ROLES } from "../../domain/staff.js";
import frenchFiles from "../../src/i18n/fr/index.js";
import { i18n } from "../../src/i18n/i18n.js";
import { findLiterals } from "./sourceLiterals.js";

const APP_DIRECTORIES = ["src", "components"];

function flattenTexts(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

const frenchTexts = flattenTexts(i18n.getResourceBundle("fr", "translation"));
const englishTexts = flattenTexts(i18n.getResourceBundle("en", "translation"));
const knownKeys = frenchTexts.map(([key]) => key.replace(/_other$/, ""));

function listMissingKeys(keys) {
  return keys.filter((key) => !knownKeys.includes(key));
}

function mapPlaceholders(texts) {
  return Object.fromEntries(
    texts.map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

describe("the translation files", () => {
  test("have the same keys and placeholders in both languages", () => {
    expect(mapPlaceholders(englishTexts)).toEqual(mapPlaceholders(frenchTexts));
  });

  test("do not overwrite each other", () => {
    const mergedTexts = new Map(frenchTexts);
    expect(
      frenchFiles
        .flatMap((file) => flattenTexts(file))
        .filter(([key, text]) => mergedTexts.get(key) !== text),
    ).toEqual([]);
  });

  test("never let French punctuation wrap onto its own line", () => {
    expect(frenchTexts.filter(([, text]) => / [:;?!»%]|« /.test(text))).toEqual(
      [],
    );
  });
});

describe("keys used by the app", () => {
  test("every literal passed to t exists", () => {
    expect(
      listMissingKeys(findLiterals(APP_DIRECTORIES, /\bt\(\s*"([^"]+)"/g)),
    ).toEqual([]);
  });

  test("every other literal or template prefix names a key or a group", () => {
    const groups = Object.keys(
      i18n.getResourceBundle("fr", "translation"),
    ).join("|");
    const literals = findLiterals(
      APP_DIRECTORIES,
      new RegExp(`["\`]((?:${groups})(?:\\.\\w+)+)(?:"|\\.\\$)`, "g"),
    );
    expect(
      listMissingKeys(literals).filter(
        (literal) => !knownKeys.some((key) => key.startsWith(`${literal}.`)),
      ),
    ).toEqual([]);
  });

  for (const [template, values] of Object.entries({
    "*.title": CONTENT_TYPE_NAMES,
    "*.empty.message": CONTENT_TYPE_NAMES,
    "editor.newTitles.*": CONTENT_TYPE_NAMES,
    "editor.editTitles.*": CONTENT_TYPE_NAMES,
    "editor.repeat.*": REPEAT_FREQUENCIES,
    "fields.*": COLUMN_FIELDS,
    "guide.groups.*": GUIDE_CATEGORIES,
    "guide.categories.*": GUIDE_CATEGORIES,
    "reportLabels.categories.*": REPORT_CATEGORIES,
    "reportLabels.statuses.*": REPORT_STATUSES,
    "staff.groups.*": STAFF_ROLES,
    "team.groups.*": TEAM_ROLES,
    "team.roles.*": TEAM_ROLES,
  })) {
    test(`${template} exists for every value`, () => {
      expect(
        listMissingKeys(values.map((value) => template.replace("*", value))),
      ).toEqual([]);
    });
  }
});

describe("a sentence exists for every reason", () => {
  const schemaDirectories = ["domain", ...APP_DIRECTORIES];

  for (const [name, directories, pattern] of [
    [
      "a function's refusal",
      ["functions/src"],
      /Refusal\(\s*(?:"[\w-]+",\s*)?"(\w+)"/g,
    ],
    ["an error's details", APP_DIRECTORIES, /\breason: "(\w+)"/g],
    ["an error without details", APP_DIRECTORIES, /new AppError\("(\w+)"\)/g],
    [
      "an SDK error",
      ["src/firebase"],
      /^ +(?:"[\w/]+-[\w-]+"|"auth\/\w+"|unavailable|unauthenticated): "(\w+)"/gm,
    ],
    ["a schema's test", schemaDirectories, /\bmessage: "(\w+)"/g],
    [
      "a schema's constraint",
      schemaDirectories,
      /(?:\.required|\.typeError|\.matches|\.min|\.max|buildBase64Schema)\(\s*(?:\w+,\s*)?"(\w+)"/g,
    ],
    ["a conditional requirement", ["domain"], /"(\w+Required)"/g],
    [
      "yup's default messages",
      ["domain"],
      /\b(?:default|required|defined|notNull|notType|oneOf|matches|min|max|integer|noUnknown): "(\w+)"/g,
    ],
  ]) {
    test(`of ${name}`, () => {
      expect(
        listMissingKeys(
          findLiterals(directories, pattern).map(
            (reason) => `errors.${reason}`,
          ),
        ),
      ).toEqual([]);
    });
  }
});

import { describe, test } from "node:test";
import { expect } from "expect";
import { collection, doc, serverTimestamp, setDoc } from "firebase/firestore";
import { CONTENT_TYPES } from "../../domain/content/types.js";
import { validateInput } from "../../domain/validation.js";
import { CONTENT_FIELDS } from "../support/fixtures.js";
import { CONTENT_CASES } from "./contentCases.js";
import {
  buildItem,
  clients,
  isAllowed,
  putDocument,
} from "./rulesEnvironment.js";

describe("the schemas and the rules agree", () => {
  for (const [contentType, label, overrides, isValid] of CONTENT_CASES) {
    test(`${contentType} with ${label} is ${isValid ? "accepted" : "refused"}`, async () => {
      const { errors } = validateInput(CONTENT_TYPES[contentType].schema, {
        ...CONTENT_FIELDS[contentType],
        ...overrides,
      });
      const write = setDoc(
        doc(collection(clients.editor, contentType)),
        buildItem(contentType, overrides),
      );
      expect({ schema: !errors, rules: await isAllowed(write) }).toEqual({
        schema: isValid,
        rules: isValid,
      });
    });
  }
});

describe("an update", () => {
  const cases = [
    [
      "cancels a published event",
      "editor",
      "events",
      { status: "published" },
      { status: "cancelled" },
      true,
    ],
    [
      "reinstates a cancelled event",
      "editor",
      "events",
      { status: "cancelled" },
      { status: "published" },
      true,
    ],
    [
      "cancels a draft event",
      "editor",
      "events",
      {},
      { status: "cancelled" },
      false,
    ],
    [
      "cancels a news item",
      "editor",
      "news",
      { status: "published" },
      { status: "cancelled" },
      false,
    ],
    [
      "hands the item to a colleague",
      "editor",
      "news",
      {},
      { ownerId: "otherEditor" },
      false,
    ],
    [
      "claims a colleague's item",
      "otherEditor",
      "news",
      {},
      { ownerId: "otherEditor" },
      false,
    ],
    ["backdates updatedAt", "editor", "guide", {}, { updatedAt: 0 }, false],
  ];
  for (const [label, caller, contentType, before, after, isExpected] of cases) {
    test(`that ${label} is ${isExpected ? "accepted" : "refused"}`, async () => {
      await putDocument(`${contentType}/item`, buildItem(contentType, before));
      const write = setDoc(
        doc(clients[caller], contentType, "item"),
        buildItem(contentType, after),
      );
      expect(await isAllowed(write)).toBe(isExpected);
    });
  }
});

describe("a registration", () => {
  const invalidFields = {
    "an unknown field": { roles: ["editor"] },
    "topics that are not a list": { topics: "works" },
    "an oversized topic": { topics: ["a".repeat(2000)] },
    "a master switch that is not a boolean": { masterEnabled: "yes" },
    "a renewal date in the future": { updatedAt: new Date("2100-01-01") },
  };
  for (const [label, fields] of Object.entries(invalidFields)) {
    test(`with ${label} is refused`, async () => {
      const registration = {
        topics: [],
        masterEnabled: true,
        updatedAt: serverTimestamp(),
        ...fields,
      };
      expect(
        await isAllowed(
          setDoc(doc(clients.device, "devices/device"), registration),
        ),
      ).toBe(false);
    });
  }
});

// Separate from townSchema.test.js, because importing domain/ replaces yup's messages.
import { expect } from "expect";
import { test } from "node:test";
import { townSchema } from "../../config/townSchema.js";
import { REPLY_LENGTH } from "../../domain/reports/schemas.js";
import { SECOND_TOWN } from "./secondTown.js";

function isValidTemplateLength(length) {
  const replyTemplates = [{ title: "Réponse", text: "a".repeat(length) }];
  return townSchema.isValidSync({ ...SECOND_TOWN, replyTemplates });
}

test("a reply template has the length limit of a reply", () => {
  expect(isValidTemplateLength(REPLY_LENGTH.max)).toBe(true);
  expect(isValidTemplateLength(REPLY_LENGTH.max + 1)).toBe(false);
});

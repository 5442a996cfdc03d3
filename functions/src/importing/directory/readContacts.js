import {
  emailSchema,
  phoneSchema,
  webUrlSchema,
} from "../../../../domain/fieldSchemas.js";
import { validateInput } from "../../../../domain/validation.js";
import { buildNotice } from "../rows.js";

const MAX_CONTACT_LENGTH = 2000;

/** Reads a cell that holds one contact value, or a list of which only the first is kept. */
function readContact(
  cell,
  { field, schema, separator, reason, repair = (text) => text },
) {
  if (!cell) return {};
  if (cell.length > MAX_CONTACT_LENGTH)
    return { warning: buildNotice(reason, cell) };
  const [first = "", ...others] = cell
    .split(separator)
    .filter((part) => part.trim());
  const { value } = validateInput(schema, repair(first.trim()));
  if (!value) return { warning: buildNotice(reason, cell) };
  return {
    values: { [field]: value },
    warning: others.length > 0 && buildNotice("firstValueKept", cell),
  };
}

// A spreadsheet stores "0261910000" and "+33261910000" as numbers.
function restorePhonePrefix(text) {
  const digits = text.replace(/^(\d{9,})[.,]0+$/, "$1").replace(/[\s.,]/g, "");
  return /^(33)?[1-9]\d{8}$/.test(digits) ? `0${digits.slice(-9)}` : text;
}

export function readPhone({ phone }) {
  return readContact(phone, {
    field: "phone",
    schema: phoneSchema,
    separator: /[#;|\n]| ou | or |(?<=\d.{8,20})(?:[/,]| - )(?= ?[+0].{9})/,
    reason: "invalidPhone",
    repair: restorePhonePrefix,
  });
}

export function readEmail({ email }) {
  return readContact(email, {
    field: "email",
    schema: emailSchema,
    separator: /[#;,|/\n]| ou | or /,
    reason: "invalidEmail",
  });
}

export function readWebsite({ website }) {
  return readContact(website, {
    field: "website",
    schema: webUrlSchema,
    separator: /\n| [#;|] |(?: (?:[/-]|ou|or|et) |[;,] ?| )(?=https?:|www\.)/,
    reason: "invalidWebsite",
  });
}

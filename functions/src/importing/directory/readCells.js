// Each reader takes a record's cells keyed by field, and returns `{values?, warning?}`.
import { foldText } from "../../../../domain/search.js";
import { convertToMarkdown, joinAddressLines } from "../importedText.js";
import { parsePosition } from "../parsePosition.js";
import { buildNotice } from "../rows.js";
import { readEmail, readPhone, readWebsite } from "./readContacts.js";

const CATEGORY_PATTERNS = {
  service: /^(municipal |town |public )?services?\b/,
  association: /^(associations?|assos?|clubs?|vie associative)\b/,
  place: /^(lieux?|places?|equipements?)\b/,
};

function readAddress({ address, postcode, city }) {
  const street = joinAddressLines(address);
  const digits = postcode.replace(/[.,]0{1,2}$/, "").replace(/[\s.,]/g, "");
  const fullPostcode = /^\d{4,5}$/.test(digits)
    ? digits.padStart(5, "0")
    : postcode;
  const locality = `${fullPostcode} ${city}`;
  const hasLocality =
    fullPostcode && foldText(street).includes(foldText(locality));
  return {
    values: {
      address: hasLocality
        ? street
        : joinAddressLines(`${street}\n${locality}`),
    },
  };
}

function splitCoordinates(text) {
  const point = /^POINT ?\((\S+) (\S+)\)$/i.exec(text);
  if (point) return [point[2], point[1]];
  // With decimal commas, the two numbers are separated by ";" or by white space.
  const parts = text
    .split(/;|,?\s(?=[+\u2212-]?\d)/)
    .filter((part) => part.trim());
  return parts.length === 1 && text.includes(".") ? text.split(",") : parts;
}

function readPosition({ lat, lon, coordinates }) {
  if (!lat && !lon && !coordinates) return {};
  const parts = splitCoordinates(coordinates);
  const position =
    parsePosition(lat, lon) ??
    (parts.length === 2 ? parsePosition(...parts) : null);
  if (position) return { values: position };
  const quoted = [lat, lon, coordinates].filter(Boolean).join(" ; ");
  return { warning: buildNotice("invalidCoordinates", quoted) };
}

// Tourist offices export "01/01/2027|31/12/2027|14:00|17:00|||Lundi", which does
// not say whether the listed days are open or closed.
function readHours({ hours }) {
  return /^([\d/:]*\|){3}/.test(hours)
    ? { warning: buildNotice("codedHours", hours) }
    : { values: { hours } };
}

function readCategory({ category }) {
  if (!category) return {};
  const foldedCategory = foldText(category);
  const [key] =
    Object.entries(CATEGORY_PATTERNS).find(([, pattern]) =>
      pattern.test(foldedCategory),
    ) ?? [];
  return key
    ? { values: { category: key } }
    : { warning: buildNotice("unknownCategory", category) };
}

function readDescription({ description }) {
  return { values: { description: convertToMarkdown(description) } };
}

const CELL_READERS = [
  readCategory,
  readDescription,
  readAddress,
  readPhone,
  readEmail,
  readWebsite,
  readHours,
  readPosition,
];

export function isKnownCategory(category) {
  return Boolean(readCategory({ category }).values);
}

/** Returns the optional `values` of a guide entry, and one warning for each unusable cell. */
export function readCells(cells) {
  const results = CELL_READERS.map((read) => read(cells));
  return {
    values: Object.assign({}, ...results.map(({ values }) => values)),
    warnings: results.map(({ warning }) => warning).filter(Boolean),
  };
}

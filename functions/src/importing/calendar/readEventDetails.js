import { foldText } from "../../../../domain/search.js";
import { town } from "../../../../domain/town.js";
import { parsePosition } from "../parsePosition.js";
import {
  collapseWhitespace,
  convertToMarkdown,
  joinAddressLines,
} from "../importedText.js";
import { buildNotice } from "../rows.js";

function foldCategory(text) {
  return foldText(String(text)).replace(/s$/, "");
}

const CATEGORY_KEYS = new Map(
  town.eventCategories.flatMap(({ key, label }) =>
    [key, ...Object.values(label)].map((name) => [foldCategory(name), key]),
  ),
);

/** Returns the first value of the property `name` as a string, or "". */
export function getPropertyText(properties, name) {
  const value = properties.get(name)?.[0].values[0];
  return ["string", "number"].includes(typeof value) ? String(value) : "";
}

function findCategory(properties) {
  return (properties.get("categories") ?? [])
    .flatMap(({ values }) => values)
    .map((name) => CATEGORY_KEYS.get(foldCategory(name)))
    .find(Boolean);
}

/** Reads the optional fields that all occurrences of a VEVENT share. */
export function readEventDetails(properties) {
  const coordinates = properties.get("geo")?.[0].values.flat().map(String);
  const position = coordinates && parsePosition(...coordinates);
  const organiser = properties.get("organizer")?.[0].parameters.cn ?? "";

  return {
    details: {
      description: convertToMarkdown(
        getPropertyText(properties, "description"),
      ),
      place: joinAddressLines(getPropertyText(properties, "location")),
      organiser: collapseWhitespace(organiser),
      category: findCategory(properties),
      ...position,
    },
    warnings:
      coordinates && !position
        ? [buildNotice("invalidCoordinates", coordinates.join(" ; "))]
        : [],
  };
}

import { describe, test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import * as alerts from "../../domain/alerts.js";
import * as imports from "../../domain/content/imports.js";
import * as content from "../../domain/content/schemas.js";
import * as contentTypes from "../../domain/content/types.js";
import * as images from "../../domain/images.js";
import * as reports from "../../domain/reports/schemas.js";
import * as staff from "../../domain/staff.js";
import { validateInput } from "../../domain/validation.js";
import { checkProperty } from "./properties.js";
import { findReasons } from "./reasons.js";

const objectSchemas = [
  alerts,
  imports,
  content,
  contentTypes,
  images,
  reports,
  staff,
]
  .flatMap(Object.entries)
  .filter(([, value]) => value.type === "object");

function buildInputArbitrary(schema) {
  const keys = fc.constantFrom(
    ...Object.keys(schema.fields),
    "constructor",
    "toString",
    "__proto__",
  );
  const values = fc.jsonValue({ maxDepth: 1 });
  return fc.oneof(
    values,
    fc.dictionary(keys, fc.oneof(values, fc.constant({ toString: 1 })), {
      maxKeys: 4,
    }),
  );
}

describe("arbitrary JSON gives a value or reason keys, never an exception", () => {
  for (const [name, schema] of objectSchemas) {
    test(name, () => {
      checkProperty(buildInputArbitrary(schema), (input) => {
        const { value, errors } = validateInput(schema, input);
        if (!errors) return value !== undefined;
        return (
          errors.length > 0 &&
          errors.every(({ reason }) => /^[a-z]+$/i.test(reason))
        );
      });
    });
  }
});

describe("field errors", () => {
  test("every invalid field is reported at once", () => {
    expect(
      findReasons(reports.reportTextSchema, { contactEmail: "nom" }),
    ).toEqual({
      category: "categoryRequired",
      description: "descriptionRequired",
      contactEmail: "invalidEmail",
    });
  });

  test("an error carries the limit that its sentence states", () => {
    const { errors } = validateInput(reports.reportTextSchema, {
      category: "other",
      description: "Trou",
    });
    expect(errors).toEqual([
      { field: "description", reason: "tooShort", min: 10 },
    ]);
  });
});

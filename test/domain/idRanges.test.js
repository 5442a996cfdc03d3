import { test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import { isInIdRange, splitIntoIdRanges } from "../../domain/idRanges.js";
import { checkProperty } from "./properties.js";

const idArbitrary = fc.stringMatching(/^[A-Za-z0-9][\w-]{0,3}$/);

test("any id is in exactly one range", () => {
  checkProperty(fc.uniqueArray(idArbitrary), idArbitrary, (ids, otherId) => {
    const ranges = splitIntoIdRanges(ids, 3);
    for (const id of [...ids, otherId])
      expect(ranges.filter((range) => isInIdRange(id, range))).toHaveLength(1);
  });
});

test("no range holds more than rangeSize of the ids", () => {
  checkProperty(fc.uniqueArray(idArbitrary), (ids) => {
    for (const range of splitIntoIdRanges(ids, 3))
      expect(
        ids.filter((id) => isInIdRange(id, range)).length,
      ).toBeLessThanOrEqual(3);
  });
});

import { describe, test } from "node:test";
import { expect } from "expect";
import { getRetentionCutoff } from "../../domain/retention.js";

describe("the retention cutoff", () => {
  for (const [name, now, monthCount, expected] of [
    [
      "counts calendar months",
      "2028-06-15T03:00+02:00",
      12,
      "2027-06-15T03:00+02:00",
    ],
    [
      "keeps the town's hour across a clock change",
      "2027-07-01T00:30+02:00",
      6,
      "2027-01-01T00:30+01:00",
    ],
    [
      "erases nothing early on 29 February",
      "2028-02-29T03:00+01:00",
      12,
      "2027-02-28T03:00+01:00",
    ],
  ]) {
    test(name, () => {
      expect(getRetentionCutoff(Date.parse(now), monthCount)).toBe(
        Date.parse(expected),
      );
    });
  }
});

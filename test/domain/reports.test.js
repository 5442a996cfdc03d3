import { describe, test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import { buildReportConditions } from "../../domain/reports/filter.js";
import { getQuotaRetryTime } from "../../domain/reports/quota.js";
import {
  buildReference,
  listReferenceCandidates,
} from "../../domain/reports/reference.js";
import {
  buildStatusFields,
  listNextStatuses,
  REPORT_STATUSES,
} from "../../domain/reports/status.js";
import { DAY_MS } from "../../domain/townTime.js";
import { checkProperty } from "./properties.js";

const NOW = Date.parse("2027-06-15T10:00Z");

describe("status moves", () => {
  test("exactly five moves are allowed", () => {
    const moves = REPORT_STATUSES.flatMap((from) =>
      listNextStatuses(from).map((to) => `${from} > ${to}`),
    );
    expect(moves.sort()).toEqual([
      "in_progress > rejected",
      "in_progress > resolved",
      "received > in_progress",
      "received > rejected",
      "resolved > in_progress",
    ]);
  });

  for (const [name, expected] of Object.entries({
    "resolving closes a report and records its duration": {
      status: "resolved",
      closedAt: NOW,
      resolutionMs: DAY_MS,
    },
    "rejecting closes a report without resolving it": {
      status: "rejected",
      closedAt: NOW,
      resolutionMs: null,
    },
    "reopening clears the closure": {
      status: "in_progress",
      closedAt: null,
      resolutionMs: null,
    },
  })) {
    test(name, () => {
      expect(
        buildStatusFields({ createdAt: NOW - DAY_MS }, expected.status, NOW),
      ).toEqual(expected);
    });
  }
});

describe("the daily quota", () => {
  test("accepts the 10th report", () => {
    expect(getQuotaRetryTime(Array(9).fill(NOW), NOW)).toBeNull();
  });

  test("blocks the 11th for 24 hours", () => {
    expect(getQuotaRetryTime(Array(10).fill(NOW), NOW)).toBe(NOW + DAY_MS);
  });

  test("states the first instant at which a report is accepted", () => {
    const sentTime = fc.integer({ min: NOW - DAY_MS + 1, max: NOW });
    checkProperty(fc.array(sentTime, { minLength: 10 }), (sentTimes) => {
      const retryAt = getQuotaRetryTime(sentTimes, NOW);
      expect(getQuotaRetryTime(sentTimes, retryAt - 1)).toBe(retryAt);
      expect(getQuotaRetryTime(sentTimes, retryAt)).toBeNull();
    });
  });
});

describe("references", () => {
  test("the counter has five digits", () => {
    expect(buildReference(2028, 1)).toBe("R-2028-00001");
  });

  test("any reference finds itself", () => {
    checkProperty(
      fc.integer({ min: 2020, max: 2099 }),
      fc.integer({ min: 1, max: 99_999 }),
      (year, number) => {
        const reference = buildReference(year, number);
        expect(listReferenceCandidates(reference, 2027)).toEqual([reference]);
      },
    );
  });

  for (const text of [
    "r-2027-42",
    " R 2027 42 ",
    "2027/42",
    "R202700042",
    "R–2027–00042.",
    "n° R-2027-00042",
    "Réf. : R-2027-42",
  ]) {
    test(`"${text}" means R-2027-00042`, () => {
      expect(listReferenceCandidates(text, 2028)).toEqual(["R-2027-00042"]);
    });
  }

  test("a bare number is searched in each year, latest first", () => {
    expect(listReferenceCandidates("42", 2027).slice(0, 2)).toEqual([
      "R-2027-00042",
      "R-2026-00042",
    ]);
  });

  test("other text means no reference", () => {
    for (const text of ["", "R-", "rue Foch", "rue 42"])
      expect(listReferenceCandidates(text, 2027)).toEqual([]);
  });
});

describe("the inbox filter", () => {
  test("only chosen fields become conditions", () => {
    expect(
      buildReportConditions({
        status: "received",
        category: null,
        serviceKey: "roads",
      }),
    ).toEqual([
      ["status", "==", "received"],
      ["serviceKey", "==", "roads"],
    ]);
  });

  test("a period covers whole town days, the last included", () => {
    expect(
      buildReportConditions({ firstDay: "2027-10-31", lastDay: "2027-10-31" }),
    ).toEqual([
      ["createdAt", ">=", new Date("2027-10-31T00:00+02:00")],
      ["createdAt", "<", new Date("2027-11-01T00:00+01:00")],
    ]);
  });
});

import { describe, test } from "node:test";
import { expect } from "expect";
import {
  answerSchema,
  newReportSchema,
  reportFilterSchema,
  reportUpdateSchema,
  statusChangeSchema,
} from "../../domain/reports/schemas.js";
import { findReasons } from "./reasons.js";

const REPORT = {
  id: "3f0c1a52-7b1e-4c55-9d0a-6a2f8e41b7c3",
  category: "pothole",
  description: "Un trou rue Foch",
  lat: 47.412,
  lon: 0.982,
};

const ACCEPTED_FIELDS = {
  "a pin, with no photo or e-mail": {},
  "a description of 10 characters": { description: "a".repeat(10) },
  "a description of 1000 emoji": { description: "🚧".repeat(1000) },
  "an accuracy of 100 m": { accuracyM: 100 },
  "a position on the prime meridian": { lon: 0 },
  "a blank e-mail": { contactEmail: "  " },
  "three photos": { photos: Array(3).fill("AAAA") },
};

const REFUSED_FIELDS = {
  "a description of ten spaces": [
    "description",
    " ".repeat(10),
    "descriptionRequired",
  ],
  "a description of 9 characters": ["description", " 123456789 ", "tooShort"],
  "a description of 1001 characters": [
    "description",
    "a".repeat(1001),
    "tooLong",
  ],
  "an accuracy of 101 m": ["accuracyM", 101, "outOfRange"],
  "no latitude": ["lat", null, "locationRequired"],
  "a latitude of 91": ["lat", 91, "outOfRange"],
  "an unknown category": ["category", "noise", "invalid"],
  "an id that is not a UUID": ["id", "a/b", "invalid"],
  "four photos": ["photos", Array(4).fill("AAAA"), "tooMany"],
};

describe("a new report", () => {
  for (const [name, fields] of Object.entries(ACCEPTED_FIELDS)) {
    test(`is accepted with ${name}`, () => {
      expect(findReasons(newReportSchema, { ...REPORT, ...fields })).toEqual(
        {},
      );
    });
  }

  for (const [name, [field, value, reason]] of Object.entries(REFUSED_FIELDS)) {
    test(`is refused with ${name}`, () => {
      expect(
        findReasons(newReportSchema, { ...REPORT, [field]: value }),
      ).toEqual({ [field]: reason });
    });
  }

  test("is refused with a photo over 2 MB", () => {
    const photos = [Buffer.alloc(2_100_000).toString("base64")];
    expect(findReasons(newReportSchema, { ...REPORT, photos })).toEqual({
      "photos[0]": "photoTooLarge",
    });
  });

  test("cannot set its own status", () => {
    expect(
      findReasons(newReportSchema, { ...REPORT, status: "resolved" }),
    ).toEqual({ "": "unknownField" });
  });
});

describe("a handler's input", () => {
  const change = { reportId: REPORT.id, fromStatus: "received" };

  test("a rejection needs a reply that is not blank", () => {
    expect(
      findReasons(statusChangeSchema, {
        ...change,
        toStatus: "rejected",
        publicReply: " \n",
      }),
    ).toEqual({ publicReply: "replyRequired" });
  });

  test("another move needs no reply", () => {
    expect(
      findReasons(statusChangeSchema, { ...change, toStatus: "in_progress" }),
    ).toEqual({});
  });

  test("an answer needs a move or a reply", () => {
    expect(
      findReasons(answerSchema, { toStatus: null, publicReply: "" }),
    ).toEqual({ publicReply: "answerRequired" });
  });

  test("an update needs the field of its type", () => {
    expect(
      findReasons(reportUpdateSchema, {
        id: REPORT.id,
        reportId: REPORT.id,
        type: "note",
      }),
    ).toEqual({ note: "required" });
  });

  test("a period cannot end before it starts", () => {
    expect(
      findReasons(reportFilterSchema, {
        firstDay: "2027-05-02",
        lastDay: "2027-05-01",
      }),
    ).toEqual({ lastDay: "endBeforeStart" });
  });
});

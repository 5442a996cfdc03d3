import { describe, test } from "node:test";
import { expect } from "expect";
import { mergeOwnReports } from "../../domain/reports/ownReports.js";

const ENTRY = {
  id: "a",
  createdAt: 2,
  state: "queued",
  report: { category: "litter" },
  photoIds: ["photo"],
};
const REPORT = {
  id: "a",
  createdAt: 3,
  status: "in_progress",
  reference: "R-2027-00001",
  photoUrls: ["url"],
};

describe("My reports", () => {
  test("an unsent report is listed without a reference", () => {
    expect(mergeOwnReports([ENTRY], [])).toMatchObject([
      { status: "queued", reference: null, category: "litter" },
    ]);
  });

  test("a sent report is received before the server lists it", () => {
    const { reference } = REPORT;
    expect(
      mergeOwnReports([{ ...ENTRY, state: "sent", reference }], []),
    ).toMatchObject([{ status: "received", reference }]);
  });

  test("a refused report keeps its reason", () => {
    const error = { reason: "dailyLimit" };
    expect(
      mergeOwnReports([{ ...ENTRY, state: "refused", error }], []),
    ).toMatchObject([{ status: "refused", error }]);
  });

  test("the server's copy replaces an entry whose response was lost", () => {
    expect(mergeOwnReports([ENTRY], [REPORT])).toEqual([
      { ...REPORT, localPhotoIds: ["photo"] },
    ]);
  });

  test("a photo that a handler removed is not shown from the device", () => {
    expect(
      mergeOwnReports([ENTRY], [{ ...REPORT, photoUrls: [] }]),
    ).toMatchObject([{ localPhotoIds: [] }]);
  });

  test("an unsent report comes first, then the others from the newest", () => {
    const reports = [
      { ...REPORT, id: "old", createdAt: 1 },
      { ...REPORT, id: "new" },
    ];
    expect(mergeOwnReports([ENTRY], reports).map(({ id }) => id)).toEqual([
      "a",
      "new",
      "old",
    ]);
  });
});

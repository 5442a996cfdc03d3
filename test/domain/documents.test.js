import { describe, test } from "node:test";
import { expect } from "expect";
import { buildContentData } from "../../domain/content/document.js";
import {
  convertInstantsToDates,
  parseSnapshot,
} from "../../domain/documents.js";

describe("documents", () => {
  test("timestamps become integer instants at any depth", () => {
    const at = { toMillis: () => 1000.75 };
    const data = () => ({ createdAt: at, closedAt: null, history: [{ at }] });
    expect(parseSnapshot({ id: "a", data })).toEqual({
      id: "a",
      createdAt: 1000,
      closedAt: null,
      history: [{ at: 1000 }],
    });
  });

  test("a missing document is null", () => {
    expect(parseSnapshot({ id: "a", data: () => undefined })).toBeNull();
  });

  test("a stored id field does not replace the document's id", () => {
    expect(parseSnapshot({ id: "a", data: () => ({ id: "b" }) })).toEqual({
      id: "a",
    });
  });

  test("time fields become dates, and lat stays a number", () => {
    expect(
      convertInstantsToDates({ at: 0, startAt: 5, closedAt: null, lat: 47 }),
    ).toEqual({
      at: new Date(0),
      startAt: new Date(5),
      closedAt: null,
      lat: 47,
    });
  });

  test("content lists each of its images once", () => {
    const [coverId, inlineId] = [crypto.randomUUID(), crypto.randomUUID()];
    const { imageIds } = buildContentData("news", {
      title: "Fête",
      imageUrl: `image?id=${coverId}`,
      body: `![a](image?id=${inlineId}) ![b](image?id=${coverId})`,
    });
    expect(imageIds).toEqual([coverId, inlineId]);
  });
});

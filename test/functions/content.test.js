import { randomUUID } from "node:crypto";
import { beforeEach, describe, test } from "node:test";
import { expect } from "expect";
import { toInstant } from "../../domain/townTime.js";
import {
  callFunction,
  countDocuments,
  createStaff,
  readCollection,
  readDocument,
  resetBackend,
} from "../support/backend.js";
import { buildCalendar } from "../support/buildCalendar.js";
import { seedContent } from "../support/fixtures.js";

let editor;

beforeEach(async () => {
  await resetBackend();
  editor = await createStaff(["editor"]);
});

describe("takeOverContent", () => {
  test("makes the caller the owner", async () => {
    const [contentId] = await seedContent("news");
    await callFunction(editor, "takeOverContent", {
      contentType: "news",
      contentId,
    });
    expect(await readDocument(`news/${contentId}`)).toMatchObject({
      ownerId: editor.uid,
    });
  });

  test("refuses a collection that is not content", async () => {
    const call = callFunction(editor, "takeOverContent", {
      contentType: "staff",
      contentId: editor.uid,
    });
    await expect(call).rejects.toMatchObject({ status: "INVALID_ARGUMENT" });
  });
});

describe("moveContent", () => {
  async function moveItem(contentType, contentId, direction) {
    await callFunction(editor, "moveContent", {
      contentType,
      contentId,
      direction,
    });
    return (await readCollection(contentType))
      .sort((a, b) => a.order - b.order)
      .map(({ id }) => id);
  }

  test("swaps an item with a colleague's neighbour", async () => {
    await seedContent("infoPages", [
      { id: "a" },
      { id: "b", ownerId: editor.uid },
      { id: "c" },
    ]);
    expect(await moveItem("infoPages", "b", "down")).toEqual(["a", "c", "b"]);
  });

  test("separates two items that have the same order", async () => {
    await seedContent("infoPages", [
      { id: "a", order: 5 },
      { id: "b", order: 5 },
    ]);
    expect(await moveItem("infoPages", "b", "up")).toEqual(["b", "a"]);
  });

  test("moves a team member within their role only", async () => {
    await seedContent("team", [
      { id: "a", role: "mayor" },
      { id: "b" },
      { id: "c" },
    ]);
    expect(await moveItem("team", "b", "up")).toEqual(["a", "b", "c"]);
    expect(await moveItem("team", "b", "down")).toEqual(["a", "c", "b"]);
  });
});

test("publishBatch publishes only the caller's drafts of the batch", async () => {
  const draft = { batchId: randomUUID(), status: "draft", ownerId: editor.uid };
  await seedContent("events", [
    { ...draft, id: "a" },
    { ...draft, id: "b", ownerId: "colleague" },
    { ...draft, id: "c", status: "cancelled" },
    { ...draft, id: "d", batchId: randomUUID() },
  ]);

  expect(
    await callFunction(editor, "publishBatch", {
      contentType: "events",
      batchId: draft.batchId,
    }),
  ).toEqual({ publishedCount: 1 });
  expect((await readCollection("events")).map(({ status }) => status)).toEqual([
    "published",
    "draft",
    "cancelled",
    "draft",
  ]);
});

describe("importEvents", () => {
  function importEvents(eventLines, options) {
    const file = Buffer.from(
      buildCalendar([
        ["UID:market", "SUMMARY:Marché", "DURATION:PT4H", ...eventLines],
      ]),
    ).toString("base64");
    return callFunction(editor, "importEvents", {
      file,
      category: "market",
      firstDay: "2027-03-01",
      lastDay: "2027-04-30",
      batchId: randomUUID(),
      ...options,
    });
  }
  const WEEKLY_LINES = [
    "DTSTART;TZID=Europe/Paris:20270320T080000",
    "RRULE:FREQ=WEEKLY;COUNT=3",
  ];

  test("a preview writes nothing", async () => {
    expect(await importEvents(WEEKLY_LINES, { batchId: null })).toMatchObject({
      counts: { create: 3 },
    });
    expect(await countDocuments("events")).toBe(0);
  });

  test("items arrive as the importer's drafts", async () => {
    await importEvents(WEEKLY_LINES);
    expect(await readCollection("events")).toMatchObject(
      Array(3).fill({ title: "Marché", status: "draft", ownerId: editor.uid }),
    );
  });

  test("two simultaneous imports and a third create nothing twice", async () => {
    await Promise.allSettled([
      importEvents(WEEKLY_LINES),
      importEvents(WEEKLY_LINES),
    ]);
    expect(await importEvents(WEEKLY_LINES)).toMatchObject({
      counts: { create: 0, update: 0, skip: 3 },
    });
    expect(await countDocuments("events")).toBe(3);
  });

  test("an event that moved into a later period updates its item", async () => {
    await importEvents(["DTSTART:20270320T080000"]);
    await importEvents(["DTSTART:20270612T080000"], {
      firstDay: "2027-06-01",
      lastDay: "2027-06-30",
    });
    expect(await readCollection("events")).toMatchObject([
      { startAt: toInstant("2027-06-12", "08:00") },
    ]);
  });

  test("an endless repeat past the limit is refused", async () => {
    await expect(
      importEvents(["DTSTART:20270320T080000", "RRULE:FREQ=MINUTELY"]),
    ).rejects.toMatchObject({ reason: "tooManyOccurrences" });
  });
});

describe("importGuideEntries", () => {
  function importCsv(text) {
    return callFunction(editor, "importGuideEntries", {
      file: Buffer.from(text).toString("base64"),
      category: "place",
      batchId: randomUUID(),
    });
  }

  test("updates the importer's entry and leaves a colleague's", async () => {
    await seedContent("guide", [
      { id: "own", name: "Piscine", ownerId: editor.uid },
      { id: "other", name: "Stade" },
    ]);
    await importCsv("Nom;Téléphone\nPiscine;261910001\nStade;261910002\n");

    expect(await readDocument("guide/own")).toMatchObject({
      phone: "02 61 91 00 01",
      status: "published",
    });
    expect(await readDocument("guide/other")).not.toHaveProperty("phone");
  });

  test("refuses a file over 5 MB", async () => {
    await expect(importCsv("a".repeat(5_300_000))).rejects.toMatchObject({
      reason: "fileTooLarge",
    });
  });
});

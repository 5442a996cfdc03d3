import { randomUUID } from "node:crypto";
import { beforeEach, describe, test } from "node:test";
import { parse } from "csv-parse/sync";
import { expect } from "expect";
import { REPORT_STATUSES } from "../../domain/reports/status.js";
import {
  callFunction,
  countDocuments,
  createStaff,
  firestore,
  readCollection,
  readDocument,
  resetBackend,
} from "../support/backend.js";
import { seedDevices, seedReports } from "../support/fixtures.js";
import { createBase64Jpeg } from "../support/photos.js";

const ALLOWED_MOVES = [
  "received>in_progress",
  "received>rejected",
  "in_progress>resolved",
  "in_progress>rejected",
  "resolved>in_progress",
];
const DEVICE_ID = "resident-device";
const photo = await createBase64Jpeg();
let handler;
let reportId;

beforeEach(async () => {
  await resetBackend();
  handler = await createStaff(["handler"]);
  [{ id: reportId }] = await seedReports([
    {
      deviceId: DEVICE_ID,
      contactEmail: "resident@example.org",
      photos: [photo, photo],
    },
    { category: "lighting", description: "=1+1 trou rue Foch", lon: -1.55 },
  ]);
});

const readReport = () => readDocument(`reports/${reportId}`);
const readInbox = () => readCollection(`devices/${DEVICE_ID}/inbox`);

function moveReport(fromStatus, toStatus, publicReply) {
  return callFunction(handler, "changeReportStatus", {
    reportId,
    fromStatus,
    toStatus,
    publicReply,
  });
}

function updateReport(update) {
  return callFunction(handler, "updateReport", {
    id: randomUUID(),
    reportId,
    ...update,
  });
}

describe("changeReportStatus", () => {
  test("accepts exactly the five allowed moves", async () => {
    const acceptedMoves = [];
    for (const fromStatus of REPORT_STATUSES) {
      for (const toStatus of REPORT_STATUSES) {
        await firestore
          .doc(`reports/${reportId}`)
          .update({ status: fromStatus });
        await moveReport(fromStatus, toStatus, "Réponse").then(
          () => acceptedMoves.push(`${fromStatus}>${toStatus}`),
          (error) => expect(error.reason).toBe("moveNotAllowed"),
        );
      }
    }
    expect(acceptedMoves).toEqual(ALLOWED_MOVES);
  });

  test("writes a ReportEvent", async () => {
    expect(await moveReport("received", "in_progress", "Merci.")).toEqual({
      status: "in_progress",
    });
    expect(await readCollection("reportEvents")).toMatchObject([
      {
        reportId,
        fromStatus: "received",
        toStatus: "in_progress",
        publicReply: "Merci.",
        staffId: handler.uid,
        at: expect.any(Number),
      },
    ]);
  });

  test("refuses a rejection whose reply is blank", async () => {
    await expect(
      moveReport("received", "rejected", "   "),
    ).rejects.toMatchObject({ reason: "replyRequired" });
    expect(await readReport()).toMatchObject({ status: "received" });
  });

  test("lets one of two simultaneous moves win", async () => {
    const results = await Promise.allSettled([
      moveReport("received", "in_progress"),
      moveReport("received", "rejected", "Non."),
    ]);
    expect(results.map(({ reason }) => reason?.reason).filter(Boolean)).toEqual(
      ["statusChanged"],
    );
    expect(await countDocuments("reportEvents")).toBe(1);
  });

  test("reopening without a reply adds a dated public line and clears the closure", async () => {
    await moveReport("received", "in_progress");
    await moveReport("in_progress", "resolved");
    await moveReport("resolved", "in_progress");

    const report = await readReport();
    expect(report).toMatchObject({ closedAt: null, resolutionMs: null });
    expect(report.history[2]).toMatchObject({
      status: "in_progress",
      publicReply: null,
      at: expect.any(Number),
    });
  });

  test("notifies the resident under the event's id", async () => {
    await moveReport("received", "in_progress", "Merci.");
    const [event] = await readCollection("reportEvents");
    expect(await readInbox()).toMatchObject([
      {
        id: event.id,
        contentId: reportId,
        body: "Merci.",
        reportStatus: "in_progress",
      },
    ]);
  });

  test("does not notify a resident whose master switch is off", async () => {
    await seedDevices([{ id: DEVICE_ID, masterEnabled: false }]);
    await moveReport("received", "in_progress");
    expect(await readInbox()).toEqual([]);
  });
});

describe("updateReport", () => {
  test("a retried reply is recorded once, and leaves the status", async () => {
    const reply = {
      id: randomUUID(),
      type: "reply",
      publicReply: "Nous passons demain.",
    };
    await updateReport(reply);
    await updateReport(reply);
    expect(await readReport()).toMatchObject({
      status: "received",
      history: [{ publicReply: reply.publicReply }],
    });
  });

  test("nothing that a resident can read holds a note or a staff id", async () => {
    await updateReport({ type: "note", note: "Voisin difficile" });
    await updateReport({
      type: "reply",
      publicReply: "Merci.",
      note: "Voisin difficile",
    });

    const residentData = JSON.stringify([
      await readReport(),
      await readInbox(),
    ]);
    expect(residentData).not.toContain("Voisin");
    expect(residentData).not.toContain(handler.uid);
  });

  test("removing a photo deletes both of its sizes", async () => {
    const [removedUrl, keptUrl] = (await readReport()).photoUrls;
    await updateReport({ type: "photoRemoval", photoUrl: removedUrl });

    expect((await readReport()).photoUrls).toEqual([keptUrl]);
    expect(await countDocuments("images")).toBe(2);
  });

  test("a photo cannot be removed through another report", async () => {
    const otherReport = (await readCollection("reports")).find(
      ({ id }) => id !== reportId,
    );
    const [photoUrl] = (await readReport()).photoUrls;
    await expect(
      updateReport({
        type: "photoRemoval",
        photoUrl,
        reportId: otherReport.id,
      }),
    ).rejects.toMatchObject({ status: "NOT_FOUND" });
  });
});

describe("exportReports", () => {
  test("exports only the filtered reports, with text as text and numbers as numbers", async () => {
    const { csv } = await callFunction(handler, "exportReports", {
      category: "lighting",
    });
    expect(
      parse(csv, { bom: true, delimiter: ";", columns: true }),
    ).toMatchObject([
      { Description: "'=1+1 trou rue Foch", Longitude: "-1,550000" },
    ]);
  });

  test("holds no e-mail address or device id", async () => {
    const { csv, reportCount } = await callFunction(handler, "exportReports");
    expect(reportCount).toBe(2);
    expect(csv).not.toContain("resident");
  });
});

import "../emulator/environment.js";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, test } from "node:test";
import { expect } from "expect";
import {
  CLOSED_REPORT_MONTHS,
  getRetentionCutoff,
} from "../../domain/retention.js";
import { DAY_MS } from "../../domain/townTime.js";
import { enforceRetention } from "../../functions/src/enforceRetention.js";
import {
  callFunction,
  countDocuments,
  createStaff,
  createUser,
  readCollection,
  readDocument,
  resetBackend,
} from "../support/backend.js";
import {
  buildReportInput,
  seedDevices,
  seedQuota,
  seedReports,
} from "../support/fixtures.js";
import { createBase64Jpeg } from "../support/photos.js";

const PERSONAL_FIELDS = {
  description: "Devant chez Dupont",
  contactEmail: "dupont@example.org",
  photos: [await createBase64Jpeg()],
};

beforeEach(resetBackend);

async function dumpReportData() {
  return JSON.stringify([
    await readCollection("reports"),
    await readCollection("reportEvents"),
  ]);
}

describe("enforceRetention", () => {
  const cutoff = getRetentionCutoff(Date.now(), CLOSED_REPORT_MONTHS);
  const oldReport = {
    ...PERSONAL_FIELDS,
    deviceId: "dupont-device",
    createdAt: cutoff - 30 * DAY_MS,
  };
  const buildClosedReport = (at) => ({
    ...oldReport,
    changes: [{ toStatus: "rejected", publicReply: "Bonjour M. Dupont", at }],
  });

  test("removes the personal data of every report closed before the cutoff", async () => {
    await seedReports(Array(12).fill(buildClosedReport(cutoff - DAY_MS)));
    await enforceRetention.run();

    expect(await dumpReportData()).not.toMatch(/dupont/i);
    expect(await countDocuments("images")).toBe(0);
  });

  test("keeps what the figures need", async () => {
    const [{ id, reference, category, createdAt }] = await seedReports([
      buildClosedReport(cutoff - DAY_MS),
    ]);
    await enforceRetention.run();
    expect(await readDocument(`reports/${id}`)).toMatchObject({
      reference,
      category,
      createdAt,
      status: "rejected",
      closedAt: cutoff - DAY_MS,
    });
  });

  test("leaves open and recently closed reports", async () => {
    await seedReports([oldReport, buildClosedReport(cutoff + DAY_MS)]);
    const dataBefore = await dumpReportData();
    await enforceRetention.run();
    expect(await dumpReportData()).toBe(dataBefore);
  });

  test("deletes registrations that were not renewed for a year", async () => {
    await seedDevices(
      [367, 360].map((ageDays) => ({
        id: `age-${ageDays}`,
        updatedAt: new Date(Date.now() - ageDays * DAY_MS),
      })),
    );
    await enforceRetention.run();
    expect(await readCollection("devices")).toMatchObject([{ id: "age-360" }]);
  });
});

describe("eraseDeviceData", () => {
  test("removes the caller's texts, photos, notes, registration and inbox", async () => {
    const [device, handler] = await Promise.all([
      createUser(),
      createStaff(["handler"]),
    ]);
    const [{ id: reportId }] = await seedReports([
      { ...PERSONAL_FIELDS, deviceId: device.uid },
    ]);
    await seedDevices([{ id: device.uid }]);
    await callFunction(handler, "updateReport", {
      id: randomUUID(),
      reportId,
      type: "note",
      note: "Rappeler Dupont",
    });
    await callFunction(handler, "updateReport", {
      id: randomUUID(),
      reportId,
      type: "reply",
      publicReply: "Merci M. Dupont",
    });

    await callFunction(device, "eraseDeviceData");

    expect(await dumpReportData()).not.toMatch(
      new RegExp(`dupont|${device.uid}`, "i"),
    );
    expect(
      await Promise.all(["images", "devices", "inbox"].map(countDocuments)),
    ).toEqual([0, 0, 0]);
  });

  test("leaves other devices' reports", async () => {
    await seedReports([PERSONAL_FIELDS]);
    const dataBefore = await dumpReportData();
    await callFunction(await createUser(), "eraseDeviceData");
    expect(await dumpReportData()).toBe(dataBefore);
  });

  test("does not reset the daily limit", async () => {
    const device = await createUser();
    await seedQuota(device.uid, 10);
    await callFunction(device, "eraseDeviceData");
    await expect(
      callFunction(device, "createReport", buildReportInput()),
    ).rejects.toMatchObject({ reason: "dailyLimit" });
  });
});

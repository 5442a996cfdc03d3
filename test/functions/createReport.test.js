import "../emulator/environment.js";
import { beforeEach, test } from "node:test";
import { expect } from "expect";
import { buildReference } from "../../domain/reports/reference.js";
import {
  DAY_MS,
  getTownYear,
  HOUR_MS,
  toInstant,
} from "../../domain/townTime.js";
import { storeReport } from "../../functions/src/reports/storeReport.js";
import {
  callFunction,
  countDocuments,
  createUser,
  firestore,
  readDocument,
  resetBackend,
} from "../support/backend.js";
import { buildReportInput, seedQuota } from "../support/fixtures.js";
import { createBase64Jpeg, createJpeg, PDF_BYTES } from "../support/photos.js";

const year = getTownYear(Date.now());
let device;

beforeEach(async () => {
  await resetBackend();
  device = await createUser();
});

function sendReport(overrides, user = device) {
  return callFunction(user, "createReport", buildReportInput(overrides));
}

test("a report is stored as received, with its text normalised", async () => {
  const input = buildReportInput({
    description: "  Trou profond rue Foch\r\n",
    contactEmail: " Nom@Example.org ",
    accuracyM: 100,
  });

  expect(await sendReport(input)).toEqual({ reference: `R-${year}-00001` });
  expect(await readDocument(`reports/${input.id}`)).toMatchObject({
    status: "received",
    deviceId: device.uid,
    description: "Trou profond rue Foch",
    contactEmail: "nom@example.org",
  });
});

test("a report sent twice at once, then again, uses one reference and one quota slot", async () => {
  const input = buildReportInput({ photos: [await createBase64Jpeg()] });
  const results = [
    ...(await Promise.all([sendReport(input), sendReport(input)])),
    await sendReport(input),
  ];

  expect(results).toEqual(Array(3).fill({ reference: `R-${year}-00001` }));
  expect(
    (await readDocument(`reportQuotas/${device.uid}`)).sentTimes,
  ).toHaveLength(1);
  expect(await countDocuments("images")).toBe(2);
});

test("a known id sent under another uid gets its reference and changes nothing", async () => {
  const input = buildReportInput();
  const result = await sendReport(input);
  const storedReport = await readDocument(`reports/${input.id}`);

  expect(
    await sendReport(
      { ...input, description: "Un autre texte" },
      await createUser(),
    ),
  ).toEqual(result);
  expect(await readDocument(`reports/${input.id}`)).toEqual(storedReport);
});

test("the eleventh report in 24 hours is refused with its retry time, and stores nothing", async () => {
  const sentAt = Date.now() - HOUR_MS;
  await seedQuota(device.uid, 10, sentAt);

  await expect(
    sendReport({ photos: [await createBase64Jpeg()] }),
  ).rejects.toMatchObject({
    status: "RESOURCE_EXHAUSTED",
    reason: "dailyLimit",
    retryAt: sentAt + DAY_MS,
  });
  expect((await firestore.listCollections()).map(({ id }) => id)).toEqual([
    "reportQuotas",
  ]);
});

test("reports older than 24 hours no longer count", async () => {
  await seedQuota(device.uid, 10, Date.now() - DAY_MS);
  await expect(sendReport()).resolves.toHaveProperty("reference");
});

test("a retry of the tenth report is not refused", async () => {
  await seedQuota(device.uid, 9);
  const input = buildReportInput();
  expect(await sendReport(input)).toEqual(await sendReport(input));
});

test("30 reports at once from one device store exactly 10", async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 30 }, () => sendReport()),
  );

  expect(
    results.filter(({ reason }) => reason?.reason === "dailyLimit"),
  ).toHaveLength(20);
  expect(await countDocuments("reports")).toBe(10);
});

test("200 devices at once get references with no gap or repeat", async () => {
  const devices = await Promise.all(
    Array.from({ length: 200 }, () => createUser()),
  );
  const results = await Promise.all(
    devices.map((user) => sendReport({}, user)),
  );

  expect(results.map(({ reference }) => reference).sort()).toEqual(
    devices.map((_, index) => buildReference(year, index + 1)),
  );
});

test("numbering restarts at the town's new year, not UTC's", async () => {
  const storeReportAt = (day, clock) =>
    storeReport(buildReportInput(), {
      deviceId: device.uid,
      now: toInstant(day, clock),
    });

  expect(await storeReportAt("2030-12-31", "23:30")).toBe("R-2030-00001");
  expect(await storeReportAt("2031-01-01", "00:30")).toBe("R-2031-00001");
});

const jpeg = await createJpeg();
const photo = jpeg.toString("base64");
const INVALID_INPUTS = [
  [
    "a description of ten spaces",
    { description: " ".repeat(10) },
    "descriptionRequired",
  ],
  ["a description of 9 characters", { description: "a".repeat(9) }, "tooShort"],
  [
    "a description of 1,001 characters",
    { description: "a".repeat(1001) },
    "tooLong",
  ],
  ["no location", { lat: null }, "locationRequired"],
  ["an accuracy of 101 m", { accuracyM: 101 }, "outOfRange"],
  ["a malformed e-mail address", { contactEmail: "nom@" }, "invalidEmail"],
  ["a status of its own", { status: "resolved" }, "unknownField"],
  ["four photos", { photos: Array(4).fill(photo) }, "tooMany"],
  [
    "a PDF among its photos",
    { photos: [photo, PDF_BYTES.toString("base64")] },
    "photoUnreadable",
  ],
  [
    "a truncated photo",
    { photos: [jpeg.subarray(0, jpeg.length / 2).toString("base64")] },
    "photoUnreadable",
  ],
  [
    "a photo over 2 MB",
    { photos: [Buffer.alloc(2_100_000).toString("base64")] },
    "photoTooLarge",
  ],
];

for (const [label, overrides, reason] of INVALID_INPUTS) {
  test(`a report with ${label} is refused and stores nothing`, async () => {
    await expect(sendReport(overrides)).rejects.toMatchObject({
      status: "INVALID_ARGUMENT",
      reason,
    });
    expect(await firestore.listCollections()).toEqual([]);
  });
}

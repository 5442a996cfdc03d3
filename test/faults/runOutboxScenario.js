import "../emulator/environment.js";
import { setTimeout as sleep } from "node:timers/promises";
import { randomLcg } from "d3-random";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import pMap from "p-map";
import { buildImageUrl } from "../../domain/images.js";
import { DAILY_REPORT_LIMIT } from "../../domain/reports/quota.js";
import { sendReport } from "../../src/firebase/deviceData.js";
import { createOutbox } from "../../src/services/outbox.js";
import { createOutboxEntries } from "../../src/storage/outboxEntries.js";
import { AUTH_URL, firestore, readCollection } from "../support/backend.js";
import { buildReportInput } from "../support/fixtures.js";
import { createBase64Jpeg } from "../support/photos.js";
import { FAULT_NAMES, startFaultProxy } from "./faultProxy.js";

const FAULT_RATE = 0.4;
const WRITE_CRASH_RATE = 0.15;
const MAX_LIFETIME_MS = 1000;
const MAX_LAUNCH_COUNT = 2000;

/** One launch's view of `disk`. Once `kill` is called, or a write crashes, no write reaches the disk. */
function openStorage(disk, random) {
  let isAlive = true;
  return {
    kill: () => (isAlive = false),
    getAllKeys: () => [...disk.keys()],
    getString: (key) => disk.get(key),
    remove: (key) => isAlive && disk.delete(key),
    set(key, value) {
      if (random() < WRITE_CRASH_RATE) isAlive = false;
      if (isAlive) disk.set(key, value);
    },
  };
}

/** Launches and kills one device's outbox until each of `submissions` has a reference. */
async function runDevice({ connection, submissions, photo, random }) {
  const disk = new Map();
  for (let launchCount = 1; launchCount <= MAX_LAUNCH_COUNT; launchCount += 1) {
    const storage = openStorage(disk, random);
    const outbox = createOutbox({
      entries: createOutboxEntries(storage, () => {}),
      photoStore: { readBase64: async () => photo },
      sendReport: (report, signal) => sendReport(connection, report, signal),
    });

    // A submit that did not reach the disk leaves the form filled, and the resident sends it again.
    const submission = submissions.find(({ id }) => !outbox.find(id));
    const activity = submission ? outbox.submit(submission) : outbox.flush();
    await Promise.race([activity, sleep(random() ** 3 * MAX_LIFETIME_MS)]);
    storage.kill();
    outbox.stop();

    const sentEntries = outbox.list().filter(({ state }) => state === "sent");
    if (sentEntries.length === submissions.length)
      return { sentEntries, launchCount };
  }
  throw new Error(
    `The outbox still had unsent reports after ${MAX_LAUNCH_COUNT} launches.`,
  );
}

async function findDefects(sentEntries) {
  const reports = await readCollection("reports");
  const reportsById = new Map(reports.map((report) => [report.id, report]));
  const images = await firestore.collection("images").select("imageId").get();
  const storedUrls = new Set(
    images.docs.map((image) => buildImageUrl(image.get("imageId"))),
  );
  const usedUrls = new Set(reports.flatMap((report) => report.photoUrls));
  const numbers = new Set(
    reports.map(({ reference }) => Number(reference.slice(-5))),
  );
  const countStoredPhotos = (id) =>
    reportsById.get(id)?.photoUrls.filter((url) => storedUrls.has(url)).length;

  return {
    lostReports: sentEntries.filter(
      ({ id, reference }) => reportsById.get(id)?.reference !== reference,
    ).length,
    doubledReports:
      reports.length -
      new Set(reports.map((report) => report.description)).size,
    referenceGaps: reports.filter((_, index) => !numbers.has(index + 1)).length,
    missingPhotos: sentEntries.filter(
      ({ id, photoIds }) => countStoredPhotos(id) !== photoIds.length,
    ).length,
    orphanedPhotos: [...storedUrls].filter((url) => !usedUrls.has(url)).length,
  };
}

/**
 * Has `deviceCount` devices each send their daily limit of reports through a
 * faulty network. `seed` fixes the sequence of faults, not the timing of requests.
 */
export async function runOutboxScenario({ deviceCount, seed }) {
  const random = randomLcg(seed);
  const photo = await createBase64Jpeg();
  const appliedFaults = [];
  const proxy = await startFaultProxy(() => {
    if (random() >= FAULT_RATE) return undefined;
    appliedFaults.push(FAULT_NAMES[appliedFaults.length % FAULT_NAMES.length]);
    return appliedFaults.at(-1);
  });

  async function simulateDevice(_, deviceIndex) {
    const app = initializeApp({ apiKey: "emulator" }, `device-${deviceIndex}`);
    const auth = initializeAuth(app);
    connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
    const submissions = Array.from(
      { length: DAILY_REPORT_LIMIT },
      (_, index) => {
        const { id, photos, ...report } = buildReportInput({
          description: `Device ${deviceIndex}, report ${index}`,
        });
        return { id, report, photoIds: ["a", "b", "c"].slice(0, index % 4) };
      },
    );
    const connection = { functionsUrl: proxy.url, device: { auth } };
    return runDevice({ connection, submissions, photo, random }).finally(() =>
      deleteApp(app),
    );
  }

  const results = await pMap(
    Array.from({ length: deviceCount }),
    simulateDevice,
    { concurrency: 4 },
  ).finally(proxy.close);
  const sentEntries = results.flatMap((result) => result.sentEntries);
  return {
    appliedFaults,
    reportCount: sentEntries.length,
    launchCount: results.reduce(
      (total, result) => total + result.launchCount,
      0,
    ),
    defects: await findDefects(sentEntries),
  };
}

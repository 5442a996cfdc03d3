import { describe, mock, test } from "node:test";
import { expect } from "expect";
import { AppError } from "../../domain/AppError.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/townTime.js";
import { LATENCY_MS, REQUEST_TIMEOUT_MS } from "./fakeReportServer.js";
import { createMemoryStorage } from "./memoryStorage.js";
import {
  advanceTime,
  installMockTimers,
  launchOutbox,
  START_TIME,
} from "./outboxHarness.js";

describe("delivery", () => {
  installMockTimers();

  for (let stepCount = 0; stepCount <= 6; stepCount += 1) {
    test(`killed after ${stepCount} network steps, each report arrives once, oldest first`, async () => {
      const { outbox, server, storage, photos, queueReports } = launchOutbox();
      await queueReports("B", "C", "A");
      outbox.flush();
      await advanceTime(stepCount * LATENCY_MS);
      const storageAtKill = createMemoryStorage(storage.values);
      outbox.stop();

      const relaunch = launchOutbox({ server, photos, storage: storageAtKill });
      relaunch.outbox.flush();
      await advanceTime(1000);
      expect(relaunch.outbox.list()).toMatchObject([
        { id: "B", reference: "R-2027-00001" },
        { id: "C", reference: "R-2027-00002" },
        { id: "A", reference: "R-2027-00003" },
      ]);
      expect(server.listIds()).toEqual(["B", "C", "A"]);
      expect(server.reports.get("C").photos).toEqual(["jpeg C1", "jpeg C2"]);
    });
  }

  test("concurrent flushes make one request", async () => {
    const { outbox, server, submitReport } = launchOutbox({
      network: "online",
    });
    submitReport("A");
    outbox.flush();
    outbox.flush();
    await advanceTime(MINUTE_MS);
    expect(server.requestTimes).toHaveLength(1);
  });

  test("a lost response is retried and gives the first reference", async () => {
    const { outbox, server, submitReport } = launchOutbox({
      network: "losesResponses",
    });
    submitReport("A");
    await advanceTime(500);
    server.network = "online";
    await advanceTime(2000);
    expect(outbox.find("A").reference).toBe("R-2027-00001");
  });

  test("an entry deleted while an earlier one is in flight is not sent", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    await queueReports("A", "B", "C");
    outbox.flush();
    await outbox.remove("B");
    await advanceTime(1000);
    expect(server.listIds()).toEqual(["A", "C"]);
  });

  test("deleting the entry in flight aborts it, and the next one follows at once", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    await queueReports("A", "B");
    outbox.flush();
    await outbox.remove("A");
    await advanceTime(2 * LATENCY_MS);
    expect(server.listIds()).toEqual(["B"]);
  });

  test("a missing photo file does not block its report", async () => {
    const { server, photos, queueReports } = launchOutbox();
    await queueReports("A");
    photos.delete("A1");
    await advanceTime(2000);
    expect(server.reports.get("A").photos).toEqual(["jpeg A2"]);
  });

  test("the order survives a clock that is set back", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    await queueReports("B");
    mock.timers.setTime(START_TIME - DAY_MS);
    await queueReports("A");
    outbox.flush();
    await advanceTime(1000);
    expect(server.listIds()).toEqual(["B", "A"]);
  });
});

describe("retries", () => {
  installMockTimers();

  test("the delay doubles up to 30 seconds", async () => {
    const { server, submitReport } = launchOutbox();
    await submitReport("A");
    await advanceTime(100_000, 1000);
    expect(
      server.requestTimes.map((time) => (time - START_TIME) / 1000),
    ).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test("a request that times out is sent again", async () => {
    const { server, submitReport } = launchOutbox({ network: "unresponsive" });
    submitReport("A");
    await advanceTime(1000);
    server.network = "online";
    await advanceTime(REQUEST_TIMEOUT_MS + 1000);
    expect(server.listIds()).toEqual(["A"]);
  });

  test("a restart does not wait for the timeout", async () => {
    const { outbox, server, submitReport } = launchOutbox({
      network: "unresponsive",
    });
    submitReport("A");
    await advanceTime(1000);
    server.network = "online";
    outbox.restart();
    await advanceTime(2 * LATENCY_MS);
    expect(outbox.find("A").state).toBe("sent");
  });

  test("a stopped sender stays stopped while entries are deleted", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    await queueReports("A", "B");
    outbox.flush();
    outbox.stop();
    await outbox.remove("A");
    await advanceTime(MINUTE_MS);
    expect(server.listIds()).toEqual([]);
  });

  test("an entry that always fails stays queued and stops blocking later ones", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    await queueReports("A", "B");
    server.errorsById.set("A", new AppError("failed"));
    outbox.restart();
    await advanceTime(MINUTE_MS);
    expect(outbox.list()).toMatchObject([
      { state: "queued" },
      { state: "sent" },
    ]);
  });

  test("an entry refused later keeps its reason and is not retried", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    await queueReports("A");
    server.errorsById.set(
      "A",
      new AppError("refused", { reason: "photoUnreadable" }),
    );
    server.requestTimes = [];
    await advanceTime(MINUTE_MS);
    expect(outbox.find("A")).toMatchObject({
      state: "refused",
      error: { reason: "photoUnreadable" },
    });
    expect(server.requestTimes).toHaveLength(1);
  });
});

describe("the daily limit", () => {
  installMockTimers();

  test("queue A, B, C and delete B, with 9 already sent: A goes and C stays", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    server.sentTimes = Array(9).fill(START_TIME - HOUR_MS);
    await queueReports("A", "B", "C");
    await outbox.remove("B");
    await advanceTime(MINUTE_MS);
    expect(server.listIds()).toEqual(["A"]);
    expect(outbox.list()).toMatchObject([
      { id: "A", state: "sent" },
      {
        id: "C",
        error: { reason: "dailyLimit", retryAt: START_TIME + 23 * HOUR_MS },
      },
    ]);
  });

  test("a blocked entry is sent at its retry time, with no request meanwhile", async () => {
    const { outbox, server, queueReports } = launchOutbox();
    server.sentTimes = Array(10).fill(START_TIME - 23 * HOUR_MS);
    await queueReports("A");
    server.requestTimes = [];
    await advanceTime(HOUR_MS + MINUTE_MS, 10_000);
    expect(outbox.find("A")).toMatchObject({ state: "sent", error: null });
    expect(server.requestTimes).toHaveLength(2);
  });

  test("a device clock a year behind delays the entry by a day at most", async () => {
    const { server, queueReports } = launchOutbox();
    server.clockOffsetMs = 365 * DAY_MS;
    server.sentTimes = Array(10).fill(START_TIME + server.clockOffsetMs);
    await queueReports("A");
    await advanceTime(DAY_MS + HOUR_MS, 10 * MINUTE_MS);
    expect(server.listIds()).toEqual(["A"]);
  });

  test("a device clock a year ahead retries once a minute at most", async () => {
    const { server, queueReports } = launchOutbox();
    server.clockOffsetMs = -365 * DAY_MS;
    server.sentTimes = Array(10).fill(START_TIME + server.clockOffsetMs);
    await queueReports("A");
    server.requestTimes = [];
    await advanceTime(5 * MINUTE_MS, 1000);
    expect(server.requestTimes.length).toBeLessThanOrEqual(5);
  });
});

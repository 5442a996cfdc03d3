import { describe, test } from "node:test";
import { expect } from "expect";
import { AppError } from "../../domain/AppError.js";
import { LATENCY_MS, REQUEST_TIMEOUT_MS } from "./fakeReportServer.js";
import { createMemoryStorage } from "./memoryStorage.js";
import {
  advanceTime,
  installMockTimers,
  launchOutbox,
  START_TIME,
} from "./outboxHarness.js";

describe("submitting", () => {
  installMockTimers();

  test("the report is stored before any request", () => {
    const { outbox, server, submitReport } = launchOutbox();
    submitReport("A");
    outbox.stop();
    expect(outbox.find("A").state).toBe("queued");
    expect(server.requestTimes).toEqual([]);
  });

  test("online, it resolves with the reference stored", async () => {
    const { outbox, submitReport } = launchOutbox({ network: "online" });
    const entry = submitReport("A").then(() => outbox.find("A"));
    await advanceTime(2 * LATENCY_MS);
    expect(await entry).toMatchObject({
      state: "sent",
      reference: "R-2027-00001",
    });
  });

  test("an unresponsive server leaves it queued before the request times out", async () => {
    const { outbox, submitReport } = launchOutbox({ network: "unresponsive" });
    const outcome = submitReport("A");
    await advanceTime(REQUEST_TIMEOUT_MS / 2);
    expect(await outcome).toBe("accepted");
    expect(outbox.find("A").state).toBe("queued");
  });

  test("a refusal during the wait stores nothing and leaves the form's photos", async () => {
    const { server, storage, photos, submitReport } = launchOutbox({
      network: "online",
    });
    server.sentTimes = Array(10).fill(START_TIME);
    const outcome = submitReport("A");
    await advanceTime(1000);
    expect(await outcome).toBe("dailyLimit");
    expect(storage.getAllKeys()).toEqual([]);
    expect([...photos.keys()]).toEqual(["A1", "A2"]);
  });

  test("both calls of a double submit get the refusal", async () => {
    const { server, submitReport } = launchOutbox({ network: "online" });
    server.sentTimes = Array(10).fill(START_TIME);
    const outcomes = Promise.all([submitReport("A"), submitReport("A")]);
    await advanceTime(1000);
    expect(await outcomes).toEqual(["dailyLimit", "dailyLimit"]);
  });

  test("a refused report can be submitted again under its id", async () => {
    const { server, submitReport } = launchOutbox({ network: "online" });
    server.errorsById.set(
      "A",
      new AppError("refused", { reason: "photoUnreadable" }),
    );
    submitReport("A");
    await advanceTime(1000);
    server.errorsById.clear();
    submitReport("A");
    await advanceTime(1000);
    expect(server.listIds()).toEqual(["A"]);
  });
});

describe("the device's storage", () => {
  installMockTimers();

  test("when full, space is freed for the report", async () => {
    const storage = Object.assign(createMemoryStorage(), { isFull: true });
    const { outbox, submitReport } = launchOutbox({
      storage,
      freeSpace() {
        storage.isFull = false;
      },
    });
    await submitReport("A");
    expect(outbox.find("A").state).toBe("queued");
  });

  test("when it stays full, the submit fails and sends nothing", async () => {
    const { server, storage, submitReport } = launchOutbox({
      network: "online",
    });
    storage.isFull = true;
    expect(await submitReport("A")).toBe("storageFull");
    expect(server.requestTimes).toEqual([]);
  });

  test("a reference that could not be written is recovered later", async () => {
    const { outbox, storage, queueReports } = launchOutbox();
    await queueReports("A");
    storage.isFull = true;
    await advanceTime(2000);
    storage.isFull = false;
    await advanceTime(5000);
    expect(outbox.find("A").reference).toBe("R-2027-00001");
  });

  for (const [name, corruptJson] of Object.entries({
    "truncated JSON": (json) => json.slice(0, 30),
    "a later format": (json) => json.replace('"version":1', '"version":99'),
    "no report": (json) => json.replace('"report"', '"x"'),
    "no creation time": (json) => json.replace('"createdAt"', '"x"'),
    "an unknown state": (json) => json.replace('"queued"', '"x"'),
  })) {
    test(`an entry with ${name} is not listed, and the others are sent`, async () => {
      const { outbox, storage, queueReports } = launchOutbox();
      await queueReports("A", "B", "C");
      storage.set("B", corruptJson(storage.getString("B")));
      outbox.flush();
      await advanceTime(1000);
      expect(outbox.list()).toMatchObject([
        { id: "A", state: "sent" },
        { id: "C", state: "sent" },
      ]);
    });
  }

  test("deleting an entry deletes its photos only", async () => {
    const { outbox, photos, queueReports } = launchOutbox();
    await queueReports("A", "B");
    await outbox.remove("A");
    expect([...photos.keys()]).toEqual(["B1", "B2"]);
  });

  test("pruning keeps the latest 30 sent entries, unsent ones, and those with no stored copy", async () => {
    const { outbox, storage, queueReports } = launchOutbox();
    const ids = Array.from({ length: 34 }, (_, index) => `report-${index}-`);
    await queueReports(...ids);
    for (const id of ids.slice(1))
      storage.set(id, storage.getString(id).replace("queued", "sent"));
    await outbox.prune(ids.filter((id) => id !== ids[1]));
    expect(outbox.list().map(({ id }) => id)).toEqual([
      ids[0],
      ids[1],
      ...ids.slice(4),
    ]);
  });
});

import { test } from "node:test";
import { expect } from "expect";
import { resetBackend } from "../support/backend.js";
import { FAULT_NAMES } from "./faultProxy.js";
import { runOutboxScenario } from "./runOutboxScenario.js";

test("every report arrives exactly once despite network faults and restarts", async () => {
  await resetBackend();
  const { reportCount, appliedFaults, defects } = await runOutboxScenario({
    deviceCount: 4,
    seed: 2027,
  });

  expect([...new Set(appliedFaults)]).toEqual(FAULT_NAMES);
  expect(reportCount).toBe(40);
  expect(defects).toEqual({
    lostReports: 0,
    doubledReports: 0,
    referenceGaps: 0,
    missingPhotos: 0,
    orphanedPhotos: 0,
  });
});

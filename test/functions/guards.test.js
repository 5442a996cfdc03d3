// What every function has in common: who may call it, and how it refuses malformed input.
import "../emulator/environment.js";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import { STAFF_ROLES } from "../../domain/staff.js";
import * as deployedFunctions from "../../functions/src/index.js";
import { getFunctionsUrl } from "../emulator/addresses.js";
import {
  callFunction,
  createStaff,
  createUser,
  firestore,
  getPastAuthTime,
  resetBackend,
} from "../support/backend.js";
import { buildAlertInput, buildReportInput } from "../support/fixtures.js";

const id = randomUUID();

// Each callable's role, and an input of the right shape.
const CALLABLES = {
  createReport: {
    input: buildReportInput({ accuracyM: 5, contactEmail: "a@example.org" }),
  },
  eraseDeviceData: { input: {} },
  staffToken: { input: {} },
  changeReportStatus: {
    role: "handler",
    input: {
      reportId: id,
      fromStatus: "received",
      toStatus: "rejected",
      publicReply: "Non.",
    },
  },
  updateReport: {
    role: "handler",
    input: { id, reportId: id, type: "note", note: "Note" },
  },
  exportReports: {
    role: "handler",
    input: {
      status: "received",
      firstDay: "2027-01-01",
      lastDay: "2027-01-31",
    },
  },
  sendAlert: {
    role: "editor",
    input: buildAlertInput({ contentType: "news", contentId: id }),
  },
  countAlertRecipients: { role: "editor", input: { topicKey: "works" } },
  takeOverContent: {
    role: "editor",
    input: { contentType: "news", contentId: id },
  },
  moveContent: {
    role: "editor",
    input: { contentType: "team", contentId: id, direction: "up" },
  },
  publishBatch: {
    role: "editor",
    input: { contentType: "events", batchId: id },
  },
  uploadImage: { role: "editor", input: { photo: "AAAA" } },
  releaseImages: { role: "editor", input: { imageIds: [id] } },
  importEvents: {
    role: "editor",
    input: {
      file: "AAAA",
      category: "market",
      firstDay: "2027-01-01",
      lastDay: "2027-01-31",
      batchId: id,
    },
  },
  importGuideEntries: {
    role: "editor",
    input: {
      file: "AAAA",
      category: "place",
      columns: { name: 0 },
      batchId: id,
    },
  },
};

// No field of any function accepts one of these structures.
const malformedValue = fc.oneof(
  fc.dictionary(
    fc.constantFrom("toString", "valueOf", "constructor", "length", "a/b"),
    fc.jsonValue({ maxDepth: 2 }),
    { minKeys: 1 },
  ),
  fc.array(fc.array(fc.boolean()), { minLength: 1, maxLength: 3 }),
);

await resetBackend();
const callers = {
  resident: await createUser(),
  editor: await createStaff(["editor"]),
  handler: await createStaff(["handler"]),
  removedRole: await createStaff([], { roles: STAFF_ROLES }),
  missingClaim: await createStaff(STAFF_ROLES, { roles: undefined }),
  expiredSession: await createStaff(STAFF_ROLES, {
    auth_time: getPastAuthTime(31),
  }),
};

test("the table covers every deployed callable", () => {
  const callableNames = Object.entries(deployedFunctions)
    .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
    .map(([name]) => name);
  expect(Object.keys(CALLABLES).sort()).toEqual(callableNames.sort());
});

test("every function runs in Europe, with a cap on its instances", () => {
  for (const { __endpoint } of Object.values(deployedFunctions)) {
    expect(__endpoint).toMatchObject({
      region: ["europe-west1"],
      maxInstances: expect.any(Number),
    });
  }
});

for (const [name, { role, input }] of Object.entries(CALLABLES)) {
  describe(name, () => {
    test("refuses a caller who is signed out", async () => {
      await expect(callFunction(null, name, input)).rejects.toMatchObject({
        status: "UNAUTHENTICATED",
      });
    });

    for (const callerName of role
      ? Object.keys(callers).filter((key) => key !== role)
      : []) {
      test(`refuses the caller "${callerName}"`, async () => {
        const status =
          callerName === "expiredSession"
            ? "UNAUTHENTICATED"
            : "PERMISSION_DENIED";
        await expect(
          callFunction(callers[callerName], name, input),
        ).rejects.toMatchObject({ status });
      });
    }

    test("refuses malformed input with a reason, and stores nothing", async () => {
      const malformedInput = fc.oneof(
        {
          weight: 4,
          arbitrary: fc
            .tuple(
              fc.constantFrom(...Object.keys(input), "unknownField"),
              malformedValue,
            )
            .map(([field, value]) => ({ ...input, [field]: value })),
        },
        {
          weight: 1,
          arbitrary: fc.oneof(
            malformedValue,
            fc.lorem(),
            fc.integer(),
            fc.boolean(),
          ),
        },
      );
      const isRefused = fc.asyncProperty(malformedInput, async (data) => {
        await expect(
          callFunction(callers[role ?? "editor"], name, data),
        ).rejects.toMatchObject({
          status: "INVALID_ARGUMENT",
          reason: expect.stringMatching(/^[a-zA-Z]+$/),
        });
      });

      await fc.assert(isRefused, { seed: 2027, numRuns: 25 });
      expect(
        (await firestore.listCollections()).map((collection) => collection.id),
      ).toEqual(["staff"]);
    });
  });
}

test("image refuses any malformed query with 400", async () => {
  const query = fc.dictionary(
    fc.constantFrom("id", "size", "id[toString]", "id[]"),
    fc.string(),
  );
  const isRefused = fc.asyncProperty(query, async (parameters) => {
    expect(
      (
        await fetch(
          `${getFunctionsUrl()}/image?${new URLSearchParams(parameters)}`,
        )
      ).status,
    ).toBe(400);
  });
  await fc.assert(isRefused, { seed: 2027, numRuns: 25 });
});

for (const name of ["image", "getWeather"]) {
  test(`${name} refuses POST`, async () => {
    expect(
      (await fetch(`${getFunctionsUrl()}/${name}`, { method: "POST" })).status,
    ).toBe(405);
  });
}

import "../emulator/environment.js";
import { beforeEach, test } from "node:test";
import { expect } from "expect";
import { newAlertSchema } from "../../domain/alerts.js";
import { DAY_MS } from "../../domain/townTime.js";
import { recordAlert } from "../../functions/src/alerts/recordAlert.js";
import {
  callFunction,
  countDocuments,
  createStaff,
  firestore,
  readDocument,
  resetBackend,
} from "../support/backend.js";
import {
  buildAlertInput,
  seedContent,
  seedDevices,
} from "../support/fixtures.js";

let editor;

beforeEach(async () => {
  await resetBackend();
  editor = await createStaff(["editor"]);
  await seedDevices([
    { id: "a" },
    { id: "b" },
    { id: "c" },
    { id: "no-topics", topics: [] },
    { id: "master-off", masterEnabled: false },
  ]);
});

function sendAlert(overrides) {
  return callFunction(editor, "sendAlert", buildAlertInput(overrides));
}

async function listRecipients() {
  return (await firestore.collectionGroup("inbox").get()).docs.map(
    ({ ref }) => ref.parent.parent.id,
  );
}

test("an alert reaches the devices that follow its topic", async () => {
  expect(await sendAlert()).toEqual({ recipientCount: 3 });
  expect(await listRecipients()).toEqual(["a", "b", "c"]);
});

test("an emergency reaches every device whose master switch is on", async () => {
  await sendAlert({ topicKey: "emergency" });
  expect(await listRecipients()).toEqual(["a", "b", "c", "no-topics"]);
});

test("an emergency is copied to the public notice, without its sender", async () => {
  await sendAlert({ topicKey: "emergency", title: "Crue" });
  await sendAlert();
  const notice = await readDocument("notices/emergency");
  expect(notice.title).toBe("Crue");
  expect(JSON.stringify(notice)).not.toContain(editor.uid);
});

test("countAlertRecipients predicts the recipient count", async () => {
  for (const topicKey of ["works", "emergency"]) {
    expect(
      await callFunction(editor, "countAlertRecipients", { topicKey }),
    ).toEqual(await sendAlert({ topicKey }));
  }
});

test("an inbox entry expires after 30 days", async () => {
  const input = buildAlertInput();
  await sendAlert(input);
  const { sentAt, expiresAt } = await readDocument(
    `devices/a/inbox/${input.id}`,
  );
  expect(expiresAt - sentAt).toBe(30 * DAY_MS);
});

test("two simultaneous calls with one id deliver once", async () => {
  const input = buildAlertInput();
  expect(await Promise.all([sendAlert(input), sendAlert(input)])).toEqual(
    Array(2).fill({ recipientCount: 3 }),
  );
  expect([
    await countDocuments("alerts"),
    await countDocuments("inbox"),
  ]).toEqual([1, 3]);
});

test("a retry finishes an interrupted delivery and rewrites no entry", async () => {
  const input = buildAlertInput();
  await recordAlert(newAlertSchema.cast(input), editor.uid);
  // Interrupted after the checkpoint at "a" and the write to "b".
  await firestore
    .doc(`alerts/${input.id}`)
    .update({ lastDeviceId: "a", recipientCount: 1 });
  for (const deviceId of ["a", "b"])
    await firestore
      .doc(`devices/${deviceId}/inbox/${input.id}`)
      .set({ title: "first write" });

  expect(await sendAlert(input)).toEqual({ recipientCount: 3 });
  expect(await listRecipients()).toEqual(["a", "b", "c"]);
  expect(await readDocument(`devices/b/inbox/${input.id}`)).toMatchObject({
    title: "first write",
  });
});

test("an id cannot be reused for another text", async () => {
  const input = buildAlertInput();
  await sendAlert(input);
  await expect(sendAlert({ ...input, title: "Autre" })).rejects.toMatchObject({
    reason: "alertIdInUse",
  });
});

test("lengths are counted in code points after NFC", async () => {
  await expect(
    sendAlert({ title: "e\u0301".repeat(65), body: "🚧".repeat(180) }),
  ).resolves.toEqual({ recipientCount: 3 });
});

const INVALID_ALERTS = [
  ["a title of 66 characters", { title: "a".repeat(66) }, "tooLong"],
  ["a body of 181 characters", { body: "a".repeat(181) }, "tooLong"],
  ["the topic reserved for reports", { topicKey: "report" }, "invalid"],
  [
    "a link to a draft",
    { contentType: "news", contentId: "draft" },
    "linkNotPublished",
  ],
  [
    "a link to a missing item",
    { contentType: "news", contentId: "missing" },
    "linkNotPublished",
  ],
];

for (const [label, overrides, reason] of INVALID_ALERTS) {
  test(`an alert with ${label} is refused and stores nothing`, async () => {
    await seedContent("news", [{ id: "draft", status: "draft" }]);
    await expect(sendAlert(overrides)).rejects.toMatchObject({ reason });
    expect(await countDocuments("alerts")).toBe(0);
  });
}

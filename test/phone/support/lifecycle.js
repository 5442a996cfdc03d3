// Each test starts from a fresh install, and fails on a console error or on raw text.
import { cleanupAsync, screen } from "@testing-library/react-native/pure";
import { Paths } from "expo-file-system";
import { format } from "node:util";
import { clearStoredContent } from "../../../src/storage/contentRecords.js";
import {
  deviceStorage,
  outboxStorage,
} from "../../../src/storage/instances.js";
import {
  inboxRecord,
  reportsRecord,
} from "../../../src/storage/residentRecords.js";
import { weatherRecord } from "../../../src/storage/weatherRecord.js";
import { NOW } from "./fixtures.js";
import { applyNativeDefaults } from "./nativeDefaults.js";

// The automatic cleanup would unmount the tree before afterEach inspects it.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
// React captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

function clearDeviceStorage() {
  clearStoredContent();
  for (const record of [inboxRecord, reportsRecord, weatherRecord])
    record.clear();
  for (const storage of [deviceStorage, outboxStorage]) storage.clearAll();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()])
    entry.delete();
}

/** Lists the strings outside a Text: a browser draws them, but a phone does not. */
function listRawText(node) {
  if (typeof node === "string") return [node];
  if (Array.isArray(node)) return node.flatMap(listRawText);
  return node && node.type !== "Text" ? listRawText(node.children) : [];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  jest.spyOn(console, "error").mockImplementation();
  applyNativeDefaults();
  clearDeviceStorage();
});

afterEach(async () => {
  const rawText = listRawText(screen.toJSON());
  await cleanupAsync();
  // RTK Query ends the subscriptions of unmounted screens on a timer.
  await jest.runOnlyPendingTimersAsync();

  expect(console.error.mock.calls.map((call) => format(...call))).toEqual([]);
  expect(rawText).toEqual([]);
});

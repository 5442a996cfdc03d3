// Every operation on every collection is tried by every caller, and the list of
// those allowed must be exactly the expected one.
import { describe, test } from "node:test";
import { expect } from "expect";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore";
import { CONTENT_TYPE_NAMES } from "../../domain/content/types.js";
import {
  buildItem,
  CALLER_NAMES,
  clients,
  isAllowed,
  putDocument,
} from "./rulesEnvironment.js";

const EDITORS = ["editor", "otherEditor"];
const STAFF = [...EDITORS, "handler"];

function allowReads(callers) {
  return { get: callers, list: callers };
}

function describeContentAccess(contentType, status, readers) {
  return {
    path: `${contentType}/${status}`,
    data: buildItem(contentType, { status }),
    listFilter: where("status", "==", status),
    allowed: {
      ...allowReads(readers),
      create: status === "cancelled" ? [] : ["editor"],
      update: ["editor"],
      delete: ["editor"],
    },
  };
}

const TARGETS = [
  ...CONTENT_TYPE_NAMES.flatMap((contentType) => [
    describeContentAccess(contentType, "published", CALLER_NAMES),
    describeContentAccess(contentType, "draft", EDITORS),
  ]),
  describeContentAccess("events", "cancelled", CALLER_NAMES),
  {
    path: "reports/one",
    data: { deviceId: "device" },
    listFilter: where("deviceId", "==", "device"),
    allowed: allowReads(["device", "handler"]),
  },
  {
    path: "reports/erased",
    data: { deviceId: null },
    listFilter: where("deviceId", "==", null),
    allowed: allowReads(["handler"]),
  },
  { path: "reportEvents/one", allowed: allowReads(["handler"]) },
  { path: "alerts/one", allowed: allowReads(EDITORS) },
  { path: "alertTopics/works", allowed: allowReads(CALLER_NAMES) },
  { path: "notices/emergency", allowed: { get: CALLER_NAMES } },
  {
    path: "devices/device",
    data: {
      topics: ["works"],
      masterEnabled: true,
      updatedAt: serverTimestamp(),
    },
    allowed: { get: ["device"], create: ["device"], update: ["device"] },
  },
  { path: "devices/device/inbox/one", allowed: allowReads(["device"]) },
  {
    path: "staff/colleague",
    data: { roles: ["editor"] },
    allowed: allowReads(STAFF),
  },
  { path: "images/one", allowed: {} },
  { path: "reportCounters/2027", allowed: {} },
  { path: "reportQuotas/device", allowed: {} },
  { path: "serverCache/forecast", allowed: {} },
  { path: "unknownCollection/one", allowed: {} },
];

async function listAllowedCallers(runOperation, restoreState) {
  const allowedCallers = [];
  await restoreState?.();
  for (const name of CALLER_NAMES) {
    if (!(await isAllowed(runOperation(clients[name], name)))) continue;
    allowedCallers.push(name);
    await restoreState?.();
  }
  return allowedCallers;
}

for (const {
  path,
  data = { deviceId: "device", ownerId: "editor" },
  listFilter,
  allowed,
} of TARGETS) {
  const operations = {
    get: (client) => getDoc(doc(client, path)),
    list: (client) =>
      getDocs(
        listFilter
          ? query(doc(client, path).parent, listFilter)
          : doc(client, path).parent,
      ),
    create: (client) => setDoc(doc(client, path), data),
    update: (client) => setDoc(doc(client, path), data),
    delete: (client) => deleteDoc(doc(client, path)),
  };

  describe(path, () => {
    for (const [name, runOperation] of Object.entries(operations)) {
      const expectedCallers = allowed[name] ?? [];
      test(`${name} is allowed for [${expectedCallers}] only`, async () => {
        const restoreState = () =>
          putDocument(path, name === "create" ? null : data);
        expect(await listAllowedCallers(runOperation, restoreState)).toEqual(
          expectedCallers,
        );
      });
    }
  });
}

test("only a handler can query the report inbox", async () => {
  expect(
    await listAllowedCallers((client) =>
      getDocs(collection(client, "reports")),
    ),
  ).toEqual(["handler"]);
});

test("nobody can give themselves a role", async () => {
  const grantRoles = (client, uid) =>
    setDoc(doc(client, "staff", uid), { roles: ["editor", "handler"] });
  expect(await listAllowedCallers(grantRoles)).toEqual([]);
});

for (const contentType of CONTENT_TYPE_NAMES) {
  test(`only editors can list ${contentType} without a status filter`, async () => {
    expect(
      await listAllowedCallers((client) =>
        getDocs(collection(client, contentType)),
      ),
    ).toEqual(EDITORS);
  });

  test(`only editors can create ${contentType} in their own name`, async () => {
    const createItem = (client, uid) =>
      setDoc(
        doc(collection(client, contentType)),
        buildItem(contentType, { ownerId: uid }),
      );
    expect(await listAllowedCallers(createItem)).toEqual(EDITORS);
  });

  test(`an owner of ${contentType} who is no longer an editor cannot delete it`, async () => {
    async function deleteOwnItem(client, uid) {
      await putDocument(
        `${contentType}/${uid}`,
        buildItem(contentType, { ownerId: uid }),
      );
      await deleteDoc(doc(client, contentType, uid));
    }
    expect(await listAllowedCallers(deleteOwnItem)).toEqual(EDITORS);
  });
}

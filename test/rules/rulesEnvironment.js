import "../emulator/environment.js";
import fs from "node:fs";
import { after } from "node:test";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from "firebase/firestore";
import { buildContentData } from "../../domain/content/document.js";
import { CONTENT_TYPES } from "../../domain/content/types.js";
import { convertInstantsToDates } from "../../domain/documents.js";
import { STAFF_ROLES } from "../../domain/staff.js";
import { getPastAuthTime } from "../support/backend.js";
import { CONTENT_FIELDS } from "../support/fixtures.js";

// A caller's name is also its uid.
const CALLERS = {
  nobody: null,
  device: {},
  otherDevice: {},
  selfRegistered: {
    claims: { email: "someone@example.org", email_verified: true },
  },
  editor: {
    claims: { roles: ["editor"], auth_time: getPastAuthTime(29) },
    documentRoles: ["editor"],
  },
  otherEditor: { claims: { roles: ["editor"] }, documentRoles: ["editor"] },
  handler: { claims: { roles: ["handler"] }, documentRoles: ["handler"] },
  removedRole: { claims: { roles: STAFF_ROLES }, documentRoles: [] },
  removedMember: { claims: { roles: STAFF_ROLES } },
  missingClaim: { documentRoles: STAFF_ROLES },
  expiredSession: {
    claims: { roles: STAFF_ROLES, auth_time: getPastAuthTime(30.01) },
    documentRoles: STAFF_ROLES,
  },
};

export const CALLER_NAMES = Object.keys(CALLERS);

setLogLevel("silent");
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${process.pid}`,
  firestore: {
    rules: fs.readFileSync(
      new URL("../../firestore.rules", import.meta.url),
      "utf8",
    ),
  },
});
after(() => environment.cleanup());

/** Sets the document at `path`, or deletes it if `data` is null, bypassing the rules. */
export function putDocument(path, data) {
  return environment.withSecurityRulesDisabled((context) => {
    const reference = doc(context.firestore(), path);
    return data ? setDoc(reference, data) : deleteDoc(reference);
  });
}

/** A Firestore client for each caller. */
export const clients = {};
for (const [name, caller] of Object.entries(CALLERS)) {
  const context = caller
    ? environment.authenticatedContext(name, {
        auth_time: getPastAuthTime(0),
        ...caller.claims,
      })
    : environment.unauthenticatedContext();
  clients[name] = context.firestore();
  if (caller?.documentRoles)
    await putDocument(`staff/${name}`, { roles: caller.documentRoles });
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

/** Builds a valid draft owned by "editor", then applies `overrides` without validating them. */
export function buildItem(contentType, overrides = {}) {
  return {
    ...buildContentData(contentType, CONTENT_FIELDS[contentType]),
    ...(CONTENT_TYPES[contentType].isOrdered && { order: 1 }),
    status: "draft",
    ownerId: "editor",
    updatedAt: serverTimestamp(),
    ...convertInstantsToDates(overrides),
  };
}

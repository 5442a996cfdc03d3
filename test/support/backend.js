// Administrative access to the emulators, and calls to the functions as any user.
import "../emulator/environment.js";
import { randomUUID } from "node:crypto";
import { parseSnapshot } from "../../domain/documents.js";
import { DAY_MS } from "../../domain/townTime.js";
import { adminAuth, firestore } from "../../functions/src/common/admin.js";
import { getFunctionsUrl, PROJECT_ID } from "../emulator/addresses.js";

export { adminAuth, firestore };

const FIRESTORE_ADMIN_URL = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}`;
export const AUTH_URL = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
export const AUTH_ADMIN_URL = `${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}`;

export async function resetBackend() {
  for (const url of [
    `${FIRESTORE_ADMIN_URL}/databases/(default)/documents`,
    `${AUTH_ADMIN_URL}/accounts`,
  ]) {
    const response = await fetch(url, { method: "DELETE" });
    if (!response.ok)
      throw new Error(`DELETE ${url} returned ${response.status}.`);
  }
}

export async function readDocument(path) {
  return parseSnapshot(await firestore.doc(path).get());
}

export async function readCollection(path) {
  return (await firestore.collection(path).get()).docs.map(parseSnapshot);
}

export async function countDocuments(collectionId) {
  return (await firestore.collectionGroup(collectionId).count().get()).data()
    .count;
}

/** Returns the `auth_time` claim of a sign-in `dayCount` days ago. */
export function getPastAuthTime(dayCount) {
  return Math.floor((Date.now() - dayCount * DAY_MS) / 1000);
}

/** Builds an unsigned ID token, which only the emulators accept. */
export function buildIdToken(uid, claims = {}) {
  const issuedAt = getPastAuthTime(0);
  const payload = {
    iss: `https://securetoken.google.com/${PROJECT_ID}`,
    aud: PROJECT_ID,
    sub: uid,
    user_id: uid,
    iat: issuedAt,
    exp: issuedAt + 3600,
    auth_time: issuedAt,
    firebase: { identities: {}, sign_in_provider: "password" },
    ...claims,
  };
  const encodePart = (part) =>
    Buffer.from(JSON.stringify(part)).toString("base64url");
  return `${encodePart({ alg: "none", typ: "JWT" })}.${encodePart(payload)}.`;
}

/** Creates an account without a staff document, and returns `{uid, idToken}`. */
export async function createUser(claims) {
  const { uid } = await adminAuth.createUser({});
  return { uid, idToken: buildIdToken(uid, claims) };
}

export async function createStaff(roles, claims) {
  const user = await createUser({ roles, ...claims });
  await firestore
    .doc(`staff/${user.uid}`)
    .set({ email: `${randomUUID()}@example.org`, roles });
  return user;
}

function buildAuthHeaders(user) {
  return user ? { Authorization: `Bearer ${user.idToken}` } : {};
}

export async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls a callable as `user`, or signed out if null. Rejects with `{status, reason, ...details}`. */
export async function callFunction(user, name, data = {}) {
  const { result, error } = await postJson(
    `${getFunctionsUrl()}/${name}`,
    { data },
    buildAuthHeaders(user),
  );
  if (error)
    throw Object.assign(new Error(error.message), error.details, {
      status: error.status,
    });
  return result;
}

export function fetchImage(imageUrl, { size = "full", user } = {}) {
  return fetch(`${getFunctionsUrl()}/${imageUrl}&size=${size}`, {
    headers: buildAuthHeaders(user),
  });
}

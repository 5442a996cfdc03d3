// Callables are called through their documented HTTP protocol with axios. The
// Firebase SDK leaves a timed-out request open and reports no network as "internal".
import axios from "axios";
import { AppError } from "../../domain/AppError.js";
import { ensureDeviceUser } from "./deviceIdentity.js";
import { rejectOnTimeout } from "./errors.js";

const DEFAULT_TIMEOUT_MS = 15_000;
const SLOW_UPLOAD_CHARACTERS_PER_MS = 15;

/** Returns a timeout that lets `base64Texts` upload over a slow mobile link. */
export function getUploadTimeout(base64Texts) {
  const characterCount = base64Texts.reduce(
    (total, text) => total + text.length,
    0,
  );
  return (
    DEFAULT_TIMEOUT_MS +
    Math.round(characterCount / SLOW_UPLOAD_CHARACTERS_PER_MS)
  );
}

function convertHttpError({ response }) {
  if (!response?.status) return new AppError("unreachable");
  const details = response.data?.error?.details;
  // The platform rejects an expired token before the function runs, so without a reason.
  if (response.status === 401)
    return new AppError("denied", details ?? { reason: "signInRequired" });
  // Any other answer without a reason comes from a proxy or the platform, and is not a refusal.
  if (!details?.reason || response.status >= 500)
    return new AppError("failed", details);
  return new AppError(response.status === 403 ? "denied" : "refused", details);
}

export async function requestFunction(connection, name, options) {
  try {
    const url = `${connection.functionsUrl}/${name}`;
    return (await axios({ url, timeout: DEFAULT_TIMEOUT_MS, ...options })).data;
  } catch (error) {
    throw convertHttpError(error);
  }
}

async function callFunction(connection, user, name, data, options) {
  async function sendRequest(forceTokenRefresh) {
    const idToken = await rejectOnTimeout(
      user.getIdToken(forceTokenRefresh),
      DEFAULT_TIMEOUT_MS,
      "unreachable",
    );
    const body = await requestFunction(connection, name, {
      ...options,
      method: "POST",
      headers: { Authorization: `Bearer ${idToken}` },
      data: { data },
    });
    // A captive portal answers 200 with its own page.
    if (!body?.result) throw new AppError("unreachable");
    return body.result;
  }

  try {
    return await sendRequest(false);
  } catch (error) {
    // After a clock change, the SDK can take an expired token for a valid one.
    if (error.details?.reason !== "signInRequired") throw error;
    return sendRequest(true);
  }
}

export async function callAsDevice(connection, name, data = {}, options = {}) {
  return callFunction(
    connection,
    await ensureDeviceUser(connection),
    name,
    data,
    options,
  );
}

export async function callAsStaff(connection, name, data = {}, options = {}) {
  const user = connection.staff.auth.currentUser;
  if (!user) throw new AppError("denied", { reason: "signInRequired" });
  return callFunction(connection, user, name, data, options);
}

import { AppError } from "../../domain/AppError.js";

const SDK_ERROR_CODES = {
  unavailable: "offline",
  "deadline-exceeded": "offline",
  "permission-denied": "denied",
  unauthenticated: "denied",
  "auth/network-request-failed": "unreachable",
  "auth/timeout": "unreachable",
};

const SIGN_IN_REASONS = {
  "auth/invalid-credential": "wrongCredentials",
  "auth/wrong-password": "wrongCredentials",
  "auth/user-not-found": "wrongCredentials",
  "auth/user-disabled": "notStaff",
  "auth/too-many-requests": "tooManyAttempts",
};

/** Converts anything thrown by a request to the serialisable `{code, reason, ...details}`. */
export function serializeError(error) {
  if (error instanceof AppError) return error.toJSON();
  const code = SDK_ERROR_CODES[error?.code] ?? "failed";
  return {
    code,
    reason: SIGN_IN_REASONS[error?.code] ?? code,
    cause: String(error),
  };
}

/** Rejects with an AppError of `code` if `promise` has not settled after `timeoutMs`. */
export function rejectOnTimeout(promise, timeoutMs, code) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError(code)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

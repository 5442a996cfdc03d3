import { emailSchema } from "./fieldSchemas.js";
import { DAY_MS } from "./townTime.js";
import { object, string } from "./validation.js";

export const STAFF_ROLES = ["editor", "handler"];

// firestore.rules repeats this duration.
const SESSION_DURATION_MS = 30 * DAY_MS;

export const passwordResetSchema = object({ email: emailSchema.required() });
export const signInSchema = passwordResetSchema.shape({
  password: string().required(),
});

/** `authTime` is the ID token's `auth_time` claim, in seconds. */
export function getSessionExpiry(authTime) {
  return Number(authTime) * 1000 + SESSION_DURATION_MS;
}

/** A role applies only while both the token's claim and the staff document hold it. */
export function getEffectiveRoles(claimRoles = [], documentRoles = []) {
  return STAFF_ROLES.filter(
    (role) => claimRoles.includes(role) && documentRoles.includes(role),
  );
}

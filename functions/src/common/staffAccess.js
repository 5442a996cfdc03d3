import { getEffectiveRoles, getSessionExpiry } from "../../../domain/staff.js";
import { firestore } from "./admin.js";
import { Refusal } from "./Refusal.js";

/** Returns the roles in the staff document of a decoded ID `token` whose session is current. */
export async function readStaffRoles(token) {
  const snapshot = await firestore.collection("staff").doc(token.uid).get();
  if (!snapshot.exists) throw new Refusal("permission-denied", "notStaff");
  if (Date.now() >= getSessionExpiry(token.auth_time ?? 0)) {
    throw new Refusal("unauthenticated", "sessionExpired");
  }
  return snapshot.get("roles");
}

export async function requireStaffRole(token, role) {
  const roles = getEffectiveRoles(token.roles, await readStaffRoles(token));
  if (!roles.includes(role)) throw new Refusal("permission-denied", "denied");
}

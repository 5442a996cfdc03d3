import { syncAlertTopics } from "./alerts/syncAlertTopics.js";
import { adminAuth } from "./common/admin.js";
import { defineCallable } from "./common/endpoints.js";
import { readStaffRoles } from "./common/staffAccess.js";

export const staffToken = defineCallable({}, async (_, { uid, token }) => {
  const roles = await readStaffRoles(token);
  await adminAuth.setCustomUserClaims(uid, { roles });
  // A deploy runs no code, so the first staff sign-in publishes the town's topics.
  await syncAlertTopics();
  return { roles };
});

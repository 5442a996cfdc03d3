import { randomBytes } from "node:crypto";
import { adminAuth, firestore } from "../../functions/src/common/admin.js";

const staffCollection = firestore.collection("staff");

// The staff document is searched rather than Auth, where a user can change their own address.
async function findStaffSnapshot(email) {
  const { docs } = await staffCollection.where("email", "==", email).get();
  return docs[0];
}

async function requireStaffSnapshot(email) {
  const snapshot = await findStaffSnapshot(email);
  if (!snapshot) throw new Error(`${email} is not a staff member.`);
  return snapshot;
}

/**
 * Creates the account and its staff document, and returns the uid.
 * Anyone can register an address with Firebase Auth, so an existing account is
 * deleted: its password and tokens then belong to a uid that has no role.
 */
export async function addStaffMember({
  email,
  roles,
  password = randomBytes(24).toString("base64"),
}) {
  if (await findStaffSnapshot(email)) {
    throw new Error(
      `${email} is already a staff member. Use "roles" to change their roles.`,
    );
  }
  const { users } = await adminAuth.getUsers([{ email }]);
  for (const { uid } of users) await adminAuth.deleteUser(uid);

  const { uid } = await adminAuth.createUser({ email, password });
  await staffCollection.doc(uid).create({ email, roles });
  return uid;
}

export function createPasswordLink(email) {
  return adminAuth.generatePasswordResetLink(email);
}

export async function listStaffMembers() {
  const { docs } = await staffCollection.orderBy("email").get();
  return docs.map((snapshot) => snapshot.data());
}

export async function setStaffRoles({ email, roles }) {
  const { ref } = await requireStaffSnapshot(email);
  await ref.update({ roles });
}

export async function removeStaffMember(email) {
  const { ref, id } = await requireStaffSnapshot(email);
  // Deleting the document first ends access even if the second call fails.
  await ref.delete();
  await adminAuth.deleteUsers([id]);
}

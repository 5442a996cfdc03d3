import { onAuthStateChanged, signInAnonymously } from "firebase/auth";
import { rejectOnTimeout } from "./errors.js";

const SIGN_IN_TIMEOUT_MS = 15_000;

// Two concurrent sign-ups would give the device two uids.
const pendingSignIns = new WeakMap();

async function signInDevice(auth) {
  await auth.authStateReady();
  return auth.currentUser ?? (await signInAnonymously(auth)).user;
}

/** Returns the anonymous user whose uid is the `deviceId`, creating it on first use. */
export function ensureDeviceUser({ device: { auth } }) {
  if (!pendingSignIns.has(auth)) {
    pendingSignIns.set(
      auth,
      signInDevice(auth).finally(() => pendingSignIns.delete(auth)),
    );
  }
  return rejectOnTimeout(
    pendingSignIns.get(auth),
    SIGN_IN_TIMEOUT_MS,
    "unreachable",
  );
}

/** Calls `subscribe(uid)` whenever the device gets a uid, ending the previous subscription. */
export function subscribeWithDeviceId({ device: { auth } }, subscribe) {
  let unsubscribe;
  const unsubscribeFromAuth = onAuthStateChanged(auth, (user) => {
    unsubscribe?.();
    unsubscribe = user ? subscribe(user.uid) : undefined;
  });
  return () => {
    unsubscribeFromAuth();
    unsubscribe?.();
  };
}

import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";
import { collection, doc } from "firebase/firestore";
import { getSessionExpiry } from "../../domain/staff.js";
import { MINUTE_MS } from "../../domain/townTime.js";
import { serializeError } from "./errors.js";
import { callAsStaff } from "./functions.js";
import { fetchDocuments, subscribeToServer } from "./reads.js";

const VERIFICATION_RETRY_DELAY_MS = 5000;

export async function signInStaff({ staff }, { email, password }) {
  await signInWithEmailAndPassword(staff.auth, email, password);
}

export function signOutStaff({ staff }) {
  return signOut(staff.auth);
}

export async function requestPasswordReset({ staff }, { email, language }) {
  staff.auth.languageCode = language;
  try {
    await sendPasswordResetEmail(staff.auth, email);
  } catch (error) {
    // The screen must not reveal which addresses have an account.
    if (error.code !== "auth/user-not-found") throw error;
  }
}

/** Returns the e-mail address of each staff member, keyed by uid. */
export async function fetchStaffEmails({ staff }) {
  const members = await fetchDocuments(collection(staff.firestore, "staff"));
  return Object.fromEntries(members.map(({ id, email }) => [id, email]));
}

function watchSignedInUser(connection, user, { onMember, onOffline, onEnd }) {
  let isWatching = true;
  let isVerified = false;
  let retryTimer;
  let expiresAt = Infinity;

  async function handleStaffDocument(member) {
    if (!member) return onEnd("notStaff");
    const { claims } = await user.getIdTokenResult();
    expiresAt = getSessionExpiry(claims.auth_time);
    if (Date.now() >= expiresAt) return onEnd("sessionExpired");

    if (member.roles.some((role) => !claims.roles?.includes(role))) {
      await callAsStaff(connection, "staffToken");
      await user.getIdToken(true);
    }
    isVerified = true;
    if (isWatching) onMember(member);
  }

  function handleError(error) {
    if (!isWatching) return;
    const { code, reason } = serializeError(error);
    // The rules deny a user their own staff document only once the session is too old.
    if (code === "denied")
      onEnd(reason === "denied" ? "sessionExpired" : reason);
    else if (!isVerified) onOffline();
  }

  function verifyWithRetry(member) {
    clearTimeout(retryTimer);
    handleStaffDocument(member).catch((error) => {
      if (isWatching)
        retryTimer = setTimeout(
          () => verifyWithRetry(member),
          VERIFICATION_RETRY_DELAY_MS,
        );
      handleError(error);
    });
  }

  const unsubscribe = subscribeToServer(
    doc(connection.staff.firestore, "staff", user.uid),
    {
      onData: verifyWithRetry,
      onError: handleError,
    },
  );
  // Polled, because setTimeout cannot wait 30 days.
  const expiryTimer = setInterval(() => {
    if (Date.now() >= expiresAt) onEnd("sessionExpired");
  }, MINUTE_MS);

  return () => {
    isWatching = false;
    unsubscribe();
    clearTimeout(retryTimer);
    clearInterval(expiryTimer);
  };
}

/**
 * Reports each state of the staff session to `onChange`, as `{status, member, endReason}`.
 * Signs out when the session is 30 days old or the staff document is removed.
 */
export function watchStaffSession(connection, onChange) {
  let stopWatchingUser;
  let endReason = null;

  const unsubscribeFromAuth = onAuthStateChanged(
    connection.staff.auth,
    (user) => {
      stopWatchingUser?.();
      if (!user) return onChange({ status: "signedOut", endReason });

      endReason = null;
      onChange({ status: "verifying" });
      stopWatchingUser = watchSignedInUser(connection, user, {
        onMember: (member) => onChange({ status: "signedIn", member }),
        onOffline: () =>
          onChange({ status: "offline", member: { id: user.uid, roles: [] } }),
        onEnd: (reason) => {
          endReason = reason;
          signOutStaff(connection);
        },
      });
    },
  );

  return () => {
    unsubscribeFromAuth();
    stopWatchingUser?.();
  };
}

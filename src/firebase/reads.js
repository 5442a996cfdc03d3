// Offline, the SDK answers from its empty cache as if nothing existed. These
// functions accept only the server's answers, so a stored copy is never wiped.
import {
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from "firebase/firestore";
import { AppError } from "../../domain/AppError.js";
import { parseSnapshot } from "../../domain/documents.js";
import { listFirestores } from "./connection.js";
import { rejectOnTimeout } from "./errors.js";

const READ_TIMEOUT_MS = 30_000;
const LISTENER_RESTART_DELAY_MS = 30_000;

export function limitReadTime(promise) {
  return rejectOnTimeout(promise, READ_TIMEOUT_MS, "offline");
}

export async function fetchSnapshots(query) {
  return (await limitReadTime(getDocsFromServer(query))).docs;
}

export async function fetchDocuments(query) {
  return (await fetchSnapshots(query)).map(parseSnapshot);
}

export function fetchSnapshot(reference) {
  return limitReadTime(getDocFromServer(reference));
}

export async function fetchCount(query) {
  return (await limitReadTime(getCountFromServer(query))).data().count;
}

/**
 * Listens to a document or a query, and returns the unsubscribe function.
 * An error does not end the subscription: data follows once its cause is gone.
 */
export function subscribeToServer(target, { onData, onError = () => {} }) {
  function handleSnapshot(snapshot) {
    const data = snapshot.docs
      ? snapshot.docs.map(parseSnapshot)
      : parseSnapshot(snapshot);
    if (!snapshot.metadata.fromCache) onData(data);
    // The SDK raises an empty cached snapshot only once it has given up on the server.
    else if (data === null || snapshot.empty) onError(new AppError("offline"));
  }

  let unsubscribe;
  let restartTimer;

  // The SDK ends a listener on any error, including a temporary one such as an exhausted quota.
  function handleError(error) {
    restartTimer = setTimeout(startListener, LISTENER_RESTART_DELAY_MS);
    onError(error);
  }

  function startListener() {
    unsubscribe = onSnapshot(
      target,
      { includeMetadataChanges: true },
      handleSnapshot,
      handleError,
    );
  }

  startListener();
  return () => {
    clearTimeout(restartTimer);
    unsubscribe();
  };
}

// Both are queued in one tick: a read queued between them would fail as offline.
function resetBackoff(firestore) {
  return Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/** Reconnects now rather than after the SDK's back-off of up to a minute. Rejects while offline. */
export async function reconnectFirestore(connection) {
  const [publicFirestore, ...sessionFirestores] = listFirestores(connection);
  await resetBackoff(publicFirestore);
  await fetchSnapshot(doc(publicFirestore, "alertTopics/emergency"));
  // Not awaited: these wait for Auth, which can be slow on its own.
  sessionFirestores.forEach(resetBackoff);
}

import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { MINUTE_MS } from "../../domain/townTime.js";
import { reconnectFirestore } from "../firebase/reads.js";
import { api } from "../redux/api.js";
import {
  connectionLost,
  connectionRestored,
  selectIsOffline,
} from "../redux/connectivitySlice.js";
import { observeStore } from "../redux/observeStore.js";

const PROBE_INTERVAL_MS = 3000;
const FOREGROUND_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Keeps `isOffline` true from the loss of the network, or a failed read, until
 * Firestore answers a probe. Active queries are then fetched again.
 */
export function watchConnectivity({
  store,
  connection,
  onReconnect,
  onForeground,
}) {
  let isNetworkAbsent = false;
  let probeTimer;
  let lastSyncAt = Date.now();

  async function probeServer() {
    try {
      await reconnectFirestore(connection);
      if (!isNetworkAbsent) store.dispatch(connectionRestored());
    } catch {
      scheduleProbe(PROBE_INTERVAL_MS);
    }
  }

  function scheduleProbe(delayMs) {
    clearTimeout(probeTimer);
    const canProbe = !isNetworkAbsent && AppState.currentState !== "background";
    if (canProbe && selectIsOffline(store.getState()))
      probeTimer = setTimeout(probeServer, delayMs);
  }

  function refetchQueries() {
    lastSyncAt = Date.now();
    store.dispatch(api.util.invalidateTags(["ServerData"]));
  }

  const unsubscribeFromStore = observeStore(
    store,
    selectIsOffline,
    (isOffline) => {
      scheduleProbe(PROBE_INTERVAL_MS);
      if (isOffline) return;
      refetchQueries();
      onReconnect();
    },
  );

  // By default NetInfo checks reachability against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    isNetworkAbsent = isConnected === false;
    if (isNetworkAbsent) store.dispatch(connectionLost());
    scheduleProbe(0);
  });

  const appStateSubscription = AppState.addEventListener(
    "change",
    (appState) => {
      if (appState !== "active") return;
      // iOS reports no network change that happens in the background, so the probe decides.
      isNetworkAbsent = false;
      scheduleProbe(0);
      if (Date.now() - lastSyncAt > FOREGROUND_SYNC_INTERVAL_MS)
        refetchQueries();
      onForeground();
    },
  );

  return () => {
    clearTimeout(probeTimer);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

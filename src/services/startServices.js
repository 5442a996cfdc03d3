import { watchStaffSession } from "../firebase/staffSession.js";
import { selectSubscription } from "../redux/alertSettingsSlice.js";
import { observeStore } from "../redux/observeStore.js";
import { staffSessionChanged } from "../redux/staffSessionSlice.js";
import { reportsRecord } from "../storage/residentRecords.js";
import { receiveAlerts } from "./alertReception.js";
import { syncRegistration } from "./alertRegistration.js";
import { watchConnectivity } from "./connectivity.js";
import { resetInterruptedPicker } from "./photoPicker.js";

const REGISTRATION_RETRY_DELAY_MS = 30_000;

/** Starts the background work, once the first screen is drawn. Returns the function that stops it. */
export function startServices({
  store,
  connection,
  outbox,
  platform,
  pushService,
}) {
  let isPushRegistered = false;
  let retryTimer;

  async function syncPushService() {
    if (!isPushRegistered) await pushService.register();
    isPushRegistered = true;
    const { topics, masterEnabled } = selectSubscription(store.getState());
    await pushService.setTopics(topics, masterEnabled);
  }

  function syncSubscription() {
    Promise.all([
      syncRegistration({ store, connection }),
      pushService && syncPushService(),
    ]).catch(() => {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(syncSubscription, REGISTRATION_RETRY_DELAY_MS);
    });
  }

  const stopFunctions = [
    outbox.stop,
    ...receiveAlerts({ connection, store }),
    () => clearTimeout(retryTimer),
    observeStore(store, selectSubscription, syncSubscription),
    watchStaffSession(connection, (session) => {
      store.dispatch(staffSessionChanged(session));
      // An export is staff data. A browser keeps no copy of it.
      if (session.status === "signedOut") platform.deleteSharedFiles?.();
    }),
    watchConnectivity({
      store,
      connection,
      onReconnect: () => {
        outbox.restart();
        syncSubscription();
      },
      onForeground: () => {
        outbox.flush();
        syncSubscription();
      },
    }),
  ];

  resetInterruptedPicker();
  outbox.start();
  outbox.prune(reportsRecord.read().map((report) => report.id));
  syncSubscription();
  return () => stopFunctions.forEach((stop) => stop());
}

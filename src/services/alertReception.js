import {
  acceptsTopic,
  EMERGENCY_BANNER_MS,
  INBOX_RETENTION_MS,
} from "../../domain/alerts.js";
import { mergeById } from "../../domain/lists.js";
import {
  subscribeToEmergency,
  subscribeToInbox,
} from "../firebase/deviceData.js";
import { inboxRecord } from "../storage/residentRecords.js";
import { selectSubscription } from "../redux/alertSettingsSlice.js";
import { observeStore } from "../redux/observeStore.js";

// The device's choices are applied here too, because the server may not have them yet.
function storeEntries(arrivedEntries, store) {
  const subscription = selectSubscription(store.getState());
  const { entries, cursor } = inboxRecord.read();
  const acceptedEntries = arrivedEntries.filter(({ topicKey }) =>
    acceptsTopic(subscription, topicKey),
  );
  inboxRecord.write({
    entries: mergeById(entries, acceptedEntries)
      .filter(({ sentAt }) => sentAt > Date.now() - INBOX_RETENTION_MS)
      .sort((a, b) => b.sentAt - a.sentAt),
    cursor: Math.max(
      cursor,
      ...arrivedEntries.map(({ deliveredAt = 0 }) => deliveredAt),
    ),
  });
}

function followInbox({ connection, store }) {
  return subscribeToInbox(connection, inboxRecord.read().cursor, {
    onData(entries) {
      const newEntries = entries.filter(
        ({ deliveredAt }) => deliveredAt > inboxRecord.read().cursor,
      );
      if (newEntries.length > 0) storeEntries(newEntries, store);
    },
  });
}

// The public copy reaches a device that is not registered yet. It shares its id with the inbox entry.
function followEmergency({ connection, store }) {
  let latestNotice = null;

  function storeLatestNotice() {
    if (
      !latestNotice ||
      latestNotice.sentAt <= Date.now() - EMERGENCY_BANNER_MS
    )
      return;
    const { alertId, ...alert } = latestNotice;
    storeEntries([{ ...alert, id: alertId }], store);
  }

  function onData(notice) {
    latestNotice = notice;
    storeLatestNotice();
  }

  // An emergency that arrived while the master switch was off shows when it is switched on.
  return [
    subscribeToEmergency(connection, { onData }),
    observeStore(store, selectSubscription, storeLatestNotice),
  ];
}

/** Copies arriving alerts to the stored inbox. Returns the functions that stop it. */
export function receiveAlerts(services) {
  return [followInbox(services), ...followEmergency(services)];
}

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
import { selectSubscription } from "./alertSettingsSlice.js";
import { api } from "./api.js";
import { defineDeviceQuery } from "./storedQuery.js";

// The device's choices are applied here too, because the server may not have them yet.
function storeEntries(arrivedEntries, subscription) {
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

function followInbox(connection, getSubscription) {
  return subscribeToInbox(connection, inboxRecord.read().cursor, {
    onData(entries) {
      const newEntries = entries.filter(
        ({ deliveredAt }) => deliveredAt > inboxRecord.read().cursor,
      );
      if (newEntries.length > 0) storeEntries(newEntries, getSubscription());
    },
  });
}

// The public copy reaches a device that is not registered yet. It shares its id with the inbox entry.
function followEmergency(connection, getSubscription) {
  return subscribeToEmergency(connection, {
    onData(notice) {
      if (!notice || notice.sentAt <= Date.now() - EMERGENCY_BANNER_MS) return;
      const { alertId, ...alert } = notice;
      storeEntries([{ ...alert, id: alertId }], getSubscription());
    },
  });
}

export const { useGetInboxQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getInbox: build.query(
      defineDeviceQuery({
        read: () => inboxRecord.read().entries,
        subscribe({ connection }, onChange, getState) {
          const getSubscription = () => selectSubscription(getState());
          return [
            inboxRecord.subscribe(onChange),
            followInbox(connection, getSubscription),
            followEmergency(connection, getSubscription),
          ];
        },
      }),
    ),
  }),
});

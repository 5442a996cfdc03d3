import { callAsDevice } from "../firebase/functions.js";
import { clearStoredContent } from "../storage/contentRecords.js";
import { inboxRecord, reportsRecord } from "../storage/residentRecords.js";
import { registrationChanged } from "./alertSettingsSlice.js";
import { api } from "./api.js";
import { deviceErased } from "./deviceErased.js";

const ERASURE_TIMEOUT_MS = 60_000;

// The anonymous uid stays: it carries the daily limit, and nothing else refers to it any more.
async function eraseDevice(connection, { outbox, platform }) {
  // A report sent during the erasure would survive it.
  outbox.stop();
  try {
    await callAsDevice(
      connection,
      "eraseDeviceData",
      {},
      { timeout: ERASURE_TIMEOUT_MS },
    );
    await Promise.all(outbox.list().map((entry) => outbox.remove(entry.id)));
  } finally {
    outbox.start();
  }
  await platform.photoStore.clear();
  reportsRecord.clear();
  inboxRecord.write({ ...inboxRecord.read(), entries: [] });
  clearStoredContent();
}

export const { useEraseDeviceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    eraseDevice: build.mutation({
      async queryFn(_, { dispatch }, _extraOptions, runRequest) {
        const result = await runRequest(eraseDevice);
        // A call that fails may still have deleted the registration.
        dispatch(result.error ? registrationChanged(null) : deviceErased());
        return result;
      },
      invalidatesTags: ["ServerData"],
    }),
  }),
});

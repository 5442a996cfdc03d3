import { inboxRecord } from "../storage/residentRecords.js";
import { api } from "./api.js";
import { defineDeviceQuery } from "./storedQuery.js";

export const { useGetInboxQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getInbox: build.query(
      defineDeviceQuery({
        read: () => inboxRecord.read().entries,
        subscribe: (_, onChange) => [inboxRecord.subscribe(onChange)],
      }),
    ),
  }),
});

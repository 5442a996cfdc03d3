import { subscribeToSentAlerts } from "../firebase/editorReads.js";
import { callAsStaff } from "../firebase/functions.js";
import { api, defineServerQuery } from "./api.js";
import { defineLiveListQuery } from "./liveQuery.js";
import { defineStaffCall } from "./staffApi.js";

// Slightly above the function's own timeout.
const DELIVERY_TIMEOUT_MS = 550_000;

export const {
  useGetSentAlertsQuery,
  useCountAlertRecipientsQuery,
  useSendAlertMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getSentAlerts: build.query(defineLiveListQuery(subscribeToSentAlerts)),
    countAlertRecipients: build.query(
      defineServerQuery((connection, topicKey) =>
        callAsStaff(connection, "countAlertRecipients", { topicKey }),
      ),
    ),
    sendAlert: build.mutation(
      defineStaffCall("sendAlert", { timeout: DELIVERY_TIMEOUT_MS }),
    ),
  }),
});

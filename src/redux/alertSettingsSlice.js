import { createSelector, createSlice } from "@reduxjs/toolkit";
import { isTopicLocked, TOPIC_KEYS } from "../../domain/alerts.js";
import { deviceErased } from "./deviceErased.js";

// Disabled topics are stored rather than enabled ones, so that a new topic starts switched on.
const initialState = {
  masterEnabled: true,
  disabledTopics: [],
  registration: null,
  isErased: false,
};

export const alertSettingsSlice = createSlice({
  name: "alertSettings",
  initialState,
  reducers: {
    masterSwitched(state, { payload: isEnabled }) {
      state.masterEnabled = isEnabled;
      state.isErased = false;
    },
    topicSwitched(state, { payload: { topicKey, isEnabled } }) {
      state.disabledTopics = state.disabledTopics.filter(
        (key) => key !== topicKey,
      );
      if (!isEnabled) state.disabledTopics.push(topicKey);
    },
    registrationChanged(state, { payload: registration }) {
      state.registration = registration;
    },
  },
  // An erased device stays unregistered until the resident switches alerts on again.
  extraReducers: (builder) =>
    builder.addCase(deviceErased, () => ({
      ...initialState,
      masterEnabled: false,
      isErased: true,
    })),
});

export const { masterSwitched, topicSwitched, registrationChanged } =
  alertSettingsSlice.actions;

export const selectSubscription = createSelector(
  [
    (state) => state.alertSettings.masterEnabled,
    (state) => state.alertSettings.disabledTopics,
  ],
  (masterEnabled, disabledTopics) => ({
    masterEnabled,
    topics: TOPIC_KEYS.filter(
      (key) => isTopicLocked(key) || !disabledTopics.includes(key),
    ),
  }),
);

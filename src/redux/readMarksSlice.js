import { createSlice } from "@reduxjs/toolkit";
import { deviceErased } from "./deviceErased.js";

const initialState = {
  readAlertIds: [],
  dismissedEmergencyId: null,
  readHistoryLengths: {},
};

export const readMarksSlice = createSlice({
  name: "readMarks",
  initialState,
  reducers: {
    alertRead(state, { payload: alertId }) {
      state.readAlertIds.push(alertId);
    },
    // Replacing the list also drops the ids of expired alerts.
    inboxRead(state, { payload: alertIds }) {
      state.readAlertIds = alertIds;
    },
    emergencyDismissed(state, { payload: alertId }) {
      state.dismissedEmergencyId = alertId;
    },
    reportRead(state, { payload: { reportId, historyLength } }) {
      state.readHistoryLengths[reportId] = historyLength;
    },
  },
  extraReducers: (builder) => builder.addCase(deviceErased, () => initialState),
});

export const { alertRead, inboxRead, emergencyDismissed, reportRead } =
  readMarksSlice.actions;
export const selectReadMarks = readMarksSlice.selectSlice;

import { createSlice } from "@reduxjs/toolkit";
import { deviceErased } from "./deviceErased.js";

// The form is remounted, empty, whenever `resetCount` changes.
function resetDraft(state) {
  return { values: null, resetCount: state.resetCount + 1 };
}

export const reportDraftSlice = createSlice({
  name: "reportDraft",
  initialState: { values: null, resetCount: 0 },
  reducers: {
    reportDraftChanged(state, { payload: values }) {
      state.values = values;
    },
    reportDraftCleared: resetDraft,
  },
  extraReducers: (builder) => builder.addCase(deviceErased, resetDraft),
});

export const { reportDraftChanged, reportDraftCleared } =
  reportDraftSlice.actions;
export const selectReportDraft = reportDraftSlice.selectSlice;

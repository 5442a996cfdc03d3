// The fields that a staff member has typed and not saved, per form. They survive
// a session's end but not a sign-out, and are the only staff data on the device.
import { createSlice } from "@reduxjs/toolkit";
import { createTransform } from "redux-persist";
import { mapValues } from "../../domain/objects.js";

export const unsavedEditsSlice = createSlice({
  name: "unsavedEdits",
  initialState: { byStaffId: {} },
  reducers: {
    editsChanged(state, { payload: { staffId, formKey, edits } }) {
      const { [formKey]: _previousEdits, ...forms } =
        state.byStaffId[staffId] ?? {};
      if (Object.keys(edits).length > 0) forms[formKey] = edits;

      if (Object.keys(forms).length > 0) state.byStaffId[staffId] = forms;
      else delete state.byStaffId[staffId];
    },
    allEditsDiscarded(state, { payload: staffId }) {
      delete state.byStaffId[staffId];
    },
  },
  selectors: {
    selectUnsavedForms: (state, staffId) => state.byStaffId[staffId],
  },
});

export const { editsChanged, allEditsDiscarded } = unsavedEditsSlice.actions;
export const { selectUnsavedForms } = unsavedEditsSlice.selectors;

function omitReportForms(forms) {
  return Object.fromEntries(
    Object.entries(forms).filter(
      ([formKey]) => !formKey.startsWith("reports/"),
    ),
  );
}

/** Keeps replies and notes in memory only, because they can concern a resident. */
export const reportFormsTransform = createTransform(
  (byStaffId) => mapValues(byStaffId, omitReportForms),
  null,
  { whitelist: ["byStaffId"] },
);

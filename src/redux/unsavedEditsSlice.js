// The fields that an editor has typed and not saved, per form. This is the only
// staff data on the device; it survives a session's end but not a sign-out.
import { createSlice } from "@reduxjs/toolkit";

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

import { createSlice } from "@reduxjs/toolkit";

export const staffSessionSlice = createSlice({
  name: "staffSession",
  // `status` is "restoring", "signedOut", "verifying", "offline" or "signedIn".
  initialState: { status: "restoring" },
  reducers: {
    // While a stored session is verified, it stays "restoring" and the sign-in form stays hidden.
    staffSessionChanged: (state, { payload: session }) =>
      state.status === "restoring" && session.status === "verifying"
        ? state
        : session,
  },
  selectors: { selectStaffMember: (state) => state.member },
});

export const { staffSessionChanged } = staffSessionSlice.actions;
export const { selectStaffMember } = staffSessionSlice.selectors;
export const selectStaffSession = staffSessionSlice.selectSlice;

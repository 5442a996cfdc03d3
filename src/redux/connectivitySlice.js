import { createSlice, isRejectedWithValue } from "@reduxjs/toolkit";

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOffline: false },
  reducers: {
    connectionLost: () => ({ isOffline: true }),
    connectionRestored: () => ({ isOffline: false }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isRejectedWithValue, (state, { payload: error }) => {
      if (error.code === "offline") state.isOffline = true;
    }),
  selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { connectionLost, connectionRestored } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;

import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { createAsyncAdapter, deviceStorage } from "../storage/instances.js";
import { alertSettingsSlice } from "./alertSettingsSlice.js";
import { api } from "./api.js";
import { connectivitySlice } from "./connectivitySlice.js";
import { preferencesSlice } from "./preferencesSlice.js";
import { readMarksSlice } from "./readMarksSlice.js";
import { reportDraftSlice } from "./reportDraftSlice.js";
import { staffSessionSlice } from "./staffSessionSlice.js";
import {
  reportFormsTransform,
  unsavedEditsSlice,
} from "./unsavedEditsSlice.js";

const PERSISTED_SLICES = [
  alertSettingsSlice,
  preferencesSlice,
  readMarksSlice,
  reportDraftSlice,
  unsavedEditsSlice,
];

// One key per slice, so that a damaged slice alone falls back to its initial state.
function persistSlice({ name, reducer }) {
  const config = {
    key: name,
    version: 1,
    storage: createAsyncAdapter(deviceStorage),
    transforms: [reportFormsTransform],
    // On a slow start, the default timeout would overwrite stored state with initial state.
    timeout: 0,
  };
  return { [name]: persistReducer(config, reducer) };
}

export function createAppStore(services) {
  const store = configureStore({
    reducer: combineSlices(
      api,
      connectivitySlice,
      staffSessionSlice,
      ...PERSISTED_SLICES.map(persistSlice),
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, and it can hold thousands of items.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}

import { getReactNativePersistence } from "firebase/auth";
import { createAsyncAdapter, identityStorage } from "../storage/instances.js";

export const phonePersistence = getReactNativePersistence(
  createAsyncAdapter(identityStorage),
);

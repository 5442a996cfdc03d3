// Separate instances are separate files, so damage to one cannot reach another.
import { createMMKV } from "react-native-mmkv";

/** Reports waiting to be sent, and the receipts of sent ones. */
export const outboxStorage = createMMKV({ id: "outbox" });
/** The resident's settings, unsent forms, reports and alerts. */
export const deviceStorage = createMMKV({ id: "device" });
/** Public content and weather. All of it can be fetched again. */
export const cacheStorage = createMMKV({ id: "cache" });
/** Firebase Auth's users, on the phone. */
export const identityStorage = createMMKV({ id: "identity" });

/** Adapts an MMKV instance to the AsyncStorage interface of redux-persist and Firebase Auth. */
export function createAsyncAdapter(storage) {
  return {
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.remove(key),
  };
}

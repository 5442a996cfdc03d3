import { randomUUID } from "expo-crypto";
import { clear, createStore, del, get, set } from "idb-keyval";

// MMKV is localStorage in a browser, which is too small for photos.
const database = createStore("report-photos", "photos");

export const photoStore = {
  async save(base64) {
    const photoId = randomUUID();
    await set(photoId, base64, database);
    return photoId;
  },
  readBase64: (photoId) => get(photoId, database),
  getUri: async (photoId) =>
    `data:image/jpeg;base64,${await get(photoId, database)}`,
  remove: (photoId) => del(photoId, database),
  clear: () => clear(database),
};

export function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}

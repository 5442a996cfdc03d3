import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

// Only ids are stored elsewhere: the documents directory's path changes with each iOS update.
function getPhotoDirectory() {
  return new Directory(Paths.document, "report-photos");
}

function getPhotoFile(photoId) {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

/** Keeps report photos across restarts; the picker's own files are temporary. */
export const photoStore = {
  async save(base64) {
    const photoId = randomUUID();
    const file = getPhotoFile(photoId);
    file.create({ intermediates: true });
    file.write(base64, { encoding: "base64" });
    return photoId;
  },

  async readBase64(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.base64() : undefined;
  },

  async getUri(photoId) {
    return getPhotoFile(photoId).uri;
  },

  async remove(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },

  async clear() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};

/** Deletes a copy that the picker or the encoder left in the cache. Never touches the gallery's own file. */
export function deleteTemporaryFile(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

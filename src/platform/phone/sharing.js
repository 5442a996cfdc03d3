import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Opens the share sheet. expo-sharing is not used here, because it takes only files. */
export async function shareText({ title, message }) {
  await Share.share({ title, message }, { subject: title });
  return { isCopied: false };
}

function getShareDirectory() {
  return new Directory(Paths.cache, "shared-files");
}

/** The file outlives the call, because an Android app can read it after the sheet has closed. */
export async function shareFile({ name, mimeType, text }) {
  const file = new File(getShareDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
  // The sheet does not say whether it was used or cancelled.
  return { isDownloaded: false };
}

export function deleteSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/** Returns the content of an expo-document-picker asset as base64. */
export function readPickedFile({ uri }) {
  return new File(uri).base64();
}

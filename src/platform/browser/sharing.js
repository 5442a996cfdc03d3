/** Opens the browser's share sheet or, where there is none, copies `message`. */
export async function shareText({ title, message }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message);
    return { isCopied: true };
  }
  await navigator.share({ title, text: message }).catch((error) => {
    if (error.name !== "AbortError") throw error;
  });
  return { isCopied: false };
}

export async function shareFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return { isDownloaded: true };
}

/** In a browser, expo-document-picker gives the content as a data URL. */
export async function readPickedFile({ base64 }) {
  return base64.slice(base64.indexOf(",") + 1);
}

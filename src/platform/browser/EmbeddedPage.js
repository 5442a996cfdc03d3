export function canEmbedPage() {
  return true;
}

// No `sandbox` attribute: it disables the browser's PDF viewer.
export function EmbeddedPage({ url, title }) {
  return (
    <iframe
      src={url}
      title={title}
      referrerPolicy="no-referrer"
      style={{ flex: 1, border: 0 }}
    />
  );
}

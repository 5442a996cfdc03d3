import { Platform } from "react-native";
import { WebView } from "react-native-webview";

/** Android's WebView cannot draw a PDF. */
export function canEmbedPage(url) {
  return Platform.OS !== "android" || !/\.pdf([?#]|$)/i.test(url);
}

export function EmbeddedPage({ url, title, onError }) {
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      startInLoadingState
      onError={onError}
    />
  );
}

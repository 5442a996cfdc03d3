import { Platform } from "react-native";
import { WebView } from "react-native-webview";

/** Android's WebView cannot draw a PDF. */
export function canEmbedPage(url) {
  return Platform.OS !== "android" || !/\.pdf([?#]|$)/i.test(url);
}

export function EmbeddedPage({ url, title, onError }) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      startInLoadingState
      onError={onError}
      onHttpError={onError}
      // The system can end the page's process to free memory, which leaves a blank view.
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

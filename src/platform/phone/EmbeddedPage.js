import axios from "axios";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import { Spinner } from "../../../components/Spinner.js";
import { isAllowedLink } from "../../../domain/contact.js";
import { useOpenLink } from "../../hooks/useOpenLink.js";

const CONTENT_TYPE_TIMEOUT_MS = 4000;

/** Android's WebView cannot draw a PDF. */
export function canEmbedPage(url) {
  return Platform.OS !== "android" || !/\.pdf([?#]|$)/i.test(url);
}

// A failed request proves nothing: some servers refuse HEAD.
async function isDownloadUrl(url) {
  const response = await axios
    .head(url, { timeout: CONTENT_TYPE_TIMEOUT_MS })
    .catch(() => null);
  return /pdf|octet-stream|download/i.test(response?.headers["content-type"]);
}

export function EmbeddedPage({ url, title, onError }) {
  // A PDF's address can lack ".pdf". Android's WebView would download it and stay blank, without an error.
  const [isChecking, setIsChecking] = useState(Platform.OS === "android");
  const handleCheck = useEffectEvent((isDownload) =>
    isDownload ? onError() : setIsChecking(false),
  );
  useEffect(() => {
    if (isChecking)
      isDownloadUrl(url).then((isDownload) => handleCheck(isDownload));
  }, [isChecking, url]);

  // iOS cancels a download: either the issue itself, or one started from its viewer.
  const hasLoaded = useRef(false);
  const openLink = useOpenLink();
  function handleDownload({ nativeEvent: { downloadUrl } }) {
    if (!hasLoaded.current) onError();
    else if (isAllowedLink(downloadUrl)) openLink(downloadUrl);
  }

  if (isChecking) return <Spinner />;
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      startInLoadingState
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      onError={onError}
      onHttpError={onError}
      onLoad={() => {
        hasLoaded.current = true;
      }}
      onFileDownload={handleDownload}
      // The system can end the page's process to free memory, which leaves a blank view.
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

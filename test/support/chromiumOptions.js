import { LOOPBACK_HOST } from "../emulator/addresses.js";
import { findChromium } from "../emulator/prerequisites.js";

// This list replaces Playwright's, because Chromium reads only the last --disable-features.
const DISABLED_FEATURES = [
  // Playwright depends on these being off.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
  // These would request Google's services.
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // These start extra renderers for each browser context, which takes a third of a journey's CPU time.
  "InitialWebUI",
  "PreloadTopChromeWebUI",
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
  "WebUIReloadButton",
];

export function getChromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      `--disable-features=${DISABLED_FEATURES}`,
      // No host name resolves, so the browser cannot reach beyond the computer that runs it.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}

import { registerRootComponent } from "expo";
import { App } from "../src/App.js";
import { browserPersistence } from "../src/firebase/browserPersistence.js";
import { browserPlatform } from "../src/platform/browser/index.js";
import { createEmulatorConnection } from "./emulatorConnection.js";
import { browserNotifier } from "./push/browserNotifier.js";
import { LocalPushService } from "./push/LocalPushService.js";

const connection = createEmulatorConnection({
  hostname: location.hostname,
  authPersistence: browserPersistence,
});
const pushService = new LocalPushService(browserNotifier);

// Tests, or a developer in the console, call localPush.fireAlert(payload) and localPush.tapAlert(payload).
globalThis.localPush = pushService;

registerRootComponent(() => (
  <App
    platform={browserPlatform}
    connection={connection}
    pushService={pushService}
  />
));

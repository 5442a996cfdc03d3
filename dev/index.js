import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App } from "../src/App.js";
import { phonePersistence } from "../src/firebase/phonePersistence.js";
import { phonePlatform } from "../src/platform/phone/index.js";
import { createEmulatorConnection } from "./emulatorConnection.js";
import { LocalPushService } from "./push/LocalPushService.js";
import { phoneNotifier } from "./push/phoneNotifier.js";

const connection = createEmulatorConnection({
  hostname: Constants.expoConfig.hostUri?.split(":")[0],
  authPersistence: phonePersistence,
});
const pushService = new LocalPushService(phoneNotifier);

registerRootComponent(() => (
  <App
    platform={phonePlatform}
    connection={connection}
    pushService={pushService}
  />
));

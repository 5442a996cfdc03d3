import { registerRootComponent } from "expo";
import { App } from "./src/App.js";
import { createConnection } from "./src/firebase/connection.js";
import { phonePersistence } from "./src/firebase/phonePersistence.js";
import { firebaseSettings } from "./src/firebase/settings.js";
import { phonePlatform } from "./src/platform/phone/index.js";

const connection = createConnection({
  ...firebaseSettings,
  authPersistence: phonePersistence,
});

registerRootComponent(() => (
  <App platform={phonePlatform} connection={connection} />
));

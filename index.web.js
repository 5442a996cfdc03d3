import { registerRootComponent } from "expo";
import { App } from "./src/App.js";
import { createConnection } from "./src/firebase/connection.js";
import { browserPersistence } from "./src/firebase/browserPersistence.js";
import { firebaseSettings } from "./src/firebase/settings.js";
import { browserPlatform } from "./src/platform/browser/index.js";

const connection = createConnection({
  ...firebaseSettings,
  authPersistence: browserPersistence,
});

registerRootComponent(() => (
  <App platform={browserPlatform} connection={connection} />
));

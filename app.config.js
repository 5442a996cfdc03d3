import { buildAppConfig } from "./config/appConfig.js";
import { ensureIcons } from "./config/iconCache.js";
import { TOWN_DIRECTORY } from "./config/paths.js";
import { readTown } from "./config/readTown.js";
import { readAppVersion } from "./config/version.js";

const town = readTown(TOWN_DIRECTORY);

export default buildAppConfig({
  town,
  version: readAppVersion(),
  icons: ensureIcons(TOWN_DIRECTORY, town.color),
});

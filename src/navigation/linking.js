import { town } from "../../domain/town.js";
import { PUBLIC_ROUTES, STAFF_ROUTES, TAB_ROUTES } from "./routes.js";

function mapPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const linking = {
  prefixes: [`${town.app.scheme}://`, town.publicUrl].filter(Boolean),
  config: {
    // A link opens on top of the tabs, so that "back" stays in the app.
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: mapPaths(TAB_ROUTES) },
      ...mapPaths([...PUBLIC_ROUTES, ...STAFF_ROUTES]),
    },
  },
};

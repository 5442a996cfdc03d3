// Both functions run in the page.

/** An init script. React Navigation registers its container for developer tools; a Map lets the page list it. */
export function exposeNavigation() {
  const containers = new Map();
  Object.defineProperty(globalThis, "REACT_NAVIGATION_DEVTOOLS", {
    get: () => containers,
    set() {},
  });
}

/** Mounts every screen afresh on the link `path`, which is quicker than a launch. */
export function resetToPath(path) {
  const [[navigation, { linking }]] = globalThis.REACT_NAVIGATION_DEVTOOLS;
  navigation.resetRoot(linking.getStateFromPath(path, linking.config));
}

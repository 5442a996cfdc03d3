// Safari on iOS has no Notification API outside an installed web app.
function readStatus(permission = "denied") {
  return permission === "default" ? "undetermined" : permission;
}

export const notificationPermission = {
  check: async () => readStatus(globalThis.Notification?.permission),
  request: async () => readStatus(await Notification.requestPermission()),
  // A page cannot open the browser's settings.
  openSettings: null,
};

let handleTap;

export const browserNotifier = {
  show({ title, body, payload }) {
    if (globalThis.Notification?.permission !== "granted") return;
    new Notification(title, { body }).addEventListener("click", () => {
      window.focus();
      handleTap(payload);
    });
  },

  subscribeToTaps(onTap) {
    handleTap = onTap;
  },
};

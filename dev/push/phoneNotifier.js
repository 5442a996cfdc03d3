import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from "expo-notifications";

// The app draws its own banner while it is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const phoneNotifier = {
  async show({ title, body, payload }) {
    // Without the permission, iOS can reject the request.
    if (!(await getPermissionsAsync()).granted) return;
    await scheduleNotificationAsync({
      content: { title, body, data: payload },
      trigger: null,
    });
  },

  subscribeToTaps(onTap) {
    let handledId;

    // The tap that launched the app can arrive both as the last response and as an event.
    function handleResponse({ notification: { request } }) {
      clearLastNotificationResponse();
      if (request.identifier !== handledId) onTap(request.content.data);
      handledId = request.identifier;
    }

    addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
  },
};

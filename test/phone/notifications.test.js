import { screen } from "@testing-library/react-native";
import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from "expo-notifications";
import { Linking } from "react-native";
import { LocalPushService } from "../../dev/push/LocalPushService.js";
import { phoneNotifier } from "../../dev/push/phoneNotifier.js";
import { buildPushPayload } from "../../domain/alerts.js";
import { subscribeToInbox } from "../../src/firebase/deviceData.js";
import { inboxRecord } from "../../src/storage/residentRecords.js";
import { emitEvent, launchApp, pressControl, t } from "./support/app.js";
import { worksAlert } from "./support/fixtures.js";
import { PERMISSIONS } from "./support/nativeDefaults.js";

describe("permission", () => {
  test("when it is denied, a button opens the system's settings", async () => {
    getPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    await launchApp("alerts/settings");
    await pressControl(t("alerts.permission.openSettings"));

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("a refused prompt shows the settings notice", async () => {
    getPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);
    requestPermissionsAsync.mockResolvedValue({
      ...PERMISSIONS.denied,
      canAskAgain: true,
    });
    await launchApp("alerts/settings");
    await pressControl(t("alerts.permission.allow"));

    expect(screen.getByText(t("alerts.permission.denied"))).toBeOnTheScreen();
  });
});

describe("LocalPushService", () => {
  const payload = buildPushPayload(worksAlert);
  const subscribeSpy = jest.spyOn(inboxRecord, "subscribe");

  function launchWithPush() {
    return launchApp("", { pushService: new LocalPushService(phoneNotifier) });
  }

  // On a phone, the service's subscription ends with the process.
  function removeInboxListeners() {
    for (const { value: unsubscribe } of subscribeSpy.mock.results)
      unsubscribe();
  }

  function buildResponse(data) {
    return {
      notification: {
        request: { identifier: "notification", content: { data } },
      },
    };
  }

  afterEach(removeInboxListeners);

  test("a new entry notifies once, even if the server repeats it", async () => {
    await launchWithPush();
    const { onData } = subscribeToInbox.mock.lastCall.at(-1);
    await emitEvent(() => onData([{ ...worksAlert, deliveredAt: Date.now() }]));

    const content = {
      title: worksAlert.title,
      body: worksAlert.body,
      data: payload,
    };
    expect(scheduleNotificationAsync.mock.calls).toEqual([
      [{ content, trigger: null }],
    ]);
  });

  test("an old alert does not notify again after a restart", async () => {
    await launchWithPush();
    await screen.unmountAsync();
    removeInboxListeners();
    await launchWithPush();
    const newAlert = {
      ...worksAlert,
      id: "newer",
      title: "Rue Foch rouverte",
      deliveredAt: Date.now(),
    };
    const { onData } = subscribeToInbox.mock.lastCall.at(-1);
    await emitEvent(() => onData([worksAlert, newAlert]));

    const titles = scheduleNotificationAsync.mock.calls.map(
      ([{ content }]) => content.title,
    );
    expect(titles).toEqual([worksAlert.title, newAlert.title]);
  });

  test("nothing is scheduled without the permission", async () => {
    getPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    await launchWithPush();

    expect(inboxRecord.read().entries).toHaveLength(1);
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("a tap that launched the app opens its content once", async () => {
    getLastNotificationResponse.mockReturnValue(buildResponse(payload));
    await launchWithPush();
    expect(screen.getByText(t("news.itemTitle"))).toBeOnTheScreen();

    await pressControl(t("common.back"));
    const [listener] = addNotificationResponseReceivedListener.mock.lastCall;
    await emitEvent(() => listener(buildResponse(payload)));
    expect(screen.queryByText(t("news.itemTitle"))).toBeNull();
  });

  test("a tap opens Home when its content was deleted", async () => {
    getLastNotificationResponse.mockReturnValue(
      buildResponse({ ...payload, contentId: "deleted" }),
    );
    await launchWithPush();

    expect(screen.getByText(t("home.news"))).toBeOnTheScreen();
    expect(screen.getByText(t("states.missing.title"))).toBeOnTheScreen();
  });
});

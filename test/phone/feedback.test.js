import NetInfo from "@react-native-community/netinfo";
import { screen } from "@testing-library/react-native";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { AccessibilityInfo, AppState, RefreshControl } from "react-native";
import { HOUR_MS } from "../../domain/townTime.js";
import {
  fetchChangedItems,
  fetchNewsPage,
} from "../../src/firebase/publicContent.js";
import { emitEvent, launchApp, pressControl, t } from "./support/app.js";
import {
  article,
  concert,
  guideEntry,
  NEW_REFERENCE,
  NOW,
} from "./support/fixtures.js";
import {
  describeProblem,
  placePin,
  sendReportForm,
} from "./support/reportForm.js";

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );
}

function returnToForeground() {
  return emitEvent(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls)
      listener("active");
  });
}

describe("refreshing", () => {
  const newArticle = {
    ...article,
    id: "newer",
    title: "Le pont est rouvert",
    publishedAt: NOW,
  };

  beforeEach(async () => {
    await launchApp();
    fetchNewsPage.mockResolvedValueOnce([newArticle, article]);
  });

  test("pulling Home down shows a new article", async () => {
    await emitEvent(() => {
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    });

    expect(screen.getByText(newArticle.title)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
      false,
    );
  });

  test("returning to the foreground after an hour shows a new article", async () => {
    jest.setSystemTime(NOW + HOUR_MS);
    await returnToForeground();

    expect(screen.getByText(newArticle.title)).toBeOnTheScreen();
  });
});

describe("screen readers", () => {
  // Unlike View, Switch does not convert `aria-label` to the native prop.
  test("a switch has a native label", async () => {
    await launchApp("events");

    const label = t("events.associationsOnly");
    expect(screen.getByLabelText(label)).toHaveProp(
      "accessibilityLabel",
      label,
    );
  });

  test("a field's error is announced", async () => {
    await launchApp("report");
    await describeProblem();
    await sendReportForm();

    expect(listAnnouncements().at(-1)).toBe(t("errors.locationRequired"));
  });

  test("an unchanged error is announced again at each submit", async () => {
    await launchApp("report");
    await describeProblem();
    await sendReportForm();
    await sendReportForm();
    expect(listAnnouncements()).toEqual(
      Array(2).fill(t("errors.locationRequired")),
    );
  });

  test("the loss of the network is announced", async () => {
    await launchApp();
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    await emitEvent(() => listener({ isConnected: false }));

    expect(listAnnouncements().at(-1)).toBe(t("common.offline"));
  });

  test("a sent report is announced with its reference", async () => {
    await launchApp("report");
    await describeProblem();
    await placePin();
    await sendReportForm();

    expect(listAnnouncements().at(-1)).toBe(
      `${t("reports.confirmation.sent")}. ${NEW_REFERENCE}`,
    );
  });
});

describe("failures", () => {
  test("a network that returned in the background is noticed without a NetInfo event", async () => {
    await launchApp();
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    await emitEvent(() => listener({ isConnected: false }));

    await returnToForeground();
    expect(screen.queryByText(t("common.offline"))).toBeNull();
  });

  test("a screen that throws shows the error card and leaves the tabs working", async () => {
    fetchChangedItems.mockResolvedValueOnce({
      items: [{ ...guideEntry, name: null }],
    });
    await launchApp("guide");
    expect(screen.getByText(t("states.failed.title"))).toBeOnTheScreen();
    // React logs the error that the boundary caught.
    console.error.mockClear();

    await pressControl(t("tabs.events"), /button|tab/);
    expect(screen.getByText(concert.title)).toBeOnTheScreen();
  });

  test("the splash screen is hidden when the fonts cannot load", async () => {
    useFonts.mockReturnValue([false, new Error("The font file is missing.")]);
    await launchApp();

    expect(hideAsync).toHaveBeenCalledTimes(1);
  });
});

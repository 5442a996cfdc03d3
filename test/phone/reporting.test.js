import { screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { Directory, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
} from "expo-location";
import { town } from "../../domain/town.js";
import { MINUTE_MS } from "../../domain/townTime.js";
import {
  advanceTime,
  emitEvent,
  launchApp,
  pressControl,
  t,
} from "./support/app.js";
import { NEW_REFERENCE } from "./support/fixtures.js";
import { PERMISSIONS } from "./support/nativeDefaults.js";
import {
  createPickerResult,
  decodePhoto,
  describeProblem,
  DESCRIPTION,
  placePin,
  sendReportForm,
} from "./support/reportForm.js";

const CAMERA_SIZE = { width: 4000, height: 3000 };

function buildPosition(accuracy) {
  return {
    coords: { latitude: town.centre.lat, longitude: town.centre.lon, accuracy },
  };
}

describe("photos", () => {
  beforeEach(async () => {
    await launchApp("report");
    await describeProblem();
    await placePin();
  });

  test("a report is sent without photos when the camera is denied", async () => {
    requestCameraPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    await pressControl(t("photos.camera"));
    expect(screen.getByText(t("errors.cameraDenied"))).toBeOnTheScreen();

    expect(await sendReportForm()).toMatchObject({ photos: [] });
    expect(screen.getByText(NEW_REFERENCE)).toBeOnTheScreen();
  });

  test.each([
    [CAMERA_SIZE, { width: 1600, height: 1200 }],
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])("a photo of %j is sent as a JPEG of %j", async (size, expectedSize) => {
    launchCameraAsync.mockResolvedValue(createPickerResult(size));
    await pressControl(t("photos.camera"));

    const { photos } = await sendReportForm();
    expect(photos.map(decodePhoto)).toEqual([
      { ...expectedSize, format: "jpeg", compress: 0.8 },
    ]);
  });

  test("a photo is copied to the documents directory, and no copy stays in the cache", async () => {
    launchCameraAsync.mockResolvedValue(createPickerResult(CAMERA_SIZE));
    await pressControl(t("photos.camera"));
    expect(Paths.cache.list()).toEqual([]);

    const [storedFile] = new Directory(Paths.document, "report-photos").list();
    const { photos } = await sendReportForm();
    expect(photos).toEqual([await storedFile.base64()]);
  });

  test("an unreadable photo leaves no copy in the cache", async () => {
    launchCameraAsync.mockResolvedValue(createPickerResult(null));
    await pressControl(t("photos.camera"));

    expect(screen.getByText(t("errors.photoUnreadable"))).toBeOnTheScreen();
    expect(Paths.cache.list()).toEqual([]);
  });

  test("the report cannot be sent while the picker is loading photos", async () => {
    let resolvePick;
    launchImageLibraryAsync.mockReturnValue(
      new Promise((resolve) => {
        resolvePick = resolve;
      }),
    );
    const getSubmitButton = () =>
      screen.getByRole("button", { name: t("reports.form.submit") });

    await pressControl(t("photos.gallery"));
    expect(getSubmitButton()).toBeDisabled();
    await emitEvent(() => resolvePick({ canceled: true, assets: null }));
    expect(getSubmitButton()).toBeEnabled();
  });

  test("an activity recreated behind the camera reloads the app", async () => {
    let resolvePick;
    launchCameraAsync.mockReturnValue(
      new Promise((resolve) => {
        resolvePick = resolve;
      }),
    );
    await pressControl(t("photos.camera"));
    await screen.unmountAsync();

    await launchApp("report");
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    await emitEvent(() => resolvePick(null));
  });

  test("a restart behind the camera keeps the form and recovers the photo", async () => {
    await screen.unmountAsync();
    getPendingResultAsync.mockResolvedValueOnce(
      createPickerResult(CAMERA_SIZE),
    );
    await launchApp("report");

    expect(await sendReportForm()).toMatchObject({
      description: DESCRIPTION,
      photos: [expect.any(String)],
    });
  });
});

describe("location", () => {
  test("a fix accurate to 100 m is sent", async () => {
    getCurrentPositionAsync.mockResolvedValue(buildPosition(100));
    await launchApp("report");
    await describeProblem();
    await pressControl(t("reports.form.useGps"));

    expect(await sendReportForm()).toMatchObject({
      ...town.centre,
      accuracyM: 100,
    });
  });

  test("a fix accurate to 101 m opens the pin picker", async () => {
    getCurrentPositionAsync.mockResolvedValue(buildPosition(101));
    await launchApp("report");
    await pressControl(t("reports.form.useGps"));

    expect(screen.getByText(t("map.pickerTitle"))).toBeOnTheScreen();
    expect(screen.getByText(t("errors.locationImprecise"))).toBeOnTheScreen();
  });

  test("a GPS that never answers opens the pin picker", async () => {
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    await launchApp("report");
    await pressControl(t("reports.form.useGps"));
    await advanceTime(MINUTE_MS);

    expect(screen.getByText(t("map.pickerTitle"))).toBeOnTheScreen();
    expect(screen.getByText(t("errors.locationUnavailable"))).toBeOnTheScreen();
  });

  test("a late fix does not replace the pin", async () => {
    let resolvePosition;
    getCurrentPositionAsync.mockReturnValue(
      new Promise((resolve) => {
        resolvePosition = resolve;
      }),
    );
    await launchApp("report");
    await describeProblem();
    await pressControl(t("reports.form.useGps"));
    await placePin();
    await emitEvent(() => resolvePosition(buildPosition(5)));

    const { lat, lon } = town.townHall;
    expect(await sendReportForm()).toMatchObject({ lat, lon, accuracyM: null });
  });

  test("a denied permission opens the pin picker on the town hall", async () => {
    getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    await launchApp("report");

    const { initialRegion, initialCamera } = screen.getByLabelText(
      t("map.label"),
    ).props;
    expect(initialRegion ?? initialCamera.center).toMatchObject({
      latitude: town.townHall.lat,
      longitude: town.townHall.lon,
    });
  });
});

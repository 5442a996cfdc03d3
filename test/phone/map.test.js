import { fireEvent, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { Platform } from "react-native";
import {
  STREET_ZOOM,
  TILE_SIZE_PX,
  tileSet,
} from "../../components/maps/tileSet.js";
import { subscribeToOpenReports } from "../../src/firebase/handlerReports.js";
import {
  emitEvent,
  launchApp,
  launchAsStaff,
  pressControl,
  t,
} from "./support/app.js";
import { report } from "./support/fixtures.js";
import { mapCommands } from "./support/mapsMock.js";
import { WINDOW } from "./support/nativeDefaults.js";
import { placePin } from "./support/reportForm.js";

const coordinate = {
  latitude: tileSet.bounds.south + 0.001,
  longitude: tileSet.bounds.west + 0.001,
};

function getTopmostMap() {
  return screen.getAllByLabelText(t("map.label")).at(-1);
}

function getLongitudeSpan(zoom) {
  return (360 * WINDOW.width) / (TILE_SIZE_PX * 2 ** zoom);
}

async function addOpenReport() {
  const { onData } = subscribeToOpenReports.mock.calls
    .map((call) => call.at(-1))
    .find((observer) => !observer.onError);
  await emitEvent(() =>
    onData([{ ...report, id: "newer", reference: "R-2027-00050" }, report]),
  );
}

test("the tiles are read from the app's own files", async () => {
  await launchApp("town-hall");

  const { type, props } = getTopmostMap().find((node) =>
    /^\w+Tile$/.test(node.type),
  );
  expect({ type, ...props }).toMatchObject(
    Platform.select({
      android: {
        type: "LocalTile",
        useAssets: true,
        pathTemplate: "tiles/{z}/{x}/{y}.png",
      },
      ios: {
        type: "UrlTile",
        urlTemplate: `${Paths.bundle.uri}tiles/{z}/{x}/{y}.png`,
        maximumNativeZ: tileSet.maxZoom,
      },
    }),
  );
});

test("the zoom button stops at the last level of the tiles", async () => {
  await launchApp("report");
  await pressControl(t("map.placePin"));
  const region = {
    ...coordinate,
    longitudeDelta: getLongitudeSpan(tileSet.maxZoom - 0.5),
  };
  fireEvent(getTopmostMap(), "regionChangeComplete", region);
  await pressControl(t("map.zoomIn"));

  expect(mapCommands.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({
      ...coordinate,
      longitudeDelta: getLongitudeSpan(tileSet.maxZoom),
    }),
  );
});

test("the form's small map follows a pin that is placed again", async () => {
  await launchApp("report");
  await placePin();
  await pressControl(t("map.placePin"));
  fireEvent.press(getTopmostMap(), { nativeEvent: { coordinate } });
  mapCommands.animateCamera.mockClear();
  await pressControl(t("map.confirm"));

  expect(mapCommands.animateCamera).toHaveBeenCalledWith({
    center: coordinate,
  });
});

test("the system's back action closes the pin picker without a pin", async () => {
  await launchApp("report");
  await pressControl(t("map.placePin"));
  fireEvent(screen.getByText(t("map.pickerTitle")), "requestClose");

  expect(screen.queryByText(t("map.pickerTitle"))).toBeNull();
  expect(screen.queryByText(t("reports.form.pinPlaced"))).toBeNull();
});

test("each marker of the staff map is named by its reference", async () => {
  await launchAsStaff("staff/map");
  await addOpenReport();

  const titles = screen
    .UNSAFE_getAllByType("Marker")
    .map(({ props }) => props.title);
  expect(titles).toEqual([
    expect.stringContaining("R-2027-00050"),
    expect.stringContaining(report.reference),
  ]);
});

if (Platform.OS === "android") {
  test("a new marker replaces the native map and keeps its viewport", async () => {
    await launchAsStaff("staff/map");
    const previousMap = getTopmostMap();
    fireEvent(previousMap, "regionChangeComplete", {
      ...coordinate,
      longitudeDelta: getLongitudeSpan(STREET_ZOOM),
    });
    await addOpenReport();

    expect(Object.is(getTopmostMap(), previousMap)).toBe(false);
    expect(getTopmostMap().props.initialCamera).toMatchObject({
      center: coordinate,
      zoom: STREET_ZOOM,
    });
  });
}

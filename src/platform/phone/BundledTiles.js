import { Paths } from "expo-file-system";
import { Platform } from "react-native";
import { LocalTile, UrlTile } from "react-native-maps";
import { TILE_SIZE_PX, tileSet } from "../../../components/maps/tileSet.js";

const TILE_PATH = "tiles/{z}/{x}/{y}.png";

/** The map layer that reads the tiles from Android's assets or from the iOS bundle. */
export function BundledTiles() {
  if (Platform.OS === "android")
    return (
      <LocalTile useAssets pathTemplate={TILE_PATH} tileSize={TILE_SIZE_PX} />
    );

  // MapKit can request tiles above the map's zoom level. UrlTile then enlarges
  // those of `maximumNativeZ`, whereas LocalTile would draw nothing.
  return (
    <UrlTile
      shouldReplaceMapContent
      urlTemplate={Paths.bundle.uri + TILE_PATH}
      tileSize={TILE_SIZE_PX}
      maximumNativeZ={tileSet.maxZoom}
    />
  );
}

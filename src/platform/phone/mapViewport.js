// A viewport is {lat, lon, zoom}, where `zoom` is a level of the 256 px tiles.
import { Platform } from "react-native";
import { TILE_SIZE_PX, tileSet } from "../../../components/maps/tileSet.js";

function getSpanAtZoomZero(viewWidth) {
  return (360 * viewWidth) / TILE_SIZE_PX;
}

export function convertToRegion({ lat, lon, zoom }, viewWidth) {
  const clampedZoom = Math.min(
    Math.max(zoom, tileSet.minZoom),
    tileSet.maxZoom,
  );
  const longitudeDelta = getSpanAtZoomZero(viewWidth) / 2 ** clampedZoom;
  // The map fits both deltas, so a small `latitudeDelta` lets the width set the zoom.
  return {
    latitude: lat,
    longitude: lon,
    longitudeDelta,
    latitudeDelta: longitudeDelta / 100,
  };
}

export function convertToViewport(region, viewWidth) {
  return {
    lat: region.latitude,
    lon: region.longitude,
    zoom: Math.log2(getSpanAtZoomZero(viewWidth) / region.longitudeDelta),
  };
}

/** Returns the react-native-maps props that set the initial `viewport` and the zoom limits. */
export function buildViewportProps(viewport, viewWidth) {
  if (Platform.OS === "ios") {
    return {
      initialRegion: convertToRegion(viewport, viewWidth),
      // On iOS the library counts levels in 512 px tiles, which is one level lower.
      minZoomLevel: tileSet.minZoom - 1,
      maxZoomLevel: tileSet.maxZoom - 1,
    };
  }
  return {
    // Android drops the span of `initialRegion` when the map is ready before its layout.
    initialCamera: {
      center: { latitude: viewport.lat, longitude: viewport.lon },
      zoom: viewport.zoom,
      heading: 0,
      pitch: 0,
    },
    minZoomLevel: tileSet.minZoom,
    maxZoomLevel: tileSet.maxZoom,
  };
}

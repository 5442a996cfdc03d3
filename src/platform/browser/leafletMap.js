import "leaflet/dist/leaflet.css";
import mdiMapMarker from "@iconify-icons/mdi/map-marker.js";
import { Asset } from "expo-asset";
import { divIcon, latLngBounds, map, marker, TileLayer, Util } from "leaflet";
import { tileSet } from "../../../components/maps/tileSet.js";
import { getIconPath } from "../../theme/iconPath.js";

const PIN_SIZE_PX = 44;
const OVERZOOM_LEVELS = 1;

const tileModules = require.context("../../../town/tiles", true, /\.png$/);
const tilePaths = new Set(tileModules.keys());

const BundledTileLayer = TileLayer.extend({
  getTileUrl({ x, y, z }) {
    const path = `./${z}/${x}/${y}.png`;
    return tilePaths.has(path)
      ? Asset.fromModule(tileModules(path)).uri
      : Util.emptyImageUrl;
  },
});

export function createLeafletMap(element, { center, zoom, isInteractive }) {
  const { south, west, north, east } = tileSet.bounds;
  const bounds = latLngBounds([south, west], [north, east]);
  const zoomRange = {
    minZoom: tileSet.minZoom,
    maxZoom: tileSet.maxZoom + OVERZOOM_LEVELS,
  };
  return map(element, {
    ...zoomRange,
    center: [center.lat, center.lon],
    zoom,
    maxBounds: bounds.pad(0.5),
    keyboard: isInteractive,
    zoomControl: false,
    attributionControl: false,
    // A zoom animation that ends after the map is removed throws.
    zoomAnimation: false,
    layers: [
      new BundledTileLayer("", {
        ...zoomRange,
        bounds,
        maxNativeZoom: tileSet.maxZoom,
      }),
    ],
  });
}

export function readLatLng({ lat, lng }) {
  return { lat, lon: lng };
}

export function createPin(
  { lat, lon, color = "mapPin", label, onPress, onDragEnd },
  colors,
) {
  const icon = divIcon({
    className: "",
    iconSize: [PIN_SIZE_PX, PIN_SIZE_PX],
    // The tip of the glyph is at y = 22 of 24.
    iconAnchor: [PIN_SIZE_PX / 2, (PIN_SIZE_PX * 22) / 24],
    html: `<svg aria-hidden="true" viewBox="0 0 24 24"><path d="${getIconPath(mdiMapMarker)}" fill="${colors[color]}" stroke="${colors.mapPinOutline}"/></svg>`,
  });
  return marker([lat, lon], {
    icon,
    title: label,
    keyboard: Boolean(onPress),
    draggable: Boolean(onDragEnd),
    interactive: Boolean(onPress || onDragEnd),
  }).on({
    click: () => onPress?.(),
    keypress: ({ originalEvent }) => originalEvent.key === "Enter" && onPress(),
    dragend: ({ target }) => onDragEnd(readLatLng(target.getLatLng())),
  });
}

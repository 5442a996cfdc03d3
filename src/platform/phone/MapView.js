import { Paths } from "expo-file-system";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMap, { LocalTile, Marker } from "react-native-maps";
import { TILE_SIZE_PX, tileSet } from "../../../components/maps/tileSet.js";
import { useColors } from "../../theme/index.js";

const TILE_PATH = "tiles/{z}/{x}/{y}.png";
const isAndroid = Platform.OS === "android";

// LocalTile cannot enlarge a tile, and MapKit requests tiles one level above the map's zoom.
const MAX_ZOOM = isAndroid ? tileSet.maxZoom : tileSet.maxZoom - 1;

// Android reads its assets by relative path; iOS needs a file path, not a URL.
function getTilePathTemplate() {
  return isAndroid
    ? TILE_PATH
    : decodeURI(Paths.bundle.uri).replace("file://", "") + TILE_PATH;
}

function readEventPoint({ nativeEvent: { coordinate } }) {
  return { lat: coordinate.latitude, lon: coordinate.longitude };
}

function SizedMap({
  ref,
  width,
  label,
  center: { lat, lon },
  initialZoom,
  markers,
  isInteractive,
  onPress,
}) {
  const colors = useColors();
  const mapRef = useRef(null);
  const regionRef = useRef(null);
  const degreesAtZoomZero = (360 * width) / TILE_SIZE_PX;

  // The map fits the larger delta, so a small `latitudeDelta` lets the width set the zoom.
  function buildRegion({ latitude, longitude }, zoom) {
    const longitudeDelta =
      degreesAtZoomZero /
      2 ** Math.min(Math.max(zoom, tileSet.minZoom), MAX_ZOOM);
    return {
      latitude,
      longitude,
      longitudeDelta,
      latitudeDelta: longitudeDelta / 10,
    };
  }

  useImperativeHandle(ref, () => ({
    zoomBy(levelCount) {
      const region =
        regionRef.current ??
        buildRegion({ latitude: lat, longitude: lon }, initialZoom);
      const zoom = Math.log2(degreesAtZoomZero / region.longitudeDelta);
      mapRef.current.animateToRegion(buildRegion(region, zoom + levelCount));
    },
  }));

  useEffect(() => {
    if (regionRef.current)
      mapRef.current.animateCamera({
        center: { latitude: lat, longitude: lon },
      });
  }, [lat, lon]);

  return (
    <NativeMap
      ref={mapRef}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={buildRegion(
        { latitude: lat, longitude: lon },
        initialZoom,
      )}
      // On iOS, LocalTile itself replaces Apple's map.
      mapType={isAndroid ? "none" : "standard"}
      minZoomLevel={tileSet.minZoom}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={(region) => {
        regionRef.current = region;
      }}
      onPress={(event) => onPress?.(readEventPoint(event))}
    >
      <LocalTile
        pathTemplate={getTilePathTemplate()}
        tileSize={TILE_SIZE_PX}
        useAssets={isAndroid}
      />
      {markers.map((marker) => (
        <Marker
          // Android applies `pinColor` only when it creates the marker.
          key={`${marker.id}:${marker.color}`}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          pinColor={colors[marker.color ?? "mapPin"]}
          draggable={Boolean(marker.onDragEnd)}
          onDragEnd={(event) => marker.onDragEnd(readEventPoint(event))}
          onPress={() => marker.onPress?.()}
        />
      ))}
    </NativeMap>
  );
}

/** A region's span depends on the view's width, so the map is created after the first layout. */
export function MapView(props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <SizedMap {...props} width={width} />}
    </View>
  );
}

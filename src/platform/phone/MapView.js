import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMap, { Marker } from "react-native-maps";
import { useColors } from "../../theme/index.js";
import { BundledTiles } from "./BundledTiles.js";
import {
  buildViewportProps,
  convertToRegion,
  convertToViewport,
} from "./mapViewport.js";

const isAndroid = Platform.OS === "android";

function readEventPoint({ nativeEvent: { coordinate } }) {
  return { lat: coordinate.latitude, lon: coordinate.longitude };
}

// Android's map overwrites a child when another is inserted at its index, and misses
// removals while its screen is covered. A new key replaces it when `markers` differ.
function buildMapKey(markers) {
  return isAndroid
    ? markers.map(({ id, color }) => `${id}:${color}`).join()
    : undefined;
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
  const isReadyRef = useRef(false);
  const [reportedViewport, setReportedViewport] = useState(null);
  const viewport = reportedViewport ?? { lat, lon, zoom: initialZoom };

  useImperativeHandle(ref, () => ({
    zoomBy(levelCount) {
      const zoom = viewport.zoom + levelCount;
      mapRef.current.animateToRegion(
        convertToRegion({ ...viewport, zoom }, width),
      );
    },
  }));

  useEffect(() => {
    if (isReadyRef.current)
      mapRef.current.animateCamera({
        center: { latitude: lat, longitude: lon },
      });
  }, [lat, lon]);

  function recordViewport(region) {
    // The region is empty until the native view has a size.
    if (region.longitudeDelta > 0)
      setReportedViewport(convertToViewport(region, width));
  }

  return (
    <NativeMap
      key={buildMapKey(markers)}
      {...buildViewportProps(viewport, width)}
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      // On iOS, the tile layer itself replaces Apple's map.
      mapType={isAndroid ? "none" : "standard"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        isReadyRef.current = true;
      }}
      onRegionChangeComplete={recordViewport}
      onPress={(event) => onPress?.(readEventPoint(event))}
    >
      <BundledTiles />
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          // A native marker is named by its title; it ignores `accessibilityLabel`.
          title={marker.label}
          titleVisibility="hidden"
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

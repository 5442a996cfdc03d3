import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { useColors } from "../../theme/index.js";
import { createLeafletMap, createPin, readLatLng } from "./leafletMap.js";

export function MapView({
  ref,
  label,
  center,
  initialZoom,
  markers,
  isInteractive,
  onPress,
}) {
  const colors = useColors();
  const elementRef = useRef(null);
  const mapRef = useRef(null);
  const { lat, lon } = center;

  const createMap = useEffectEvent(() =>
    createLeafletMap(elementRef.current, {
      center,
      zoom: initialZoom,
      isInteractive,
    }),
  );
  const handleClick = useEffectEvent(({ latlng }) =>
    onPress?.(readLatLng(latlng)),
  );

  useEffect(() => {
    const map = createMap().on("click", (event) => handleClick(event));
    mapRef.current = map;
    const resizeObserver = new ResizeObserver(() => map.invalidateSize());
    resizeObserver.observe(elementRef.current);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    mapRef.current.panTo([lat, lon]);
  }, [lat, lon]);

  useEffect(() => {
    const pins = markers.map((marker) =>
      createPin(marker, colors).addTo(mapRef.current),
    );
    return () => pins.forEach((pin) => pin.remove());
  }, [markers, colors]);

  useImperativeHandle(ref, () => ({
    zoomBy: (levelCount) => mapRef.current.zoomIn(levelCount),
  }));

  return (
    <div
      ref={elementRef}
      role={isInteractive ? "group" : "img"}
      aria-label={label}
      style={{
        position: "absolute",
        inset: 0,
        zIndex: 0,
        background: colors.mapLand,
      }}
    />
  );
}

import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react";

export const LocalTile = "LocalTile";
export const UrlTile = "UrlTile";
export const Marker = "Marker";

export const mapCommands = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
};

export default function NativeMap({ ref, onMapReady, ...props }) {
  const emitReady = useEffectEvent(onMapReady);
  useEffect(() => emitReady(), []);
  useImperativeHandle(ref, () => mapCommands);
  return createElement("NativeMap", props);
}

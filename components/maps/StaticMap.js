import { StyleSheet } from "react-native";
import { hasCoordinates } from "../../domain/geo.js";
import { radii } from "../../src/theme/index.js";
import { isOnMap } from "./tileSet.js";
import { TownMap } from "./TownMap.js";

/** A small still map with a pin. Renders nothing for a point that the tiles do not cover. */
export function StaticMap({ point }) {
  if (!hasCoordinates(point) || !isOnMap(point)) return null;
  const { lat, lon } = point;
  return (
    <TownMap
      isInteractive={false}
      center={{ lat, lon }}
      markers={[{ id: "pin", lat, lon }]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 0, height: 170, borderRadius: radii.button },
});

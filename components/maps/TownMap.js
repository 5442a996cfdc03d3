import mdiMinus from "@iconify-icons/mdi/minus.js";
import mdiPlus from "@iconify-icons/mdi/plus.js";
import { useRef } from "react";
import { View } from "react-native";
import { usePlatform } from "../../src/hooks/useServices.js";
import { useLocale } from "../../src/i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../src/theme/index.js";
import { IconButton } from "../IconButton.js";
import { Stack } from "../Layout.js";
import { Typography } from "../Typography.js";
import { STREET_ZOOM, tileSet } from "./tileSet.js";

/**
 * The platform's MapView, with zoom buttons and the data's credit. It pans when `center` changes.
 * A marker is `{id, lat, lon, color, label, onPress, onDragEnd}`; `onPress(point)` reports a tap on the map.
 */
export function TownMap({
  initialZoom = STREET_ZOOM,
  isInteractive = true,
  style,
  children,
  ...mapProps
}) {
  const { t } = useLocale();
  const styles = useStyles();
  const { MapView } = usePlatform();
  const mapRef = useRef(null);

  return (
    <View style={[styles.frame, !isInteractive && styles.inert, style]}>
      <MapView
        {...mapProps}
        ref={mapRef}
        label={t("map.label")}
        initialZoom={initialZoom}
        isInteractive={isInteractive}
      />
      {isInteractive && (
        <Stack gap="xs" style={styles.zoomButtons}>
          <IconButton
            isOutlined
            icon={mdiPlus}
            label={t("map.zoomIn")}
            onPress={() => mapRef.current.zoomBy(1)}
          />
          <IconButton
            isOutlined
            icon={mdiMinus}
            label={t("map.zoomOut")}
            onPress={() => mapRef.current.zoomBy(-1)}
          />
        </Stack>
      )}
      <View style={styles.credit}>
        <Typography variant="small" maxFontSizeMultiplier={1.2}>
          {tileSet.credit}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, overflow: "hidden", backgroundColor: colors.mapLand },
  inert: { pointerEvents: "none" },
  zoomButtons: { position: "absolute", top: spacing.md, right: spacing.md },
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radii.input,
    backgroundColor: colors.card,
  },
}));

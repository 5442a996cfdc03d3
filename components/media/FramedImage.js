import mdiImageOutline from "@iconify-icons/mdi/image-outline.js";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectIsOffline } from "../../src/redux/connectivitySlice.js";
import { createThemedStyles } from "../../src/theme/index.js";
import { Icon } from "../Icon.js";

/** An image over a neutral tile, which is what shows while it loads or if it cannot. */
export function FramedImage({ alt, onError, style, ...imageProps }) {
  const styles = useStyles();
  const isOffline = useSelector(selectIsOffline);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError() {
    setHasFailed(true);
    onError?.();
  }

  const accessibilityProps = alt
    ? { accessible: true, role: "img", "aria-label": alt }
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[styles.frame, style]}>
      <Icon icon={mdiImageOutline} size={28} color="inputBorder" />
      {/* A new key makes an image that failed offline load again on reconnect. */}
      <View
        aria-hidden
        key={hasFailed && !isOffline}
        style={StyleSheet.absoluteFill}
      >
        <Image
          contentFit="cover"
          {...imageProps}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.neutralTint,
  },
}));

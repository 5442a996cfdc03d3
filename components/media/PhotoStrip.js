import mdiTrashCanOutline from "@iconify-icons/mdi/trash-can-outline.js";
import { useState } from "react";
import { View } from "react-native";
import { useLocale } from "../../src/i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../src/theme/index.js";
import { FullScreenDialog } from "../dialogs/FullScreenDialog.js";
import { IconButton } from "../IconButton.js";
import { Inline } from "../Layout.js";
import { Touchable } from "../Touchable.js";

/**
 * Thumbnails that open full screen. `Photo` draws one of `photos`, given
 * `{photo, size, alt, style, contentFit}`. `onRemove(photo)` adds a button to each.
 */
export function PhotoStrip({ photos, Photo, onRemove }) {
  const { t } = useLocale();
  const styles = useStyles();
  const [openPhoto, setOpenPhoto] = useState(null);
  const getLabel = (key, photo) =>
    t(`photos.${key}`, { number: photos.indexOf(photo) + 1 });

  if (photos.length === 0) return null;
  return (
    <Inline>
      {photos.map((photo) => (
        <View key={photo} style={styles.cell}>
          <Touchable
            aria-label={getLabel("open", photo)}
            onPress={() => setOpenPhoto(photo)}
          >
            <Photo photo={photo} size="thumb" style={styles.thumbnail} />
          </Touchable>
          {onRemove && (
            <IconButton
              isOutlined
              icon={mdiTrashCanOutline}
              color="danger"
              label={getLabel("remove", photo)}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      {photos.includes(openPhoto) && (
        <FullScreenDialog
          isWide
          title={getLabel("title", openPhoto)}
          onClose={() => setOpenPhoto(null)}
        >
          <Photo
            photo={openPhoto}
            size="full"
            alt={getLabel("title", openPhoto)}
            contentFit="contain"
            style={styles.viewer}
          />
        </FullScreenDialog>
      )}
    </Inline>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, maxWidth: 150, gap: spacing.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radii.button },
  removeButton: { width: "100%" },
  viewer: { flex: 1, backgroundColor: colors.viewer },
}));

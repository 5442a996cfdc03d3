import { StyleSheet } from "react-native";
import { TownImage } from "../../../../components/media/TownImage.js";
import { ListItemCard } from "../../../../components/Menu.js";
import { getContentTitle } from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { radii, sizes } from "../../../theme/index.js";
import { CONTENT_ICONS } from "../shell/staffSections.js";
import { CONTENT_FORMS } from "./contentForms.js";

export function ContentTeaser({ contentType, item, ...cardProps }) {
  const locale = useLocale();
  const { imageField, describeItem } = CONTENT_FORMS[contentType];
  const imageUrl = item[imageField];
  return (
    <ListItemCard
      {...cardProps}
      icon={imageUrl ? undefined : CONTENT_ICONS[contentType]}
      leading={<TownImage imageUrl={imageUrl} style={styles.thumbnail} />}
      title={getContentTitle(contentType, item)}
      subtitle={describeItem?.(item, locale)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.button,
  },
});

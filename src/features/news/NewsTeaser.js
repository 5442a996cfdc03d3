import mdiNewspaperVariantOutline from "@iconify-icons/mdi/newspaper-variant-outline.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/Card.js";
import { IconTile } from "../../../components/IconTile.js";
import { Inline, Stack } from "../../../components/Layout.js";
import { TownImage } from "../../../components/media/TownImage.js";
import { Typography } from "../../../components/Typography.js";
import { findLabel, town } from "../../../domain/town.js";
import { useHasLargeText } from "../../hooks/useHasLargeText.js";
import { useLocale } from "../../i18n/useLocale.js";
import { radii, spacing } from "../../theme/index.js";

const THUMBNAIL_SIZE = 88;

/** A news item in a list. `isLead` puts its picture full width above the title. */
export function NewsTeaser({ item, isLead }) {
  const { language, formatInstant } = useLocale();
  const navigation = useNavigation();
  const Content = useHasLargeText() ? Stack : Inline;
  const hasBanner = Boolean(isLead && item.imageUrl);
  const thumbnail = item.imageUrl ? (
    <TownImage imageUrl={item.imageUrl} style={styles.thumbnail} />
  ) : (
    <IconTile icon={mdiNewspaperVariantOutline} size={THUMBNAIL_SIZE} />
  );

  return (
    <Card
      isFlush
      onPress={() => navigation.navigate("NewsArticle", { id: item.id })}
    >
      {hasBanner && (
        <TownImage imageUrl={item.imageUrl} size="full" style={styles.banner} />
      )}
      <Content gap="md" style={styles.content}>
        {!hasBanner && thumbnail}
        <Stack gap="xs" style={styles.text}>
          <Typography variant="small" color="accent">
            {findLabel(town.newsCategories, item.category, language)}
          </Typography>
          <Typography variant={hasBanner ? "heading" : "strong"}>
            {item.title}
          </Typography>
          <Typography variant="caption">
            {formatInstant(item.publishedAt, "date")}
          </Typography>
        </Stack>
      </Content>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { width: "100%", aspectRatio: 2 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.button,
  },
  text: { flexShrink: 1 },
  content: { padding: spacing.md },
});

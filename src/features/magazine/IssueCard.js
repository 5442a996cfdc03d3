import { StyleSheet } from "react-native";
import { TownImage } from "../../../components/media/TownImage.js";
import { ListItemCard } from "../../../components/Menu.js";
import { useLocale } from "../../i18n/useLocale.js";
import { radii } from "../../theme/index.js";

export function describeIssue({ number, publishedAt }, { t, formatInstant }) {
  return t("magazine.issue", {
    number,
    month: formatInstant(publishedAt, "monthYear"),
  });
}

export function IssueCard({ item, onPress }) {
  const locale = useLocale();
  return (
    <ListItemCard
      leading={
        <TownImage
          imageUrl={item.coverUrl}
          alt={item.imageAlt}
          style={styles.cover}
        />
      }
      title={item.title}
      subtitle={describeIssue(item, locale)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 100, height: 141, borderRadius: radii.input },
});

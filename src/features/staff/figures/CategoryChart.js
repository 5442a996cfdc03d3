import { View } from "react-native";
import { IconTile } from "../../../../components/IconTile.js";
import { Inline, Stack } from "../../../../components/Layout.js";
import { Typography } from "../../../../components/Typography.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { createThemedStyles, radii } from "../../../theme/index.js";
import { CATEGORY_ICONS } from "../../reports/reportAppearance.js";

/** Horizontal bars, largest first. `counts` lists `{key, count}`, where `key` is a category. */
export function CategoryChart({ counts }) {
  const { t, language } = useLocale();
  const styles = useStyles();
  const sortedCounts = [...counts].sort((a, b) => b.count - a.count);
  const maxCount = Math.max(1, sortedCounts[0].count);

  return sortedCounts.map(({ key, count }) => (
    <Inline key={key} accessible gap="md">
      <IconTile icon={CATEGORY_ICONS[key]} size={36} />
      <Stack fill gap="xs">
        <Inline style={styles.labels}>
          <Typography variant="label">
            {t(`reportLabels.categories.${key}`)}
          </Typography>
          <Typography variant="label">
            {count.toLocaleString(language)}
          </Typography>
        </Inline>
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]}
          />
        </View>
      </Stack>
    </Inline>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  labels: { justifyContent: "space-between" },
  track: { borderRadius: radii.round, backgroundColor: colors.neutralTint },
  bar: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));

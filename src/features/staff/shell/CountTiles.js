import { Inline, Stack } from "../../../../components/Layout.js";
import { Typography } from "../../../../components/Typography.js";
import { useHasLargeText } from "../../../hooks/useHasLargeText.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../../theme/index.js";

/** Tiles of `{label, count}` for a HeroCard. A count that is not loaded shows a dash. */
export function CountTiles({ tiles }) {
  const { language } = useLocale();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Inline wrap style={styles.tiles}>
      {tiles.map(({ label, count }) => (
        <Stack
          key={label}
          accessible
          gap="none"
          style={[styles.tile, hasLargeText && styles.wideTile]}
        >
          <Typography variant="display" color="onHero">
            {count?.toLocaleString(language) ?? "–"}
          </Typography>
          <Typography variant="caption" color="onHeroMuted">
            {label}
          </Typography>
        </Stack>
      ))}
    </Inline>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { alignItems: "stretch" },
  wideTile: { width: "100%" },
  tile: {
    flexGrow: 1,
    width: "40%",
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.heroTile,
  },
}));

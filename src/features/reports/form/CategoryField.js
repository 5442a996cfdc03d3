import { useWindowDimensions } from "react-native";
import { FieldFrame } from "../../../../components/forms/FieldFrame.js";
import { useFormField } from "../../../../components/forms/useFormField.js";
import { Icon } from "../../../../components/Icon.js";
import { Inline } from "../../../../components/Layout.js";
import { Touchable } from "../../../../components/Touchable.js";
import { Typography } from "../../../../components/Typography.js";
import { REPORT_CATEGORIES } from "../../../../domain/reports/schemas.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../../theme/index.js";
import { CATEGORY_ICONS } from "../reportAppearance.js";

const MIN_TILE_WIDTH = 96;
const MAX_TILE_SCALE = 2.5;

export function CategoryField({ name, label }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { value, setValue, error } = useFormField(name);
  const minWidth =
    MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TILE_SCALE);

  return (
    <FieldFrame label={label} error={error}>
      <Inline wrap role="radiogroup" aria-label={label} style={styles.grid}>
        {REPORT_CATEGORIES.map((category) => {
          const isChecked = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isChecked}
              onPress={() => setValue(category)}
              style={[
                styles.tile,
                { minWidth },
                isChecked && styles.checkedTile,
              ]}
            >
              <Icon
                icon={CATEGORY_ICONS[category]}
                size={28}
                color={isChecked ? "onPrimary" : "accent"}
              />
              <Typography
                variant="label"
                color={isChecked ? "onPrimary" : "title"}
                isCentered
              >
                {t(`reportLabels.categories.${category}`)}
              </Typography>
            </Touchable>
          );
        })}
      </Inline>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    // Yoga does not recompute a percentage `flexBasis` after a rotation.
    width: "30%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
  checkedTile: { backgroundColor: colors.primary },
}));

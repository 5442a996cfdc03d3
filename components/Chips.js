import { ScrollView } from "react-native";
import { useIsDesk } from "../src/hooks/useIsDesk.js";
import { createThemedStyles, radii, spacing } from "../src/theme/index.js";
import { Inline } from "./Layout.js";
import { Touchable } from "./Touchable.js";
import { Typography } from "./Typography.js";

/** A single choice among `options` of `{value, label}`. The chips wrap unless `isScrollable`. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  isScrollable,
  disabled,
}) {
  const styles = useStyles();
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={!isScrollable}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChecked}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChecked && styles.checkedChip]}
          >
            <Typography
              variant="label"
              color={isChecked ? "onPrimary" : "body"}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </Inline>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

/** A row of filter chips whose first, `allLabel`, has the value null. A mouse cannot swipe, so it wraps at a desk. */
export function ChipFilter({ allLabel, options, ...groupProps }) {
  const isDesk = useIsDesk();
  return (
    <ChipGroup
      {...groupProps}
      isScrollable={!isDesk}
      options={[{ value: null, label: allLabel }, ...options]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checkedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
}));

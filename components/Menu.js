import mdiChevronRight from "@iconify-icons/mdi/chevron-right.js";
import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useHasLargeText } from "../src/hooks/useHasLargeText.js";
import { spacing } from "../src/theme/index.js";
import { Card } from "./Card.js";
import { Icon } from "./Icon.js";
import { IconTile } from "./IconTile.js";
import { Stack } from "./Layout.js";
import { Touchable } from "./Touchable.js";
import { Typography } from "./Typography.js";

/** One card whose children are separated by dividers. */
export function MenuGroup({ children, ...cardProps }) {
  return (
    <Card {...cardProps} isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** `leading` replaces the icon tile and `trailing` the chevron. `children` go under the title. */
export function MenuItem({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  children,
  ...containerProps
}) {
  const hasLargeText = useHasLargeText();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container {...containerProps} style={styles.item}>
      {!hasLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <Stack fill style={styles.text}>
        {hasLargeText && !icon && leading}
        <Typography variant="strong">{title}</Typography>
        {subtitle ? (
          <Typography variant="caption">{subtitle}</Typography>
        ) : null}
        {children}
      </Stack>
      {trailing ?? (containerProps.onPress && <Icon icon={mdiChevronRight} />)}
    </Container>
  );
}

/** A MenuItem in a card of its own, for the rows of a long list. */
export function ListItemCard({ isSelected, ...itemProps }) {
  return (
    <Card isFlush isSelected={isSelected}>
      <MenuItem {...itemProps} aria-current={isSelected || undefined} />
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    // The card clips its content, so the focus ring is drawn inside the row.
    outlineOffset: -3,
  },
  text: { gap: 3 },
});

import { StyleSheet } from "react-native";
import { IconTile } from "./IconTile.js";
import { Inline, Stack } from "./Layout.js";
import { Typography } from "./Typography.js";

/** A labelled value with an icon. Renders nothing without a value. */
export function Fact({ icon, label, value }) {
  if (!value) return null;
  return (
    <Inline gap="md" style={styles.fact}>
      <IconTile icon={icon} />
      <Stack fill gap="none">
        <Typography variant="small">{label}</Typography>
        <Typography color="title" selectable>
          {value}
        </Typography>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: "flex-start" },
});

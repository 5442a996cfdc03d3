import { StyleSheet } from "react-native";
import { spacing } from "../src/theme/index.js";
import { Button } from "./Button.js";
import { Inline } from "./Layout.js";
import { Typography } from "./Typography.js";

export function SectionHeading({ title, linkLabel, onLinkPress }) {
  return (
    <Inline wrap style={styles.heading}>
      <Typography variant="title" level={2}>
        {title}
      </Typography>
      {linkLabel && (
        <Button variant="text" label={linkLabel} onPress={onLinkPress} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: "space-between",
    rowGap: 0,
    paddingTop: spacing.sm,
  },
});

import { View } from "react-native";
import { createThemedStyles, radii, spacing } from "../src/theme/index.js";
import { IconTile } from "./IconTile.js";
import { Stack } from "./Layout.js";
import { Typography } from "./Typography.js";

/** Each of `steps` is `{id, icon, tone, title, caption, quote}`. */
export function Timeline({ steps }) {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ id, icon, tone, title, caption, quote }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={id} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <IconTile icon={icon} tone={tone} size={32} isRound />
              {hasNextStep && <View style={styles.line} />}
            </View>
            <Stack fill gap="none" style={hasNextStep && styles.spaced}>
              <Typography variant="strong">{title}</Typography>
              <Typography variant="caption">{caption}</Typography>
              {quote ? (
                <View style={styles.quote}>
                  <Typography selectable>{quote}</Typography>
                </View>
              ) : null}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center" },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  spaced: { paddingBottom: spacing.lg },
  quote: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.neutralTint,
  },
}));

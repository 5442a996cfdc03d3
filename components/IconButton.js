import { View } from "react-native";
import { createThemedStyles, radii, sizes } from "../src/theme/index.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";
import { Typography } from "./Typography.js";

export function IconButton({
  icon,
  label,
  color = "title",
  isOutlined,
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, isOutlined && styles.outlined, style]}
    >
      <Icon icon={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Typography
            variant="small"
            color="onHero"
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {badgeCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
  },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  badge: {
    position: "absolute",
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
}));

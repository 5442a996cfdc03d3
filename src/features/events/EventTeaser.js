import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { ListItemCard } from "../../../components/Menu.js";
import { Typography } from "../../../components/Typography.js";
import { useLocale } from "../../i18n/useLocale.js";
import { createThemedStyles, radii, spacing } from "../../theme/index.js";
import { EventBadges } from "./EventBadges.js";
import { describeEventTime } from "./eventText.js";

/** The date tile of an event that began before the instant `listedFrom` shows that instant's day. */
export function EventTeaser({ event, listedFrom }) {
  const locale = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const tileInstant = Math.max(event.startAt, listedFrom);

  const dateTile = (
    <View aria-hidden style={styles.dateTile}>
      <Typography variant="title" color="accent" maxFontSizeMultiplier={1.3}>
        {locale.formatInstant(tileInstant, "dayOfMonth")}
      </Typography>
      <Typography variant="small" color="accent" maxFontSizeMultiplier={1.3}>
        {locale.formatInstant(tileInstant, "shortMonth")}
      </Typography>
    </View>
  );

  return (
    <ListItemCard
      leading={dateTile}
      trailing={false}
      title={event.title}
      subtitle={[describeEventTime(event, locale), event.place]
        .filter(Boolean)
        .join("\n")}
      onPress={() => navigation.navigate("Event", { id: event.id })}
    >
      <EventBadges event={event} />
    </ListItemCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dateTile: {
    minWidth: 54,
    alignSelf: "flex-start",
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
}));

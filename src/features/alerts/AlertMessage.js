import { StyleSheet } from "react-native";
import { Inline, Stack } from "../../../components/Layout.js";
import { Typography } from "../../../components/Typography.js";
import { useNow } from "../../hooks/useNow.js";
import { useLocale } from "../../i18n/useLocale.js";
import { describeAlert } from "./alertText.js";
import { TopicIcon } from "./TopicIcon.js";

/** An alert laid out like a notification. `children` go under its text. */
export function AlertMessage({ alert, children }) {
  const locale = useLocale();
  const now = useNow();
  const { topicLabel, title, body } = describeAlert(alert, locale);
  return (
    <Inline gap="md" style={styles.message}>
      <TopicIcon topicKey={alert.topicKey} />
      <Stack fill gap="xs">
        <Typography variant="small">{`${topicLabel} · ${locale.formatTimeAgo(alert.sentAt ?? now, now)}`}</Typography>
        <Typography variant="heading">{title}</Typography>
        <Typography>{body}</Typography>
        {children}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "flex-start" },
});

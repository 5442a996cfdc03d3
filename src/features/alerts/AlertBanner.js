import { useDispatch } from "react-redux";
import { Button } from "../../../components/Button.js";
import { Card } from "../../../components/Card.js";
import { Inline } from "../../../components/Layout.js";
import { EMERGENCY_TOPIC } from "../../../domain/alerts.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useLocale } from "../../i18n/useLocale.js";
import { alertRead } from "../../redux/readMarksSlice.js";
import { createThemedStyles } from "../../theme/index.js";
import { AlertMessage } from "./AlertMessage.js";
import { describeAlert } from "./alertText.js";
import { useOpenAlert } from "./useOpenAlert.js";

export function AlertBanner({ alert, onDismiss, onOpen, style }) {
  const locale = useLocale();
  const styles = useStyles();
  const dispatch = useDispatch();
  const openAlert = useOpenAlert();
  const isEmergency = alert.topicKey === EMERGENCY_TOPIC;
  const buttonVariant = isEmergency ? "surface" : "tonal";
  const { title, body } = describeAlert(alert, locale);
  useAnnouncement(`${title}. ${body}`);

  function openContent() {
    dispatch(alertRead(alert.id));
    openAlert(alert);
    onOpen?.();
  }

  return (
    <Card role="alert" style={[isEmergency && styles.emergency, style]}>
      <AlertMessage alert={alert} />
      <Inline wrap>
        <Button
          grow
          variant={buttonVariant}
          label={locale.t("alerts.dismiss")}
          onPress={onDismiss}
        />
        {alert.contentId && (
          <Button
            grow
            variant={buttonVariant}
            label={locale.t("alerts.readMore")}
            onPress={openContent}
          />
        )}
      </Inline>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emergency: {
    backgroundColor: colors.invalidField,
    borderColor: colors.danger,
  },
}));

import mdiBellOutline from "@iconify-icons/mdi/bell-outline.js";
import mdiCogOutline from "@iconify-icons/mdi/cog-outline.js";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../../components/Card.js";
import { EmptyCard } from "../../../components/EmptyCard.js";
import { IconButton } from "../../../components/IconButton.js";
import { Inline } from "../../../components/Layout.js";
import { Page } from "../../../components/Page.js";
import { Pill } from "../../../components/Pill.js";
import { QueryList } from "../../../components/QueryList.js";
import { Typography } from "../../../components/Typography.js";
import { useServices } from "../../hooks/useServices.js";
import { useLocale } from "../../i18n/useLocale.js";
import { inboxRead, selectReadMarks } from "../../redux/readMarksSlice.js";
import { AlertMessage } from "./AlertMessage.js";
import { PermissionNotice } from "./PermissionNotice.js";
import { useInbox } from "./useInbox.js";
import { useOpenAlert } from "./useOpenAlert.js";

function InboxEntry({ alert, isNew }) {
  const { t } = useLocale();
  const openAlert = useOpenAlert();
  return (
    <Card onPress={alert.contentId ? () => openAlert(alert) : undefined}>
      <AlertMessage alert={alert}>
        <Inline wrap>
          {isNew && <Pill tone="info" label={t("common.new")} />}
          {alert.contentId && (
            <Typography variant="label" color="accent">
              {t("alerts.readMore")}
            </Typography>
          )}
        </Inline>
      </AlertMessage>
    </Card>
  );
}

export function AlertInboxScreen({ navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { pushService } = useServices();
  const isFocused = useIsFocused();
  const { query, alerts } = useInbox();
  // Opening the screen reads everything; the marks from before it opened say what is new.
  const [previouslyReadIds] = useState(
    useSelector(selectReadMarks).readAlertIds,
  );

  useEffect(() => {
    if (isFocused && query.data)
      dispatch(inboxRead(query.data.map((alert) => alert.id)));
  }, [isFocused, query.data, dispatch]);

  return (
    <Page
      title={t("alerts.title")}
      actions={
        <IconButton
          icon={mdiCogOutline}
          label={t("alerts.settings.title")}
          onPress={() => navigation.navigate("AlertSettings")}
        />
      }
    >
      <QueryList
        query={query}
        items={alerts}
        header={pushService && <PermissionNotice />}
        renderItem={(alert) => (
          <InboxEntry
            alert={alert}
            isNew={!previouslyReadIds.includes(alert.id)}
          />
        )}
        emptyState={
          <EmptyCard
            icon={mdiBellOutline}
            title={t("alerts.empty.title")}
            message={t("alerts.empty.message")}
          />
        }
      />
    </Page>
  );
}

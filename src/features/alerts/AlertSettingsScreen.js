import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../../components/Card.js";
import { Notice } from "../../../components/Notice.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { ToggleRow } from "../../../components/ToggleRow.js";
import { Typography } from "../../../components/Typography.js";
import { acceptsTopic, isTopicLocked } from "../../../domain/alerts.js";
import { town } from "../../../domain/town.js";
import { useServices } from "../../hooks/useServices.js";
import { useLocale } from "../../i18n/useLocale.js";
import {
  masterSwitched,
  selectSubscription,
  topicSwitched,
} from "../../redux/alertSettingsSlice.js";
import { PermissionNotice } from "./PermissionNotice.js";
import { TopicIcon } from "./TopicIcon.js";

export function AlertSettingsScreen() {
  const { t, language } = useLocale();
  const { pushService } = useServices();
  const dispatch = useDispatch();
  const subscription = useSelector(selectSubscription);
  const { masterEnabled } = subscription;

  return (
    <Page title={t("alerts.settings.title")}>
      <ScrollColumn>
        <PermissionNotice />
        <Card>
          <ToggleRow
            label={t("alerts.settings.master")}
            value={masterEnabled}
            onChange={(isEnabled) => dispatch(masterSwitched(isEnabled))}
          />
          {!masterEnabled && (
            <Notice
              isLive
              tone="warning"
              message={t("alerts.settings.masterOff")}
            />
          )}
        </Card>
        <Card title={t("alerts.settings.topics")}>
          {town.alertTopics.map(({ key: topicKey, label }) => (
            <ToggleRow
              key={topicKey}
              leading={<TopicIcon topicKey={topicKey} />}
              label={label[language]}
              hint={isTopicLocked(topicKey) && t("alerts.settings.locked")}
              value={acceptsTopic(subscription, topicKey)}
              disabled={!masterEnabled || isTopicLocked(topicKey)}
              onChange={(isEnabled) =>
                dispatch(topicSwitched({ topicKey, isEnabled }))
              }
            />
          ))}
        </Card>
        {!pushService && (
          <Typography variant="caption">
            {t("alerts.settings.withoutPush")}
          </Typography>
        )}
      </ScrollColumn>
    </Page>
  );
}

import mdiBellRingOutline from "@iconify-icons/mdi/bell-ring-outline.js";
import mdiPlus from "@iconify-icons/mdi/plus.js";
import { Button } from "../../../../components/Button.js";
import { Card } from "../../../../components/Card.js";
import { EmptyCard } from "../../../../components/EmptyCard.js";
import { Inline } from "../../../../components/Layout.js";
import { ErrorNotice, Notice } from "../../../../components/Notice.js";
import { Pill } from "../../../../components/Pill.js";
import { QueryList } from "../../../../components/QueryList.js";
import { buildPushPayload } from "../../../../domain/alerts.js";
import { useIsDesk } from "../../../hooks/useIsDesk.js";
import { useLiveList } from "../../../hooks/useLiveList.js";
import { useLocale } from "../../../i18n/useLocale.js";
import {
  useGetSentAlertsQuery,
  useSendAlertMutation,
} from "../../../redux/alertSendingApi.js";
import { AlertMessage } from "../../alerts/AlertMessage.js";
import { NEW_ITEM_ID, useSelection } from "../shell/useSelection.js";

function ResumeNotice({ alert }) {
  const { t } = useLocale();
  const [sendAlert, { isLoading, error }] = useSendAlertMutation();
  return (
    <>
      <Notice tone="warning" message={t("alertSending.incomplete")}>
        <Button
          variant="surface"
          label={t("alertSending.resume")}
          isLoading={isLoading}
          onPress={() =>
            sendAlert({ ...buildPushPayload(alert), id: alert.id })
          }
        />
      </Notice>
      <ErrorNotice error={error} />
    </>
  );
}

export function SentAlertList() {
  const { t } = useLocale();
  const isDesk = useIsDesk();
  const { selectItem } = useSelection();
  const { query, items, loadMore } = useLiveList(useGetSentAlertsQuery);

  function renderAlert(alert) {
    return (
      <Card>
        <AlertMessage alert={alert}>
          <Inline>
            {alert.isComplete && (
              <Pill
                tone="success"
                label={t("alertSending.recipients", {
                  count: alert.recipientCount,
                })}
              />
            )}
          </Inline>
        </AlertMessage>
        {!alert.isComplete && <ResumeNotice key={alert.id} alert={alert} />}
      </Card>
    );
  }

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={renderAlert}
      onLoadMore={loadMore}
      header={
        isDesk ? undefined : (
          <Button
            icon={mdiPlus}
            label={t("alertSending.new")}
            onPress={() => selectItem(NEW_ITEM_ID)}
          />
        )
      }
      emptyState={
        <EmptyCard
          icon={mdiBellRingOutline}
          title={t("alertSending.empty.title")}
          message={t("alertSending.empty.message")}
        />
      }
    />
  );
}

import mdiCheckCircleOutline from "@iconify-icons/mdi/check-circle-outline.js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../../components/Button.js";
import { EmptyCard } from "../../../../components/EmptyCard.js";
import { ErrorNotice, Notice } from "../../../../components/Notice.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { useAnnouncement } from "../../../hooks/useAnnouncement.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { usePublishBatchMutation } from "../../../redux/editorApi.js";

export function ImportOutcome({
  contentType,
  batchId,
  outcome: { counts, draftCount },
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [publishBatch, { data, isLoading, error }] = usePublishBatchMutation();
  useAnnouncement(t("importing.done"));

  return (
    <ScrollColumn>
      <EmptyCard
        role="alert"
        icon={mdiCheckCircleOutline}
        title={t("importing.done")}
        message={t("importing.summary", { replace: counts })}
      />
      <ErrorNotice error={error} />
      {data && (
        <Notice
          isLive
          tone="success"
          message={t("editor.batch.published", { count: data.publishedCount })}
        />
      )}
      {!data && draftCount > 0 && (
        <Button
          label={t("importing.publishAll", { count: draftCount })}
          isLoading={isLoading}
          onPress={() => publishBatch({ contentType, batchId })}
        />
      )}
      <Button
        variant="tonal"
        label={t("importing.backToList")}
        onPress={() => navigation.popTo("StaffContent", { contentType })}
      />
    </ScrollColumn>
  );
}

import mdiCheckCircleOutline from "@iconify-icons/mdi/check-circle-outline.js";
import mdiEraser from "@iconify-icons/mdi/eraser.js";
import { useState } from "react";
import { Button } from "../../../components/Button.js";
import { Card } from "../../../components/Card.js";
import { ConfirmDialog } from "../../../components/dialogs/ConfirmDialog.js";
import { EmptyCard } from "../../../components/EmptyCard.js";
import { Notice } from "../../../components/Notice.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { Typography } from "../../../components/Typography.js";
import { isReportOpen } from "../../../domain/reports/status.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useEraseDeviceMutation } from "../../redux/erasureApi.js";
import { useOwnReports } from "../reports/useOwnReports.js";

function ReportWarnings() {
  const { t } = useLocale();
  const { reports } = useOwnReports();
  const unsentCount = reports.filter((report) => !report.reference).length;
  const openCount = reports.filter(isReportOpen).length;
  return (
    <>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={t("erasure.unsentWarning", { count: unsentCount })}
        />
      )}
      {openCount > 0 && (
        <Notice
          tone="warning"
          message={t("erasure.openWarning", { count: openCount })}
        />
      )}
    </>
  );
}

export function ErasureScreen() {
  const { t } = useLocale();
  const [eraseDevice, { isLoading, isSuccess, isError, reset }] =
    useEraseDeviceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(isSuccess && t("erasure.done.title"));

  function openConfirmation() {
    reset();
    setIsConfirming(true);
  }

  return (
    <Page title={t("erasure.title")}>
      <ScrollColumn>
        {isSuccess ? (
          <EmptyCard
            role="alert"
            icon={mdiCheckCircleOutline}
            title={t("erasure.done.title")}
            message={t("erasure.done.message")}
          />
        ) : (
          <>
            <Card title={t("erasure.erased.title")}>
              <Typography>{t("erasure.erased.text")}</Typography>
            </Card>
            <Card title={t("erasure.kept.title")}>
              <Typography>{t("erasure.kept.text")}</Typography>
            </Card>
            <ReportWarnings />
            <Button
              variant="danger"
              icon={mdiEraser}
              label={t("erasure.title")}
              onPress={openConfirmation}
            />
          </>
        )}
      </ScrollColumn>
      {isConfirming && !isSuccess && (
        <ConfirmDialog
          isDestructive
          title={t("erasure.confirmTitle")}
          message={t("common.irreversible")}
          confirmLabel={t("erasure.confirm")}
          isLoading={isLoading}
          error={isError && { reason: "erasureFailed" }}
          onConfirm={eraseDevice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}

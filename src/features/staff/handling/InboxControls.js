import mdiTrayArrowDown from "@iconify-icons/mdi/tray-arrow-down.js";
import mdiTuneVariant from "@iconify-icons/mdi/tune-variant.js";
import { useState } from "react";
import { Button } from "../../../../components/Button.js";
import { ChipFilter } from "../../../../components/Chips.js";
import { Inline } from "../../../../components/Layout.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import { useToast } from "../../../../components/Toast.js";
import { REPORT_STATUSES } from "../../../../domain/reports/status.js";
import { getTownDay } from "../../../../domain/townTime.js";
import { usePlatform } from "../../../hooks/useServices.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useExportReportsMutation } from "../../../redux/handlerApi.js";
import { InboxFilterDialog } from "./InboxFilterDialog.js";

/** The status chips, the other filters, and the export of what they select. */
export function InboxControls({ filter, onChange }) {
  const { t, listOptions } = useLocale();
  const { shareFile } = usePlatform();
  const showToast = useToast();
  const [exportReports, exportState] = useExportReportsMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const activeCount = [
    filter.category,
    filter.serviceKey,
    filter.firstDay ?? filter.lastDay,
  ].filter(Boolean).length;

  async function exportCsv() {
    const { data } = await exportReports(filter);
    if (!data) return;
    try {
      const { isDownloaded } = await shareFile({
        name: `signalements-${getTownDay(Date.now())}.csv`,
        mimeType: "text/csv",
        text: data.csv,
      });
      if (isDownloaded)
        showToast(t("handling.exported", { count: data.reportCount }));
    } catch {
      showToast(t("errors.cannotOpen"));
    }
  }

  return (
    <>
      <ChipFilter
        label={t("common.status")}
        allLabel={t("common.all")}
        options={listOptions(REPORT_STATUSES, "reportLabels.statuses")}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <Inline wrap>
        <Button
          grow
          variant={activeCount > 0 ? "primary" : "tonal"}
          icon={mdiTuneVariant}
          label={
            activeCount > 0
              ? `${t("handling.filters")} (${activeCount})`
              : t("handling.filters")
          }
          onPress={() => setIsDialogOpen(true)}
        />
        <Button
          grow
          variant="tonal"
          icon={mdiTrayArrowDown}
          label={t("handling.export")}
          isLoading={exportState.isLoading}
          onPress={exportCsv}
        />
      </Inline>
      <ErrorNotice error={exportState.error} />
      {isDialogOpen && (
        <InboxFilterDialog
          filter={filter}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

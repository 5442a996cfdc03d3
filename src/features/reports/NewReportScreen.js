import mdiCircle from "@iconify-icons/mdi/circle.js";
import mdiClipboardTextClockOutline from "@iconify-icons/mdi/clipboard-text-clock-outline.js";
import mdiPhoneAlertOutline from "@iconify-icons/mdi/phone-alert-outline.js";
import { useState } from "react";
import { useSelector } from "react-redux";
import { Icon } from "../../../components/Icon.js";
import { MenuGroup, MenuItem } from "../../../components/Menu.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { useOpenLink } from "../../hooks/useOpenLink.js";
import { useLocale } from "../../i18n/useLocale.js";
import { selectReportDraft } from "../../redux/reportDraftSlice.js";
import { NewReportForm } from "./form/NewReportForm.js";
import { useOwnReports } from "./useOwnReports.js";

const EMERGENCY_PHONE_URL = "tel:112";

export function NewReportScreen({ navigation }) {
  const { t } = useLocale();
  const openLink = useOpenLink();
  const { reports, updatedIds } = useOwnReports();
  const resetCount = useSelector(
    (state) => selectReportDraft(state).resetCount,
  );
  const [initialResetCount] = useState(resetCount);
  const hasUpdates = updatedIds.length > 0;

  return (
    <Page title={t("reports.form.title")}>
      <ScrollColumn key={resetCount}>
        <MenuGroup>
          <MenuItem
            icon={mdiClipboardTextClockOutline}
            title={t("reports.own.title")}
            subtitle={
              hasUpdates
                ? t("reports.own.updateCount", { count: updatedIds.length })
                : t("reports.own.count", { count: reports.length })
            }
            trailing={
              hasUpdates ? (
                <Icon icon={mdiCircle} size={14} color="badge" />
              ) : undefined
            }
            onPress={() => navigation.navigate("OwnReports")}
          />
          <MenuItem
            icon={mdiPhoneAlertOutline}
            tone="danger"
            title={t("reports.form.emergency")}
            subtitle={t("reports.form.emergencyHint")}
            onPress={() => openLink(EMERGENCY_PHONE_URL)}
          />
        </MenuGroup>
        <NewReportForm isFirstForm={resetCount === initialResetCount} />
      </ScrollColumn>
    </Page>
  );
}

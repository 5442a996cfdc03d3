import { useLocale } from "../../../i18n/useLocale.js";
import { ListDetailPage } from "../shell/ListDetailPage.js";
import { useSelection } from "../shell/useSelection.js";
import { AlertComposer } from "./AlertComposer.js";
import { SentAlertList } from "./SentAlertList.js";

export function StaffAlertsScreen() {
  const { t } = useLocale();
  const { selectedId } = useSelection();
  return (
    <ListDetailPage
      title={t("alerts.title")}
      list={<SentAlertList />}
      detailTitle={t("alertSending.new")}
      detail={selectedId && <AlertComposer />}
      placeholder={<AlertComposer />}
    />
  );
}

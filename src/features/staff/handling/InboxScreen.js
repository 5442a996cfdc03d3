import mdiInboxArrowDownOutline from "@iconify-icons/mdi/inbox-arrow-down-outline.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { ListDetailPage } from "../shell/ListDetailPage.js";
import { SelectionPlaceholder } from "../shell/SelectionPlaceholder.js";
import { useSelection } from "../shell/useSelection.js";
import { HandledReport } from "./HandledReport.js";
import { InboxList } from "./InboxList.js";

export function InboxScreen() {
  const { t } = useLocale();
  const { selectedId } = useSelection();
  return (
    <ListDetailPage
      title={t("handling.title")}
      list={<InboxList />}
      detailTitle={t("handling.itemTitle")}
      detail={
        selectedId && <HandledReport key={selectedId} reportId={selectedId} />
      }
      placeholder={<SelectionPlaceholder icon={mdiInboxArrowDownOutline} />}
    />
  );
}

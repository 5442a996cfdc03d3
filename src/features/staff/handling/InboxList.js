import mdiInboxArrowDownOutline from "@iconify-icons/mdi/inbox-arrow-down-outline.js";
import { useEffect, useState } from "react";
import { EmptyCard, NoMatchCard } from "../../../../components/EmptyCard.js";
import { Notice } from "../../../../components/Notice.js";
import { QueryList } from "../../../../components/QueryList.js";
import { SearchBox } from "../../../../components/SearchBox.js";
import { Typography } from "../../../../components/Typography.js";
import { listReferenceCandidates } from "../../../../domain/reports/reference.js";
import { reportFilterSchema } from "../../../../domain/reports/schemas.js";
import { getTownYear, MINUTE_MS } from "../../../../domain/townTime.js";
import { useDebounce } from "../../../hooks/useDebounce.js";
import { useLiveList } from "../../../hooks/useLiveList.js";
import { useNow } from "../../../hooks/useNow.js";
import { useLocale } from "../../../i18n/useLocale.js";
import {
  useGetReportCountQuery,
  useGetReportsQuery,
} from "../../../redux/handlerApi.js";
import { ReportTeaser } from "../../reports/ReportTeaser.js";
import { useSelection } from "../shell/useSelection.js";
import { InboxControls } from "./InboxControls.js";
import { ReportFlags } from "./ReportFlags.js";

// A count has no listener. It is read again when `listData` changes, and polled for reports that the filter hides.
function NewReportCount({ listData }) {
  const { t } = useLocale();
  const { data: count, refetch } = useGetReportCountQuery(
    { status: "received" },
    { pollingInterval: MINUTE_MS },
  );
  useEffect(() => {
    refetch();
  }, [listData, refetch]);
  return (
    <Typography role="status" variant="label" color="muted">
      {count === undefined ? " " : t("handling.newCount", { count })}
    </Typography>
  );
}

export function InboxList() {
  const { t } = useLocale();
  const { selectedId, selectItem } = useSelection();
  const [filter, setFilter] = useState(() => reportFilterSchema.getDefault());
  const [searchText, setSearchText] = useState("");
  const settledText = useDebounce(searchText.trim());
  const references = listReferenceCandidates(
    settledText,
    getTownYear(useNow()),
  );
  const { query, items, loadMore } = useLiveList(
    useGetReportsQuery,
    references.length > 0 ? { references } : { filter },
  );

  const isSearching = settledText !== "";
  const isUnreadable = isSearching && references.length === 0;

  function renderEmptyState() {
    if (isUnreadable) return <Notice message={t("handling.referenceHint")} />;
    if (isSearching || Object.values(filter).some(Boolean))
      return <NoMatchCard />;
    return (
      <EmptyCard
        icon={mdiInboxArrowDownOutline}
        title={t("handling.empty.title")}
        message={t("handling.empty.message")}
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={isUnreadable ? [] : items}
      onLoadMore={isUnreadable ? undefined : loadMore}
      emptyState={renderEmptyState()}
      renderItem={(report) => (
        <ReportTeaser
          report={report}
          tags={<ReportFlags report={report} />}
          isSelected={report.id === selectedId}
          onPress={() => selectItem(report.id)}
        />
      )}
      header={
        <>
          <SearchBox
            label={t("handling.search")}

            onChange={setSearchText}
          />
          {!isSearching && (
            <InboxControls filter={filter} onChange={setFilter} />
          )}
          {!isSearching && <NewReportCount listData={query.data} />}
        </>
      }
    />
  );
}

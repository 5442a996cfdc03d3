import { QueryBoundary } from "../../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import {
  useGetReportEventsQuery,
  useGetReportQuery,
} from "../../../redux/handlerApi.js";
import { ReportHistory } from "../../reports/ReportHistory.js";
import { ReportSummary } from "../../reports/ReportSummary.js";
import { useStaffName } from "../shell/useStaffName.js";
import { AnswerForm } from "./AnswerForm.js";
import { ClassificationCard } from "./ClassificationCard.js";
import { HandledPhotos } from "./HandledPhotos.js";
import { LikelyDuplicates } from "./LikelyDuplicates.js";
import { NoteForm } from "./NoteForm.js";
import { PlaceCard } from "./PlaceCard.js";
import { ResidentMailItem } from "./ResidentMailItem.js";

export function HandledReport({ reportId }) {
  const reportQuery = useGetReportQuery(reportId);
  const eventsQuery = useGetReportEventsQuery(reportId);
  const getStaffName = useStaffName();
  const convertEvent = (event) => ({
    ...event,
    status: event.toStatus,
    author: getStaffName(event.staffId),
  });

  return (
    <ScrollColumn>
      <QueryBoundary query={reportQuery}>
        {(report) => (
          <>
            <ReportSummary report={report}>
              <HandledPhotos report={report} />
            </ReportSummary>
            <PlaceCard report={report} />
            <LikelyDuplicates report={report} />
            <AnswerForm report={report} />
            <ResidentMailItem report={report} />
            <ClassificationCard report={report} />
            <QueryBoundary query={eventsQuery}>
              {(events) => (
                <ReportHistory
                  report={report}
                  lines={events.map(convertEvent)}
                />
              )}
            </QueryBoundary>
            <NoteForm reportId={reportId} />
          </>
        )}
      </QueryBoundary>
    </ScrollColumn>
  );
}

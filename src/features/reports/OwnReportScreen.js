import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { StaticMap } from "../../../components/maps/StaticMap.js";
import { PhotoStrip } from "../../../components/media/PhotoStrip.js";
import { Page } from "../../../components/Page.js";
import { QueryBoundary } from "../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { useLocale } from "../../i18n/useLocale.js";
import { reportRead } from "../../redux/readMarksSlice.js";
import { ReportHistory } from "./ReportHistory.js";
import { LocalPhoto, ResidentPhoto } from "./ReportPhotos.js";
import { ReportSummary } from "./ReportSummary.js";
import { UnsentReportNotice } from "./UnsentReportNotice.js";
import { useOwnReportQuery } from "./useOwnReports.js";

function OwnReportDetails({ report }) {
  const dispatch = useDispatch();
  const { id: reportId, history, localPhotoIds } = report;

  useEffect(() => {
    dispatch(reportRead({ reportId, historyLength: history.length }));
  }, [dispatch, reportId, history.length]);

  return (
    <>
      {!report.reference && <UnsentReportNotice report={report} />}
      <ReportSummary report={report}>
        {localPhotoIds.length > 0 ? (
          <PhotoStrip photos={localPhotoIds} Photo={LocalPhoto} />
        ) : (
          <PhotoStrip photos={report.photoUrls} Photo={ResidentPhoto} />
        )}
      </ReportSummary>
      {report.reference && <ReportHistory report={report} lines={history} />}
      <StaticMap point={report} />
    </>
  );
}

export function OwnReportScreen({ route }) {
  const { t } = useLocale();
  const query = useOwnReportQuery(route.params.id);
  return (
    <Page title={t("reports.own.itemTitle")}>
      <ScrollColumn>
        <QueryBoundary query={query}>
          {(report) => <OwnReportDetails report={report} />}
        </QueryBoundary>
      </ScrollColumn>
    </Page>
  );
}

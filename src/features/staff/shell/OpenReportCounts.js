import { useIsFocused } from "@react-navigation/native";
import { reportFilterSchema } from "../../../../domain/reports/schemas.js";
import { useLiveList } from "../../../hooks/useLiveList.js";
import { useLocale } from "../../../i18n/useLocale.js";
import {
  useGetReportCountQuery,
  useGetReportsQuery,
} from "../../../redux/handlerApi.js";
import { CountTiles } from "./CountTiles.js";

export function OpenReportCounts() {
  const { t } = useLocale();
  // Preloads the first page of the inbox, which is where a handler goes next.
  useLiveList(useGetReportsQuery, { filter: reportFilterSchema.getDefault() });
  // Skipping while another screen is on top makes the counts load again on return.
  const options = { skip: !useIsFocused(), refetchOnMountOrArgChange: true };
  const receivedCount = useGetReportCountQuery(
    { status: "received" },
    options,
  ).data;
  const inProgressCount = useGetReportCountQuery(
    { status: "in_progress" },
    options,
  ).data;
  return (
    <CountTiles
      tiles={[
        { label: t("staff.newReports"), count: receivedCount },
        { label: t("staff.reportsInProgress"), count: inProgressCount },
      ]}
    />
  );
}

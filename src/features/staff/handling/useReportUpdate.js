import { useIdempotentMutation } from "../../../hooks/useIdempotentMutation.js";
import { useUpdateReportMutation } from "../../../redux/handlerApi.js";

/** Returns `[sendUpdate, state]`. `sendUpdate(update)` calls updateReport and resolves to whether it succeeded. */
export function useReportUpdate(reportId) {
  const [updateReport, state] = useUpdateReportMutation();
  const sendOnce = useIdempotentMutation(updateReport);
  return [
    async (update) => !(await sendOnce({ ...update, reportId })).error,
    state,
  ];
}

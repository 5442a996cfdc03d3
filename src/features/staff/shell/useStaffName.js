import { useLocale } from "../../../i18n/useLocale.js";
import { useGetStaffEmailsQuery } from "../../../redux/staffApi.js";

/** Returns a function that names a staff member by uid; it returns undefined until the list has loaded. */
export function useStaffName() {
  const { t } = useLocale();
  const { data: emails } = useGetStaffEmailsQuery();
  return (staffId) => emails && (emails[staffId] ?? t("staff.formerMember"));
}

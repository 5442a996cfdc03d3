import { useLocale } from "../../i18n/useLocale.js";
import { ItemPage } from "../content/ItemPage.js";
import { GuideEntryDetails } from "./GuideEntryDetails.js";

export function GuideEntryScreen() {
  const { t } = useLocale();
  return (
    <ItemPage
      contentType="guide"
      title={t("guide.title")}
      Details={GuideEntryDetails}
    />
  );
}

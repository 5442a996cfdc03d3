import { useLocale } from "../../i18n/useLocale.js";
import { ItemPage } from "../content/ItemPage.js";
import { InfoPageDetails } from "./InfoPageDetails.js";

export function InfoPageScreen() {
  const { t } = useLocale();
  return (
    <ItemPage
      contentType="infoPages"
      title={t("infoPages.title")}
      Details={InfoPageDetails}
    />
  );
}

import { useLocale } from "../../i18n/useLocale.js";
import { ItemPage } from "../content/ItemPage.js";
import { getExcerpt } from "../content/excerpt.js";
import { NewsDetails } from "./NewsDetails.js";

export function NewsArticleScreen() {
  const { t } = useLocale();
  return (
    <ItemPage
      contentType="news"
      title={t("news.itemTitle")}
      Details={NewsDetails}
      getShareText={(item) => getExcerpt(item.body)}
    />
  );
}

import { useLocale } from "../../i18n/useLocale.js";
import { ItemPage } from "../content/ItemPage.js";
import { TeamMemberCard } from "./TeamMemberCard.js";

export function TeamMemberScreen() {
  const { t } = useLocale();
  return (
    <ItemPage
      contentType="team"
      title={t("team.title")}
      Details={TeamMemberCard}
    />
  );
}

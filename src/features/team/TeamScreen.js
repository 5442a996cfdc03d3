import mdiAccountGroupOutline from "@iconify-icons/mdi/account-group-outline.js";
import { SectionHeading } from "../../../components/SectionHeading.js";
import { TEAM_ROLES } from "../../../domain/content/schemas.js";
import { useLocale } from "../../i18n/useLocale.js";
import { CollectionPage } from "../content/CollectionPage.js";
import { TeamMemberCard } from "./TeamMemberCard.js";

function compareMembers(a, b) {
  return (
    TEAM_ROLES.indexOf(a.role) - TEAM_ROLES.indexOf(b.role) || a.order - b.order
  );
}

export function TeamScreen() {
  const { t } = useLocale();
  return (
    <CollectionPage
      contentType="team"
      icon={mdiAccountGroupOutline}
      compareItems={compareMembers}
      renderItem={(member, previousMember) => (
        <>
          {member.role !== previousMember?.role && (
            <SectionHeading title={t(`team.groups.${member.role}`)} />
          )}
          <TeamMemberCard item={member} />
        </>
      )}
    />
  );
}

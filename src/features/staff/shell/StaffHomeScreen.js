import { Fragment } from "react";
import { useSelector } from "react-redux";
import { HeroCard } from "../../../../components/Card.js";
import { Stack } from "../../../../components/Layout.js";
import { MenuGroup, MenuItem } from "../../../../components/Menu.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { SectionHeading } from "../../../../components/SectionHeading.js";
import { Typography } from "../../../../components/Typography.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { selectStaffMember } from "../../../redux/staffSessionSlice.js";
import { SignOutButton } from "../session/SignOutButton.js";
import { OpenReportCounts } from "./OpenReportCounts.js";
import { StaffPage } from "./StaffPage.js";
import { listRoleSections } from "./staffSections.js";

export function StaffHomeScreen({ navigation }) {
  const { t } = useLocale();
  const { email, roles } = useSelector(selectStaffMember);

  return (
    <StaffPage title={t("staff.title")}>
      <ScrollColumn>
        <HeroCard>
          <Stack gap="none">
            <Typography variant="title" color="onHero">
              {t("staff.greeting")}
            </Typography>
            <Typography variant="caption" color="onHeroMuted">
              {email}
            </Typography>
          </Stack>
          {roles.includes("handler") && <OpenReportCounts />}
        </HeroCard>
        {listRoleSections(roles).map(([role, sections]) => (
          <Fragment key={role}>
            <SectionHeading title={t(`staff.groups.${role}`)} />
            <MenuGroup>
              {sections.map(({ titleKey, icon, route, params }) => (
                <MenuItem
                  key={titleKey}
                  icon={icon}
                  title={t(titleKey)}
                  onPress={() => navigation.navigate(route, params)}
                />
              ))}
            </MenuGroup>
          </Fragment>
        ))}
        <SignOutButton />
      </ScrollColumn>
    </StaffPage>
  );
}

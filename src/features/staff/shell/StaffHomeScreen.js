import { useIsFocused } from "@react-navigation/native";
import { Fragment } from "react";
import { useSelector } from "react-redux";
import { HeroCard } from "../../../../components/Card.js";
import { Stack } from "../../../../components/Layout.js";
import { MenuGroup, MenuItem } from "../../../../components/Menu.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { SectionHeading } from "../../../../components/SectionHeading.js";
import { Typography } from "../../../../components/Typography.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useGetReportCountQuery } from "../../../redux/handlerApi.js";
import { selectStaffMember } from "../../../redux/staffSessionSlice.js";
import { SignOutButton } from "../session/SignOutButton.js";
import { CountTiles } from "./CountTiles.js";
import { StaffPage } from "./StaffPage.js";
import { listRoleSections } from "./staffSections.js";

function OpenReportCounts() {
  const { t } = useLocale();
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

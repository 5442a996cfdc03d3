import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { ImageCachePolicyContext } from "../../components/media/TownImage.js";
import { Page } from "../../components/Page.js";
import { FailureCard } from "../../components/QueryBoundary.js";
import { ScrollColumn } from "../../components/ScrollColumn.js";
import { Spinner } from "../../components/Spinner.js";
import { SignInScreen } from "../features/staff/session/SignInScreen.js";
import { SignOutButton } from "../features/staff/session/SignOutButton.js";
import { SideNavigation } from "../features/staff/shell/SideNavigation.js";
import { useIsDesk } from "../hooks/useIsDesk.js";
import { useLocale } from "../i18n/useLocale.js";
import { selectStaffSession } from "../redux/staffSessionSlice.js";

function GuardPage({ children }) {
  const { t } = useLocale();
  return (
    <Page title={t("staff.title")}>
      <ScrollColumn>{children}</ScrollColumn>
    </Page>
  );
}

/** Mounts a staff screen only for a session that has `role`. The sign-in form takes its place otherwise. */
export function StaffGuard({ role, children }) {
  const isDesk = useIsDesk();
  const { status, member } = useSelector(selectStaffSession);

  if (status === "restoring") {
    return (
      <GuardPage>
        <Spinner />
      </GuardPage>
    );
  }
  if (!member) return <SignInScreen />;
  if (status === "offline" || (role && !member.roles.includes(role))) {
    return (
      <GuardPage>
        <FailureCard code={status === "offline" ? "offline" : "denied"} />
        <SignOutButton />
      </GuardPage>
    );
  }

  return (
    <View style={styles.layout}>
      {isDesk && <SideNavigation roles={member.roles} />}
      {/* The pictures of drafts must not reach the disk cache. */}
      <ImageCachePolicyContext value="memory">
        {children}
      </ImageCachePolicyContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: "row" },
});

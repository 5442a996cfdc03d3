import mdiBookOpenPageVariantOutline from "@iconify-icons/mdi/book-open-page-variant-outline.js";
import mdiOpenInNew from "@iconify-icons/mdi/open-in-new.js";
import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { useSelector } from "react-redux";
import { Button } from "../../../components/Button.js";
import { EmptyCard } from "../../../components/EmptyCard.js";
import { IconButton } from "../../../components/IconButton.js";
import { Page } from "../../../components/Page.js";
import {
  FailureCard,
  QueryBoundary,
} from "../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { useOpenLink } from "../../hooks/useOpenLink.js";
import { usePlatform } from "../../hooks/useServices.js";
import { useLocale } from "../../i18n/useLocale.js";
import { selectIsOffline } from "../../redux/connectivitySlice.js";
import { useRouteItem } from "../content/useRouteItem.js";

export function MagazineIssueScreen() {
  const { t } = useLocale();
  const { EmbeddedPage, canEmbedPage } = usePlatform();
  const openInBrowser = useOpenLink(openBrowserAsync);
  const query = useRouteItem("magazine");
  const isOffline = useSelector(selectIsOffline);
  const [hasFailed, setHasFailed] = useState(false);
  // A page that has loaded stays readable when the network drops.
  const [hasBeenOnline, setHasBeenOnline] = useState(!isOffline);
  if (!isOffline && !hasBeenOnline) setHasBeenOnline(true);

  const issue = query.currentData;
  const openProps = {
    icon: mdiOpenInNew,
    label: t("magazine.openInBrowser"),
    onPress: () => openInBrowser(issue.viewerUrl),
  };

  function renderFallback() {
    if (isOffline) return <FailureCard code="offline" />;
    return (
      <EmptyCard
        icon={mdiBookOpenPageVariantOutline}
        title={issue.title}
        message={t("magazine.cannotEmbed")}
      >
        <Button {...openProps} />
      </EmptyCard>
    );
  }

  return (
    <Page
      isWide
      title={
        issue
          ? t("magazine.issueTitle", { number: issue.number })
          : t("magazine.title")
      }
      actions={issue && <IconButton {...openProps} />}
    >
      {issue && hasBeenOnline && !hasFailed && canEmbedPage(issue.viewerUrl) ? (
        <EmbeddedPage
          url={issue.viewerUrl}
          title={issue.title}
          onError={() => setHasFailed(true)}
        />
      ) : (
        <ScrollColumn>
          <QueryBoundary query={query}>{renderFallback}</QueryBoundary>
        </ScrollColumn>
      )}
    </Page>
  );
}

import mdiBookOpenPageVariantOutline from "@iconify-icons/mdi/book-open-page-variant-outline.js";
import { openBrowserAsync } from "expo-web-browser";
import { useOpenLink } from "../../hooks/useOpenLink.js";
import { usePlatform } from "../../hooks/useServices.js";
import { CollectionPage } from "../content/CollectionPage.js";
import { IssueCard } from "./IssueCard.js";

export function MagazineScreen({ navigation }) {
  const { canEmbedPage } = usePlatform();
  const openInBrowser = useOpenLink(openBrowserAsync);

  function openIssue({ id, viewerUrl }) {
    if (canEmbedPage(viewerUrl)) navigation.navigate("MagazineIssue", { id });
    else openInBrowser(viewerUrl);
  }

  return (
    <CollectionPage
      contentType="magazine"
      icon={mdiBookOpenPageVariantOutline}
      compareItems={(a, b) =>
        b.publishedAt - a.publishedAt || b.number - a.number
      }
      renderItem={(issue) => (
        <IssueCard item={issue} onPress={() => openIssue(issue)} />
      )}
    />
  );
}

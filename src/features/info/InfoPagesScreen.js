import mdiFileDocumentOutline from "@iconify-icons/mdi/file-document-outline.js";
import { ListItemCard } from "../../../components/Menu.js";
import { CollectionPage } from "../content/CollectionPage.js";

export function InfoPagesScreen({ navigation }) {
  return (
    <CollectionPage
      contentType="infoPages"
      icon={mdiFileDocumentOutline}
      compareItems={(a, b) => a.order - b.order}
      renderItem={({ id, title }) => (
        <ListItemCard
          icon={mdiFileDocumentOutline}
          title={title}
          onPress={() => navigation.navigate("InfoPage", { id })}
        />
      )}
    />
  );
}

import mdiAccountGroupOutline from "@iconify-icons/mdi/account-group-outline.js";
import mdiMapMarkerOutline from "@iconify-icons/mdi/map-marker-outline.js";
import mdiTownHall from "@iconify-icons/mdi/town-hall.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { ListItemCard } from "../../../components/Menu.js";
import { SectionHeading } from "../../../components/SectionHeading.js";
import { useLocale } from "../../i18n/useLocale.js";

const CATEGORY_ICONS = {
  service: mdiTownHall,
  association: mdiAccountGroupOutline,
  place: mdiMapMarkerOutline,
};

export const GuideRow = memo(function GuideRow({ entry, startsCategory }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      {startsCategory && (
        <SectionHeading title={t(`guide.groups.${entry.category}`)} />
      )}
      <ListItemCard
        icon={CATEGORY_ICONS[entry.category]}
        title={entry.name}
        subtitle={entry.address}
        onPress={() => navigation.navigate("GuideEntry", { id: entry.id })}
      />
    </>
  );
});

import { useNavigation, useRoute } from "@react-navigation/native";
import { useIsDesk } from "../../../hooks/useIsDesk.js";

/** The selected id while an item is being created. */
export const NEW_ITEM_ID = "new";

/**
 * The selected item of a list-and-detail route, kept in its `id` parameter.
 * On a phone the detail is a second stack entry, so that the list keeps its state.
 */
export function useSelection() {
  const navigation = useNavigation();
  const route = useRoute();
  const isDesk = useIsDesk();

  function replaceSelection(id) {
    navigation.setParams({ id });
  }

  function selectItem(id) {
    if (isDesk) replaceSelection(id);
    else navigation.push(route.name, { ...route.params, id });
  }

  function clearSelection() {
    // A direct link has only the tabs beneath it.
    const isDirectLink = navigation.getState().routes.length === 2;
    if (isDesk || isDirectLink) replaceSelection(undefined);
    else navigation.goBack();
  }

  return {
    selectedId: route.params?.id,
    selectItem,
    replaceSelection,
    clearSelection,
  };
}

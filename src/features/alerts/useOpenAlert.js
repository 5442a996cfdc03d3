import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { CONTENT_ROUTES } from "../content/contentRoutes.js";

/** Returns a function that opens a push payload's content, or Home if it has none. */
export function useOpenAlert() {
  const navigation = useNavigation();
  return useCallback(
    ({ contentType, contentId }) => {
      const routeName = CONTENT_ROUTES[contentType];
      if (routeName && contentId)
        navigation.navigate(routeName, { id: contentId, fromAlert: true });
      else navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
    },
    [navigation],
  );
}

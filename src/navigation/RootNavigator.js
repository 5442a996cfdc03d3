import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { town } from "../../domain/town.js";
import { AlertOverlay } from "../features/alerts/AlertOverlay.js";
import { linking } from "./linking.js";
import { PUBLIC_ROUTES, STAFF_ROUTES } from "./routes.js";
import { renderInErrorBoundary } from "./ScreenErrorBoundary.js";
import { StaffGuard } from "./StaffGuard.js";
import { TabNavigator } from "./TabNavigator.js";

const RootStack = createNativeStackNavigator();

// From iOS 26, a swipe anywhere goes back by default, which would compete with dragging a map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const documentTitle = {
  formatter: (options) =>
    [...new Set([options?.title, town.name])].filter(Boolean).join(" · "),
};

export function RootNavigator({ theme, onReady }) {
  const navigationRef = useNavigationContainerRef();
  const [currentRoute, setCurrentRoute] = useState(null);
  const updateCurrentRoute = () =>
    setCurrentRoute(navigationRef.getCurrentRoute());

  function handleReady() {
    updateCurrentRoute();
    onReady();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={handleReady}
      onStateChange={updateCurrentRoute}
    >
      <RootStack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderInErrorBoundary}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {PUBLIC_ROUTES.map(({ name, getComponent }) => (
          <RootStack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
          />
        ))}
        {STAFF_ROUTES.map(({ name, role, getComponent }) => (
          <RootStack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            layout={({ children }) => (
              <StaffGuard role={role}>
                {renderInErrorBoundary({ children })}
              </StaffGuard>
            )}
          />
        ))}
      </RootStack.Navigator>
      {/* Mounted once navigation is ready, so that a notification which launched the app can navigate. */}
      {currentRoute && <AlertOverlay currentRoute={currentRoute} />}
    </NavigationContainer>
  );
}

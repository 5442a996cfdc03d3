import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider, useSelector } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { ToastProvider } from "../components/Toast.js";
import { ServicesContext, useServices } from "./hooks/useServices.js";
import { i18n } from "./i18n/i18n.js";
import { LOCALES } from "./i18n/locales.js";
import { LocaleContext } from "./i18n/useLocale.js";
import { RootNavigator } from "./navigation/RootNavigator.js";
import { selectLanguage } from "./redux/preferencesSlice.js";
import { createServices } from "./services/createServices.js";
import { startServices } from "./services/startServices.js";
import { darkTheme, lightTheme } from "./theme/themes.js";
import { fontAssets } from "./theme/typography.js";

preventAutoHideAsync();

function ThemedApp() {
  const services = useServices();
  const language = useSelector(selectLanguage);
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;

  useEffect(() => {
    // For a PushService, which words notifications outside React.
    i18n.changeLanguage(language);
    services.platform.setDocumentLanguage?.(language);
  }, [language, services]);

  useEffect(() => startServices(services), [services]);

  return (
    <ThemeProvider theme={theme.paper}>
      <StatusBar style="auto" />
      <LocaleContext value={LOCALES[language]}>
        <ToastProvider>
          <RootNavigator theme={theme.navigation} onReady={hideAsync} />
        </ToastProvider>
      </LocaleContext>
    </ThemeProvider>
  );
}

/** An entry point hands in the `platform` parts, the Firebase `connection` and, optionally, a `pushService`. */
export function App({ platform, connection, pushService }) {
  const [services] = useState(() =>
    createServices({ platform, connection, pushService }),
  );
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={services.store}>
            <PersistGate persistor={services.persistor}>
              {areFontsLoaded || fontError ? <ThemedApp /> : null}
            </PersistGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useLayoutEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmationHost } from "@/components/ConfirmationHost";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { SheetHost } from "@/components/SheetHost";
import { StartupGate } from "@/components/StartupGate";
import { ToastHost } from "@/components/ToastHost";
import type { CatalogueApi } from "@/features/catalogue/catalogue-api";
import { startCatalogue } from "@/features/catalogue/catalogue-store";
import { useResolvedSettings } from "@/features/settings/settings-store";
import { i18n } from "@/i18n";
import { AppNavigator } from "@/navigation/AppNavigator";
import { ColorSchemeContext, PALETTES } from "@/theme";

export function App({ catalogueApi }: { catalogueApi: CatalogueApi }) {
  const { colorScheme, language } = useResolvedSettings();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ColorSchemeContext value={colorScheme}>
          <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
          <StartupGate>
            <AppContent catalogueApi={catalogueApi} />
          </StartupGate>
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ catalogueApi }: { catalogueApi: CatalogueApi }) {
  useEffect(() => startCatalogue(catalogueApi), [catalogueApi]);
  return (
    <ErrorBoundary>
      <SheetHost>
        <AppNavigator />
      </SheetHost>
      <ToastHost />
      <ConfirmationHost />
    </ErrorBoundary>
  );
}

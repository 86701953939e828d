import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { hydrateUserData } from "@/lib/user-data/user-storage";
import { FONT_ASSETS } from "@/theme/fonts";

import { FailureScreen } from "./FailureScreen";

void preventAutoHideAsync();

/** Holds the splash screen until fonts and user data have loaded, so nothing writes before then. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [hydration, setHydration] = useState<"pending" | "done" | "failed">("pending");
  const isLoading = hydration === "pending" || (!areFontsLoaded && !fontError);

  const loadUserData = useCallback(() => {
    hydrateUserData().then(
      () => setHydration("done"),
      () => setHydration("failed"),
    );
  }, []);

  useEffect(loadUserData, [loadUserData]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (hydration === "done") return children;
  return (
    <FailureScreen
      title={t("common.storage.readFailedTitle")}
      message={t("common.storage.readFailedMessage")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: loadUserData }}
    />
  );
}

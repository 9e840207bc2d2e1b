import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { FONTS } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { getStartupFailure, openStores, type StartupFailure, type Stores } from "@/store/stores";

const FONT_SOURCES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...MaterialIcons.font,
};

type Startup =
  | { status: "loading" }
  | { status: "ready"; stores: Stores }
  | { status: "failed"; failure: StartupFailure };

/** Holds the splash screen until the fonts and the database are ready, or have failed. */
export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<Startup>({ status: "loading" });
  const isSettled = startup.status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (startup.status !== "loading") return;
    openStores(services).then(
      (stores) => setStartup({ status: "ready", stores }),
      (error: unknown) => setStartup({ status: "failed", failure: getStartupFailure(error) }),
    );
  }, [services, startup.status]);

  useEffect(() => {
    if (startup.status !== "ready") return;
    return services.watchNetwork(startup.stores.cache.setOffline);
  }, [services, startup]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return {
    startup: isSettled ? startup : { status: "loading" },
    retryStartup: () => setStartup({ status: "loading" }),
  };
}

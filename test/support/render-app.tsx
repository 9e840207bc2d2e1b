import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { NATIVE_CONTROLS } from "@/components/native/native-controls";
import { ServicesContext } from "@/hooks/use-services";
import { i18n } from "@/utils/i18n";

/** Launches the real routes and native controls on `phone`, with real timers. */
export async function renderApp(phone, initialUrl = "/") {
  const services = { ...phone.services, controls: NATIVE_CONTROLS };

  function AppProviders({ children }) {
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    );
  }

  const app = renderRouter("./app", { initialUrl, wrapper: AppProviders });
  // `renderRouter` turns on fake timers, which would stall real HTTP.
  await act(() => jest.advanceTimersByTimeAsync(0));
  jest.useRealTimers();
  return app;
}

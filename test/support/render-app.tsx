import { act, configure } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { I18nextProvider } from "react-i18next";
import { Linking } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { NATIVE_CONTROLS } from "@/components/native/native-controls";
import { ServicesContext } from "@/hooks/use-services";
import linkingModule from "@/node_modules/expo-linking/build/ExpoLinking";
import { i18n } from "@/utils/i18n";

// The first render of a screen also compiles its lazily required modules.
configure({ asyncUtilTimeout: 20_000 });

/** The router reads the launch link from expo-linking on iOS, and from `Linking` on Android. */
function mockLaunchLink(link) {
  linkingModule.getLinkingURL = () => link;
  Linking.getInitialURL.mockResolvedValue(link);
}

/**
 * Launches the real routes and native controls on `phone`, with real timers. `initialUrl` is a
 * route's path or a `mirukai://` link.
 */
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

  // Real HTTP responses and timers update the screen at any time, as on a phone, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const isLink = !initialUrl.startsWith("/");
  if (isLink) mockLaunchLink(initialUrl);
  const app = renderRouter("./app", {
    initialUrl: isLink ? null : initialUrl,
    wrapper: AppProviders,
  });
  // `renderRouter` turns on fake timers, which would stall real HTTP.
  act(() => jest.advanceTimersByTime(0));
  jest.useRealTimers();
  // Opening the stores takes only microtasks on the in-memory database.
  await act(async () => undefined);
  return app;
}

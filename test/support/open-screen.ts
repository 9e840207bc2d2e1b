import { screen } from "@testing-library/react-native";

import { renderApp } from "@/test/support/render-app";
import { createTestPhone } from "@/test/support/test-phone";

/** Launches the app at `url` on a new phone, and returns the phone. */
export async function openScreen(url, phoneOptions) {
  const phone = await createTestPhone(phoneOptions);
  await renderApp(phone, url);
  return phone;
}

/** Unmounts the app and launches it at `url`, so only the database persists. */
export async function relaunchApp(phone, url) {
  await screen.unmountAsync();
  await renderApp(phone, url);
}

import { screen } from "@testing-library/react-native";

import { renderApp } from "@/test/support/render-app";
import { createTestPhone } from "@/test/support/test-phone";

test("registers the four tabs in order", async () => {
  await renderApp(await createTestPhone(), "/parties");
  await screen.findByText("No parties yet");

  const tabs = screen.UNSAFE_root.findAll((element) => typeof element.type === "string").filter(
    ({ props }) => props.screenKey,
  );

  expect(tabs.map(({ props }) => props.title)).toEqual([
    "Discover",
    "Search",
    "Watchlist",
    "Parties",
  ]);
});

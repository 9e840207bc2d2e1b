import { screen } from "@testing-library/react-native";

import { openScreen } from "@/test/support/open-screen";

test("registers the four tabs in order", async () => {
  await openScreen("/parties");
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

import { screen } from "@testing-library/react-native";

import * as rootStackModule from "@/components/navigation/root-stack";
import * as privacyScreenModule from "@/components/settings/privacy-screen";
import * as watchlistContentModule from "@/components/watchlist/watchlist-content";
import { getRequestedUrls } from "@/test/support/jikan-requests";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { getAnnouncements } from "@/test/support/screen-queries";

const ERROR_TITLE = "Something went wrong";

describe("a render error", () => {
  const spies = [];

  /** Makes the exported component throw, and returns its spy. */
  function injectRenderError(componentModule, componentName) {
    const componentSpy = jest.spyOn(componentModule, componentName).mockImplementation(() => {
      throw new Error(`Injected render error in ${componentName}`);
    });
    // React logs each error that a boundary catches.
    spies.push(componentSpy, jest.spyOn(console, "error").mockImplementation());
    return componentSpy;
  }

  afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

  test("shows and announces an error screen", async () => {
    injectRenderError(privacyScreenModule, "PrivacyScreen");

    await openScreen("/settings/privacy");

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    expect(getAnnouncements()).toContain(ERROR_TITLE);
  });

  test("in a stack screen returns to the previous screen on Go back", async () => {
    injectRenderError(privacyScreenModule, "PrivacyScreen");
    await openScreen("/settings");
    await pressButton("Privacy");

    await pressButton("Go back");

    expect(screen.getByText("Clear cache")).toBeOnTheScreen();
  });

  test("in a tab leads to Discover on Go back", async () => {
    injectRenderError(watchlistContentModule, "WatchlistContent");
    await openScreen("/watchlist");

    await pressButton("Go back");

    expect(screen).toHavePathname("/");
    expect(screen.getByLabelText("Trending")).toBeOnTheScreen();
  });

  test.each([
    ["WatchlistContent", watchlistContentModule],
    ["RootStack", rootStackModule],
  ])("in %s is cleared by Retry", async (componentName, componentModule) => {
    const componentSpy = injectRenderError(componentModule, componentName);
    await openScreen("/watchlist");
    componentSpy.mockRestore();

    await pressButton("Retry");

    expect(await screen.findByText("Nothing saved yet")).toBeOnTheScreen();
  });
});

describe("the not-found state", () => {
  test.each([
    "/no/such/route",
    "/lists/unknown",
    "/anime/abc",
    "/anime/0",
    "/anime/99999999999999999999",
    "/anime/abc/cast",
  ])("is shown for %s, without a request", async (url) => {
    const phone = await openScreen(url);

    expect(screen.getByText("This link doesn’t lead anywhere in Mirukai.")).toBeOnTheScreen();
    expect(getRequestedUrls(phone)).toEqual([]);
  });

  test.each(["/no/such/route", "/anime/abc"])(
    "leads from %s to Discover on Go back",
    async (url) => {
      await openScreen(url);

      await pressButton("Go back");

      expect(screen).toHavePathname("/");
    },
  );
});

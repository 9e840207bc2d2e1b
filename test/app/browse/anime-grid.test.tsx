import { fireEventAsync, screen } from "@testing-library/react-native";

import { setUpJikanServer } from "@/test/support/jikan-server";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { readTables } from "@/test/support/read-tables";
import { renderApp } from "@/test/support/render-app";
import { scrollListToIndex } from "@/test/support/scroll-list";
import { createTestPhone } from "@/test/support/test-phone";

const FIRST_PAGE_TITLE = "Steins;Gate";
const SECOND_PAGE_TITLE = "Naruto";

const jikanServer = setUpJikanServer();

async function openSecondPage() {
  await openScreen("/lists/top", { jikanServer });
  await screen.findByText(FIRST_PAGE_TITLE);
  await scrollListToIndex(3);
}

test.each([
  ["See all", "/lists/trending"],
  ["See all: Top", "/lists/top"],
  ["See all: This Season", "/lists/season"],
])("“%s” on Discover opens %s", async (buttonName, expectedPathname) => {
  await openScreen("/", { jikanServer });

  await fireEventAsync.press(await screen.findByLabelText(buttonName));

  expect(screen).toHavePathname(expectedPathname);
});

test("shows a skeleton while the first page loads", async () => {
  jikanServer.setFault("delay");

  await openScreen("/lists/top", { jikanServer });

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
});

test("loads the next page at the end of the grid", async () => {
  await openSecondPage();

  expect(await screen.findByText(SECOND_PAGE_TITLE)).toBeOnTheScreen();
});

test("keeps the first page and offers Retry when the second fails", async () => {
  jikanServer.setFault("serverError", { pathPattern: /page=2/ });

  await openSecondPage();

  expect(await screen.findByLabelText("Retry")).toBeOnTheScreen();
  expect(screen.getByText(FIRST_PAGE_TITLE)).toBeOnTheScreen();
});

test("shows an empty state for a list with no titles", async () => {
  jikanServer.setFault("emptyLists");

  await openScreen("/lists/season", { jikanServer });

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

test("loads the grid on Retry after an error", async () => {
  jikanServer.setFault("serverError");
  await openScreen("/lists/top", { jikanServer });
  await screen.findByText("Couldn’t load");
  jikanServer.reset();

  await pressButton("Retry");

  expect(await screen.findByText(FIRST_PAGE_TITLE)).toBeOnTheScreen();
});

test.each([
  { fault: "serverError", message: /is having trouble/ },
  { fault: "errorInOkResponse", message: /is having trouble/ },
  { fault: "notFound", message: /has nothing at this address/ },
  { fault: "rateLimitAlways", message: /is busy/ },
  { fault: "closeConnection", message: /couldn’t be reached/ },
  { fault: "html", message: /sent something unreadable/ },
  { fault: "truncatedJson", message: /sent something unreadable/ },
  { fault: "delay", message: /took too long/, limits: { timeoutMs: 200 } },
  { fault: "hangDuringBody", message: /took too long/, limits: { timeoutMs: 200 } },
])(
  "the server fault $fault shows an error with Retry and caches nothing",
  async ({ fault, message, limits }) => {
    const phone = await createTestPhone({ jikanServer });
    Object.assign(phone.services.jikanLimits, limits);
    jikanServer.setFault(fault);

    await renderApp(phone, "/lists/top");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Retry")).toBeOnTheScreen();
    expect(readTables(phone.connection).cache_entries).toEqual([]);
  },
);

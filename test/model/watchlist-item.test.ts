import {
  createWatchlistItem,
  cycleStatus,
  incrementWatchedEpisodes,
  parseWatchedEpisodes,
  setWatchedEpisodes,
} from "@/model/watchlist-item";
import { buildSnapshot, buildWatchlistItem, NOW } from "@/test/support/builders";

test("a new item is planned, with no watched episodes", () => {
  expect(createWatchlistItem(buildSnapshot(), NOW)).toEqual(buildWatchlistItem());
});

test.each([
  ["plan", "watching"],
  ["watching", "watched"],
  ["watched", "plan"],
])("%s cycles to %s and keeps the episode count", (status, expectedStatus) => {
  const item = buildWatchlistItem({ status, watchedEpisodeCount: 12 });

  expect(cycleStatus(item)).toEqual({ status: expectedStatus, watchedEpisodeCount: 12 });
});

test.each([
  [12, 28, 13, "watching"],
  [27, 28, 28, "watched"],
  [28, 28, 28, "watched"],
  [1100, null, 1101, "watching"],
  [9999, null, 9999, "watching"],
])(
  "+1 at %i of %p episodes gives %i and %s",
  (watchedEpisodeCount, episodes, expectedCount, expectedStatus) => {
    const item = buildWatchlistItem({
      status: "watching",
      watchedEpisodeCount,
      snapshot: buildSnapshot({ episodes }),
    });

    expect(incrementWatchedEpisodes(item)).toEqual({
      status: expectedStatus,
      watchedEpisodeCount: expectedCount,
    });
  },
);

test.each([
  [0, "plan", "plan"],
  [3, "plan", "watching"],
  [28, "plan", "watched"],
  [27, "watched", "watching"],
])("setting %i of 28 episodes turns %s into %s", (count, status, expectedStatus) => {
  expect(setWatchedEpisodes(buildWatchlistItem({ status }), count)).toEqual({
    status: expectedStatus,
    watchedEpisodeCount: count,
  });
});

test.each([
  ["0", 0],
  [" 28 ", 28],
  ["１２", 12],
  ["29", null],
  ["-1", null],
  ["1e1", null],
  ["", null],
])("parses %j of 28 episodes as %p", (text, expectedCount) => {
  expect(parseWatchedEpisodes(text, 28)).toBe(expectedCount);
});

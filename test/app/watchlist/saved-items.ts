import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns";

import { buildList, buildSnapshot, buildWatchlistItem, NOW } from "@/test/support/builders";

function buildSavedItem(ageInDays, progress, snapshot) {
  const addedAt = subDays(NOW, ageInDays).toISOString();
  return buildWatchlistItem({ addedAt, ...progress, snapshot: buildSnapshot(snapshot) });
}

export const ONE_PIECE = buildSavedItem(
  1,
  { status: "plan" },
  { malId: 21, title: "One Piece", titleEnglish: null, score: 8.73, episodes: null },
);

export const FRIEREN = buildSavedItem(
  2,
  { status: "watching", watchedEpisodeCount: 12 },
  { title: "Sousou no Frieren", titleEnglish: "Frieren", score: 9.27, episodes: 28 },
);

const BEBOP = buildSavedItem(
  3,
  { status: "watched" },
  { malId: 1, title: "Kaubōi Bibappu", titleEnglish: "Cowboy Bebop", score: null },
);

/** One item per status, newest first. Each sort order gives a different sequence. */
export const SAVED_ITEMS = [ONE_PIECE, FRIEREN, BEBOP];
export const ALL_TITLES = ["One Piece", "Frieren", "Cowboy Bebop"];

export function buildNumberedItems(count) {
  return buildList(count, (number) =>
    buildSavedItem(
      10 + number,
      {},
      { malId: 100 + number, title: `Show ${number}`, titleEnglish: null },
    ),
  );
}

/** `FlashList` recycles its cells, so a row's `index` prop gives the order, and the tree does not. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Returns the titles of the mounted rows, from top to bottom. */
export function getListedTitles() {
  const labelPattern = /^Set episodes watched of /;
  return screen
    .queryAllByLabelText(labelPattern)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map((button) => button.props.accessibilityLabel.replace(labelPattern, ""));
}

export function getStatusChip(title) {
  return screen.getByLabelText(new RegExp(`^${title}: .*Change status$`));
}

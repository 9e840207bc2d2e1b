/** `sf` names the SF Symbol, and `md` the Material icon. */
export const TABS = [
  { routeName: "index", labelKey: "tabs.discover", sf: "safari.fill", md: "explore" },
  { routeName: "search", labelKey: "tabs.search", sf: "magnifyingglass", md: "search" },
  { routeName: "watchlist", labelKey: "tabs.watchlist", sf: "bookmark.fill", md: "bookmark" },
  { routeName: "parties", labelKey: "tabs.parties", sf: "person.3.fill", md: "groups" },
] as const;

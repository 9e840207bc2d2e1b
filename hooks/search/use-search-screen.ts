import { useState } from "react";

import type { PagedState } from "@/hooks/anime/use-paged-resource";
import { useAnimeSearch } from "@/hooks/search/use-anime-search";
import { useVoiceSearch, type VoiceSearch } from "@/hooks/search/use-voice-search";
import { useStores } from "@/hooks/use-stores";
import type { AnimeSnapshot } from "@/model/anime.model";
import { parseSearchQuery } from "@/model/search-query";

type SearchScreenState = {
  text: string;
  results: PagedState<AnimeSnapshot> | null;
  voice: VoiceSearch;
  changeText: (text: string) => void;
  /** Searches for `text` and lists it among the recent searches. */
  commitSearch: (text: string) => void;
};

export function useSearchScreen(): SearchScreenState {
  const { preferences } = useStores();
  const [text, setText] = useState("");

  function commitSearch(searchText: string): void {
    setText(searchText);
    // The search itself works without its history entry, so a failed write is not reported.
    if (parseSearchQuery(searchText)) preferences.recordSearch(searchText).catch(() => undefined);
  }

  const results = useAnimeSearch(text);
  const voice = useVoiceSearch(commitSearch);

  function changeText(newText: string): void {
    setText(newText);
    voice.dismissFailure();
  }

  return { text, results, voice, changeText, commitSearch };
}

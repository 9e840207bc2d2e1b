import { useState, type ReactNode } from "react";

import { GroupedCell } from "@/components/ui/card";
import { ScreenList } from "@/components/ui/screen-list";
import { SavedAnimeRow } from "@/components/watchlist/saved-anime-row";
import { WatchedEpisodesSheet } from "@/components/watchlist/watched-episodes-sheet";
import { ColorSchemeContext } from "@/hooks/use-theme";
import type { WatchlistItem } from "@/model/watchlist.model";

export function SavedAnimeList({ items }: { items: WatchlistItem[] }): ReactNode {
  const [editedItem, setEditedItem] = useState<WatchlistItem | null>(null);
  return (
    <>
      <ColorSchemeContext value="dark">
        <ScreenList
          data={items}
          keyExtractor={({ malId }) => String(malId)}
          renderItem={({ item, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
              <SavedAnimeRow malId={item.malId} onEditCount={setEditedItem} />
            </GroupedCell>
          )}
        />
      </ColorSchemeContext>
      {editedItem && <WatchedEpisodesSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}

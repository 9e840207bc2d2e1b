import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabControls } from "@/components/navigation/tab-screen";
import { ListeningState } from "@/components/search/listening-state";
import { MicrophoneSheet } from "@/components/search/microphone-sheet";
import { SearchPrompt } from "@/components/search/search-prompt";
import { SearchResults } from "@/components/search/search-results";
import { IconButton } from "@/components/ui/icon-button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Notice } from "@/components/ui/notice";
import { SearchField } from "@/components/ui/search-field";
import { useSearchScreen } from "@/hooks/search/use-search-screen";

export function SearchContent(): ReactNode {
  const { t } = useTranslation();
  const { text, results, voice, changeText, commitSearch } = useSearchScreen();

  if (voice.isListening)
    return <ListeningState transcript={voice.transcript} onStop={voice.stopListening} />;

  return (
    <>
      <TabControls>
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <SearchField
              label={t("search.label")}
              value={text}
              onChangeText={changeText}
              onSubmit={() => commitSearch(text)}
            />
          </View>
          <IconButton
            icon="mic"
            variant="accent"
            label={t("voice.start")}
            onPress={voice.startListening}
          />
        </View>
        {voice.failure !== null && voice.failure !== "denied" && (
          <Notice
            tone="warning"
            icon="mic-off"
            title={t(`voice.${voice.failure}.title`)}
            message={t(`voice.${voice.failure}.message`)}
            onDismiss={voice.dismissFailure}
          />
        )}
      </TabControls>
      {results ? (
        <SearchResults
          text={text}
          results={results}
          onOpenResult={() => commitSearch(text)}
          onClear={() => changeText("")}
        />
      ) : (
        <SearchPrompt onSelect={commitSearch} />
      )}
      {voice.failure === "denied" && <MicrophoneSheet onClose={voice.dismissFailure} />}
    </>
  );
}

import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackButton } from "@/components/navigation/header-buttons";
import { ScheduleFields } from "@/components/party-editor/schedule-fields";
import { TitlesField } from "@/components/party-editor/titles-field";
import { Button } from "@/components/ui/button";
import { Card, RowGroup } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useLocalSnapshot } from "@/hooks/anime/use-local-snapshot";
import {
  usePartyEditor,
  type EditorSource,
  type PartyEditor,
} from "@/hooks/party-editor/use-party-editor";
import { createPartyTitle } from "@/model/party-titles";
import type { PartyTextField } from "@/model/party-validation";

const TITLE_KEYS = {
  new: "parties.new",
  edit: "editor.editTitle",
  next: "editor.nextTitle",
} as const;

export function PartyEditorScreen({ source }: { source: EditorSource }): ReactNode {
  const { t } = useTranslation();
  const editor = usePartyEditor(source);

  return (
    <Screen>
      <Stack.Screen
        options={{
          title: t(TITLE_KEYS[source.mode]),
          headerTransparent: false,
          headerLeft: () => <BackButton kind="close" />,
          headerRight: () => (
            <Button
              label={t("common.save")}
              isCompact
              isDisabled={!editor.canSave}
              onPress={editor.saveParty}
            />
          ),
        }}
      />
      <ScreenScrollView>
        <Card>
          <PartyTextInput editor={editor} field="name" />
        </Card>
        <ScheduleFields editor={editor} />
        <RowGroup>
          <PartyTextInput editor={editor} field="locationLabel" />
          <PartyTextInput editor={editor} field="addressNote" />
        </RowGroup>
        {editor.truncatesTitles && (
          <Notice
            tone="warning"
            icon="content-cut"
            title={t("editor.truncation.title")}
            message={t("editor.truncation.message")}
          />
        )}
        <TitlesField
          titles={editor.details.titles}
          error={editor.errorMessages.titles}
          onChange={(titles) => editor.setField("titles", titles)}
        />
      </ScreenScrollView>
    </Screen>
  );
}

/** A new party that starts with the anime whose detail screen opened the editor. */
export function AnimePartyEditorScreen({ malId }: { malId: number }): ReactNode {
  const anime = useLocalSnapshot(malId);
  return (
    <PartyEditorScreen source={{ mode: "new", titles: anime ? [createPartyTitle(anime)] : [] }} />
  );
}

function PartyTextInput({
  editor,
  field,
}: {
  editor: PartyEditor;
  field: PartyTextField;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`editor.${field}.label`)}
      placeholder={t(`editor.${field}.placeholder`)}
      value={editor.details[field]}
      error={editor.errorMessages[field]}
      onChangeText={(text) => editor.setField(field, text)}
      onBlur={() => editor.markVisited(field)}
      multiline={field === "addressNote"}
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
    />
  );
}

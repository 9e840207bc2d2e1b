import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReplyControl } from "@/components/parties/reply-control";
import { Button } from "@/components/ui/button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { SectionHeader } from "@/components/ui/section-header";
import { TextButton } from "@/components/ui/text-button";
import { useJoinedPartyActions } from "@/hooks/parties/use-joined-party-actions";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import type { JoinedParty } from "@/model/party.model";

export function MyReplySection({ party }: { party: JoinedParty }): ReactNode {
  const { t } = useTranslation();
  const { openCode } = usePartyNavigation();
  const { changeReply, changeName } = useJoinedPartyActions(party);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View>
      <SectionHeader
        title={t("joined.yourReply")}
        action={<TextButton label={t("joined.changeName")} onPress={() => setIsRenaming(true)} />}
      />
      <View style={layoutStyles.stack}>
        <ReplyControl reply={party.myRsvp} onSelect={changeReply} />
        <Button label={t("joined.showReply")} icon="qr-code-2" onPress={() => openCode(party.id)} />
      </View>
      {isRenaming && (
        <PromptSheet
          title={t("joined.changeName")}
          field={{ label: t("join.nameLabel"), autoCapitalize: "words" }}
          initialText={party.myName}
          onSubmit={changeName}
          onSubmitted={() => openCode(party.id)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ReplyControl } from "@/components/parties/reply-control";
import { PartyFacts } from "@/components/party-detail/party-facts";
import { PartyScreen } from "@/components/party-detail/party-screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useJoinForm } from "@/hooks/parties/use-join-form";
import { usePreviewPosters } from "@/hooks/parties/use-missing-posters";
import { useNow } from "@/hooks/use-now";
import { readInvitation } from "@/model/party-payload";
import { getPartyState } from "@/model/party-state";
import type { Invitation } from "@/model/party.model";
import type { PartyPayload } from "@/model/qr-payload.model";

export function JoinPreview({ payload }: { payload: PartyPayload }): ReactNode {
  const { t } = useTranslation();
  const invitation = usePreviewPosters(readInvitation(payload));
  const state = getPartyState(invitation, useNow());

  return (
    <PartyScreen
      party={invitation}
      overline={state === "upcoming" ? t("code.invitationOverline") : t(`party.${state}`)}
      backButtonKind="close"
    >
      {state !== "upcoming" && (
        <Notice
          tone={state === "cancelled" ? "danger" : "neutral"}
          icon="event-busy"
          title={t(`party.closed.${state}`)}
          message={t("join.closedMessage")}
        />
      )}
      <PartyFacts party={invitation} showsTitles />
      {state === "upcoming" && <JoinForm invitation={invitation} />}
    </PartyScreen>
  );
}

function JoinForm({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const form = useJoinForm(invitation);

  return (
    <>
      <Card>
        <TextField
          label={t("join.nameLabel")}
          placeholder={t("join.namePlaceholder")}
          value={form.name}
          error={form.nameError}
          onChangeText={form.setName}
          autoCapitalize="words"
          autoComplete="given-name"
          enterKeyHint="done"
        />
      </Card>
      <ReplyControl reply={form.reply} onSelect={form.setReply} />
      <View style={styles.footer}>
        <InlineError message={form.submitError} />
        <Button label={t("join.action")} onPress={form.submitForm} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t("join.footnote")}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: "flex-end", gap: SPACING.sm },
});

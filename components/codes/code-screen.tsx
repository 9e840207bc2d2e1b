import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useHeaderHeight } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CodeTicket, type TicketText } from "@/components/codes/code-ticket";
import { ArtHeader } from "@/components/navigation/art-header";
import { Backdrop } from "@/components/ui/backdrop";
import { Button } from "@/components/ui/button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useJoinedPartyActions } from "@/hooks/parties/use-joined-party-actions";
import { usePartyCode } from "@/hooks/parties/use-party-code";
import { useFormatters } from "@/hooks/use-formatters";
import { useFullBrightness } from "@/hooks/use-full-brightness";
import { ColorSchemeContext } from "@/hooks/use-theme";
import { getCoverTitle } from "@/model/party-titles";
import type { HostedParty, JoinedParty, Party } from "@/model/party.model";
import { describeNameAndDate, describeSchedule } from "@/utils/party-text";

export function InvitationCodeScreen({ party }: { party: HostedParty }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const text: TicketText = {
    overline: t(party.isCancelled ? "party.cancelled" : "code.invitationOverline"),
    overlineColor: party.isCancelled ? "danger" : "accentText",
    title: party.name,
    subtitle: describeSchedule(formatters, party),
    caption: t(party.isCancelled ? "code.cancelledCaption" : "code.invitationCaption"),
  };
  return <CodeScreen party={party} text={text} />;
}

export function ReplyCodeScreen({
  party,
  isLeaving,
}: {
  party: JoinedParty;
  isLeaving: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { leaveParty } = useJoinedPartyActions(party);
  const text: TicketText = {
    overline: t("code.replyOverline"),
    title: t(`rsvp.sentence.${party.myRsvp}`, { name: party.myName }),
    subtitle: describeNameAndDate(formatters, party),
    caption: t(party.myRsvp === "no" ? "code.declineCaption" : "code.replyCaption"),
  };
  return (
    <CodeScreen party={party} text={text}>
      {isLeaving && (
        <Button
          label={t("joined.leave")}
          icon="logout"
          variant="destructive"
          onPress={leaveParty}
        />
      )}
    </CodeScreen>
  );
}

type CodeScreenProps = { party: Party; text: TicketText; children?: ReactNode };

function CodeScreen({ party, text, children }: CodeScreenProps): ReactNode {
  const { t } = useTranslation();
  const headerHeight = useHeaderHeight();
  const isFocused = useIsFocused();
  const { link, sendCode } = usePartyCode(party);
  useFullBrightness();

  return (
    <ColorSchemeContext value="dark">
      <Screen background={<Backdrop source={getCoverTitle(party)} height="100%" isDimmed />}>
        <ArtHeader backButtonKind="close" />
        {isFocused && <WakeLock />}
        <View style={[layoutStyles.fill, { paddingTop: headerHeight }]}>
          <ScreenScrollView>
            <CodeTicket link={link} text={text} />
            <Button
              label={t("code.send")}
              icon="ios-share"
              variant="secondary"
              onPress={sendCode}
            />
            {children}
          </ScreenScrollView>
        </View>
      </Screen>
    </ColorSchemeContext>
  );
}

/** Keeps the screen awake while it is mounted. */
function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

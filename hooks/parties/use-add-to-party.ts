import { useTranslation } from "react-i18next";

import { useParties } from "@/hooks/parties/use-parties";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useCloseSheet } from "@/hooks/use-close-sheet";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useSubmission } from "@/hooks/use-submission";
import type { AnimeSnapshot } from "@/model/anime.model";
import { validateAddedTitle, type AddTitleError } from "@/model/hosted-party";
import { groupPartiesByTime } from "@/model/party-state";
import { createPartyTitle } from "@/model/party-titles";
import type { HostedParty } from "@/model/party.model";
import type { LoadStatus } from "@/store/store.model";

type AddToParty = {
  loadStatus: LoadStatus;
  /** The upcoming hosted parties, each with the reason it cannot take the title, if any. */
  options: { party: HostedParty; error: AddTitleError | undefined }[];
  submitError: string | undefined;
  addToParty: (party: HostedParty) => Promise<void>;
  startNewParty: () => void;
  retryLoad: () => void;
};

export function useAddToParty(anime: AnimeSnapshot): AddToParty {
  const { t } = useTranslation();
  const { getNow, playHaptic } = useServices();
  const stores = useStores();
  const { loadStatus, parties, retryLoad } = useParties();
  const { openEditor, openParty } = usePartyNavigation();
  const { submitError, submitOnce } = useSubmission();
  const closeSheet = useCloseSheet();

  const title = createPartyTitle(anime);
  const options = groupPartiesByTime([...parties.values()], getNow())
    .upcoming.filter((party) => party.role === "host")
    .filter((party) => !party.isCancelled)
    .map((party) => ({ party, error: validateAddedTitle(party, title, getNow()) }));

  async function writeTitle(party: HostedParty): Promise<void> {
    // A refusal needs no message here: the party's own row names the reason.
    if (await stores.parties.addTitle(party.id, title)) return;
    playHaptic("success");
    closeSheet(() =>
      stores.ui.showToast({
        message: t("addToParty.added", { name: party.name }),
        action: { label: t("addToParty.open"), onPress: () => openParty(party.id) },
      }),
    );
  }

  return {
    loadStatus,
    options,
    submitError,
    addToParty: (party) => submitOnce(() => writeTitle(party)),
    startNewParty: () => closeSheet(() => openEditor({ malId: String(anime.malId) })),
    retryLoad,
  };
}

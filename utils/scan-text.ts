import type { TFunction } from "i18next";

import type { ConflictResolution, NameConflict, NewReply, ScanRejection } from "@/model/scan.model";

type Message = { title: string; message: string };
type ConflictAction = { id: ConflictResolution; label: string };

export function describeRejection(t: TFunction, reason: ScanRejection): Message {
  return {
    title: t(`scan.rejected.${reason}.title`),
    message: t(`scan.rejected.${reason}.message`),
  };
}

export function describePreviousRsvp(t: TFunction, { previousRsvp }: NewReply): string {
  return previousRsvp === null ? t("scan.added") : t(`rsvp.was.${previousRsvp}`);
}

export function describeConflict(
  t: TFunction,
  { guest, reply, uniqueName }: NameConflict,
): Message & { actions: ConflictAction[] } {
  const actions: ConflictAction[] = [{ id: "samePerson", label: t("scan.conflict.samePerson") }];
  if (uniqueName !== null)
    actions.push({ id: "addGuest", label: t("scan.conflict.addGuest", { name: uniqueName }) });

  return {
    title: t("scan.conflict.title", { name: guest.name }),
    message: t("scan.conflict.message", {
      name: guest.name,
      storedRsvp: t(`rsvp.${guest.rsvp}`),
      reply: t(`rsvp.${reply}`),
    }),
    actions,
  };
}

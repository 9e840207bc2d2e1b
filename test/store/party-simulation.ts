import { addDays } from "date-fns/addDays";

import { getCode, getParty, launchApp, restartApp, scanAndJoin } from "@/test/store/store-support";
import {
  buildHostedParty,
  buildList,
  buildPartyTitle,
  buildUuid,
  NOW,
  PARTY_ID,
} from "@/test/support/builders";

export const GUEST_PHONE_COUNT = 4;

/** Returns a host's app, `GUEST_PHONE_COUNT` guests' apps, and the codes generated so far. */
export async function createSimulation() {
  const host = await launchApp({
    parties: [buildHostedParty()],
    preferences: { deviceId: buildUuid(100) },
  });
  const guests = await Promise.all(
    buildList(GUEST_PHONE_COUNT, (number) =>
      launchApp({ preferences: { deviceId: buildUuid(100 + number) } }),
    ),
  );
  return { host, guests, partyCodes: new Set([getCode(host)]), replyCodes: new Set() };
}

/** Returns the item at `offset` from the end, modulo the length, or `undefined` for no `items`. */
function selectItem(items, offset) {
  const newestFirst = [...items].reverse();
  return newestFirst[offset % newestFirst.length];
}

function selectListedGuest({ host }, offset) {
  return selectItem(getParty(host).guests, offset);
}

/** Each action does nothing when the screens would not offer it. */
export const SIMULATION_ACTIONS = {
  async moveParty({ host }, { offset }) {
    const startsAt = addDays(NOW, offset + 1).toISOString();
    await host.parties.editParty(PARTY_ID, { ...getParty(host), startsAt });
  },
  async addTitle({ host }, { offset }) {
    await host.parties.addTitle(
      PARTY_ID,
      buildPartyTitle({ malId: offset + 1, title: "会".repeat(100) }),
    );
  },
  async setCancelled({ host }, { offset }) {
    await host.parties.setCancelled(PARTY_ID, offset === 0);
  },
  async addGuest({ host }, { name }) {
    await host.parties.addGuest(PARTY_ID, name);
  },
  async renameGuest(simulation, { offset, name }) {
    const guest = selectListedGuest(simulation, offset);
    if (guest) await simulation.host.parties.renameGuest(PARTY_ID, guest.id, name);
  },
  async setGuestRsvp(simulation, { offset, reply }) {
    const guest = selectListedGuest(simulation, offset);
    if (guest) await simulation.host.parties.setGuestRsvp(PARTY_ID, guest.id, reply);
  },
  async removeGuest(simulation, { offset }) {
    const guest = selectListedGuest(simulation, offset);
    if (guest)
      simulation.removedGuest = await simulation.host.parties.removeGuest(PARTY_ID, guest.id);
  },
  async restoreGuest(simulation) {
    if (simulation.removedGuest)
      await simulation.host.parties.restoreGuest(PARTY_ID, simulation.removedGuest);
    simulation.removedGuest = undefined;
  },
  async scanReplyCode({ host, replyCodes }, { offset, conflictResolution }) {
    const code = selectItem(replyCodes, offset);
    if (code) await host.parties.applyScan(code, conflictResolution);
  },
  async scanPartyCode({ guests, partyCodes }, { guestIndex, offset, name, reply }) {
    await scanAndJoin(guests[guestIndex], selectItem(partyCodes, offset), {
      myName: name,
      myRsvp: reply,
    });
  },
  async changeReply({ guests }, { guestIndex, name, reply }) {
    const guest = guests[guestIndex];
    if (getParty(guest)) await guest.parties.changeReply(PARTY_ID, { myName: name, myRsvp: reply });
  },
  async leaveParty({ guests }, { guestIndex }) {
    await guests[guestIndex].parties.deleteParty(PARTY_ID);
  },
  async restartHost(simulation) {
    simulation.host = await restartApp(simulation.host);
  },
  async restartGuest({ guests }, { guestIndex }) {
    guests[guestIndex] = await restartApp(guests[guestIndex]);
  },
};

/** Calls `checkStep` after each step, with the host's party as it was before the step. */
export async function runSteps(simulation, steps, checkStep) {
  for (const step of steps) {
    const previousParty = getParty(simulation.host);
    await SIMULATION_ACTIONS[step.actionName](simulation, step);
    simulation.partyCodes.add(getCode(simulation.host));
    for (const guest of simulation.guests.filter((app) => getParty(app)))
      simulation.replyCodes.add(getCode(guest));
    await checkStep?.(previousParty);
  }
}

/** The host shares a new revision, every guest scans it, and the host scans every reply. */
export async function exchangeCodes({ host, guests }) {
  await host.parties.setCancelled(PARTY_ID, false);
  await host.parties.editParty(PARTY_ID, { ...getParty(host), locationLabel: "Club room" });
  for (const guest of guests) {
    await scanAndJoin(guest, getCode(host), { myName: "Sam", myRsvp: "going" });
    await host.parties.applyScan(getCode(guest), "addGuest");
  }
}

import { clearCameraImage, pointCameraAt } from "@/test/e2e/support/fake-camera";
import {
  fillField,
  fillSearchField,
  getButton,
  openTab,
  pressButton,
  selectSegment,
} from "@/test/e2e/support/screen-actions";

export const PARTY_NAME = "Friday Mecha Night";
const PARTY_TITLES = ["Neon Genesis Evangelion", "Cowboy Bebop"];

export async function openNewPartyEditor(phone) {
  await openTab(phone, "Parties");
  await getButton(phone, "New party").first().click();
}

async function addTitles(phone, titles, getOptionName = (title) => new RegExp(`^${title}`)) {
  await pressButton(phone, /^Add titles/);
  for (const title of titles) {
    await fillSearchField(phone, title);
    await phone
      .getByRole("checkbox", { name: getOptionName(title) })
      .first()
      .click();
  }
  await pressButton(phone, "Done");
}

export async function addTypedTitles(phone, titles) {
  await addTitles(phone, titles, (title) => `Add “${title}”`);
}

export async function fillPartyEditor(phone, titles = PARTY_TITLES) {
  await fillField(phone, "Party name", PARTY_NAME);
  await fillField(phone, "Place", "Sam’s flat");
  await addTitles(phone, titles);
}

export async function saveParty(phone) {
  await pressButton(phone, "Save");
  await getButton(phone, "Show QR").waitFor();
}

/** Ends on the party's detail screen. The party starts tomorrow at 7:00 PM. */
export async function createParty(phone) {
  await openNewPartyEditor(phone);
  await fillPartyEditor(phone);
  await saveParty(phone);
}

export async function changeStartTime(phone, time) {
  await pressButton(phone, "Edit");
  await fillField(phone, "Time", time);
  await saveParty(phone);
}

export async function addGuest(phone, name) {
  await fillField(phone, "Add a guest by name", name);
  await pressButton(phone, "Add");
}

export async function submitJoinForm(phone, name, reply = "Going") {
  await fillField(phone, "Your name", name);
  await selectSegment(phone, reply);
  await pressButton(phone, "Join");
  await getButton(phone, "Send as a message").waitFor();
}

/** Leaves `host` on the party's detail screen and `guest` on their reply code. */
export async function joinByCamera(guest, host, name, reply) {
  await pressButton(host, "Show QR");
  await openTab(guest, "Parties");
  await pressButton(guest, "Scan");
  await pointCameraAt(guest, host);
  await submitJoinForm(guest, name, reply);
  await clearCameraImage(guest);
  await pressButton(host, "Close");
}

export async function copySharedMessage(phone, buttonName = "Send as a message") {
  await pressButton(phone, buttonName);
  await pressButton(phone, "Copy message");
  return phone.evaluate(() => navigator.clipboard.readText());
}

export async function pasteCode(phone, text) {
  await pressButton(phone, "Paste a code");
  await fillField(phone, "Message or link", text);
  await pressButton(phone, "Open code");
}

export function getLinkPath(message) {
  return message.match(/mirukai:\/(\/code\/\S+)/)[1];
}

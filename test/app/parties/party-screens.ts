import { act, fireEvent, fireEventAsync, screen, within } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { decodeQrText } from "@/model/qr-codec";
import { readParties } from "@/services/database/party-repository";
import { buildHostedParty, buildJoinedParty, DEVICE_ID, PARTY_ID } from "@/test/support/builders";
import { pressButton, selectMenuItem } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";

export const PARTY_URL = `/party/${PARTY_ID}`;
export const CODE_URL = `${PARTY_URL}/code`;
export const EDITOR_URL = `/party-editor?partyId=${PARTY_ID}`;

const GUEST_MENU_SUFFIX = ". Change, rename or remove";

/** Launches the app at `url` on a phone that hosts one party, and returns the phone. */
export function openAsHost(url, partyOverrides) {
  return openScreen(url, { parties: [buildHostedParty(partyOverrides)] });
}

/** Launches the app at `url` on a phone that has joined one party, and returns the phone. */
export function openAsGuest(url, partyOverrides) {
  const party = buildJoinedParty(partyOverrides);
  return openScreen(url, {
    parties: [party],
    preferences: { deviceId: DEVICE_ID, lastSeq: party.mySeq },
  });
}

export function readStoredParties(phone) {
  return readParties(phone.connection);
}

/** Returns the SQL of each write since launch, except those to the response cache. */
export function getWriteStatements(phone) {
  return phone.connection.statements
    .map(({ sql }) => sql)
    .filter((sql) => /^(INSERT|UPDATE|DELETE)/.test(sql) && !sql.includes("cache"));
}

export function getLastDialog(phone) {
  const [{ title, actions }] = phone.services.showDialog.mock.lastCall;
  return { title, actionLabels: actions.map(({ label }) => label) };
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

/** Presses twice with no render in between. */
export async function pressButtonTwice(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Sets the editor's start through the platform's picker. `localTime` is ISO text with no offset. */
export async function pickStart(localTime) {
  const selection = { timestamp: new Date(localTime).getTime(), utcOffset: 0 };
  if (Platform.OS === "ios") {
    await fireEventAsync(screen.getByLabelText("Starts"), "change", { nativeEvent: selection });
    return;
  }
  NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: "dateSetAction", ...selection });
  await pressButton(/^Date, /);
  NativeModules.RNCTimePicker.open.mockResolvedValueOnce({ action: "timeSetAction", ...selection });
  await pressButton(/^Time, /);
}

/** Returns the date that the platform's picker shows. Android's dialog is opened and dismissed. */
export async function readPickerDate() {
  if (Platform.OS === "ios") return new Date(screen.getByLabelText("Starts").props.date);
  await pressButton(/^Date, /);
  return new Date(NativeModules.RNCDatePicker.open.mock.lastCall[0].value);
}

export async function addTypedTitle(title) {
  await pressButton(/^Add titles/);
  await enterText("Search or type a title", title);
  await fireEventAsync.press(await screen.findByText(`Add “${title}”`));
  await pressButton("Done");
}

export async function addGuest(name) {
  await enterText("Add a guest by name", name);
  await pressButton("Add");
}

/** Returns the host's guest list as "name: reply" texts. */
export function getGuestRows() {
  return screen
    .queryAllByLabelText(GUEST_MENU_SUFFIX, { exact: false })
    .map(({ props }) =>
      (props["aria-label"] ?? props.accessibilityLabel).replace(GUEST_MENU_SUFFIX, ""),
    );
}

export function selectGuestAction(guestName, itemLabel) {
  return selectMenuItem(new RegExp(`^${guestName}: `), itemLabel);
}

export function getQrCodeProps() {
  return within(screen.getByLabelText(/^QR code: /)).UNSAFE_getByType(QRCode).props;
}

export function getShownPayload() {
  return decodeQrText(getQrCodeProps().value).payload;
}

/** Selects `itemLabel` in the party's menu, and answers its dialog with `answerLabel`. */
export function confirmPartyAction(phone, itemLabel, answerLabel = itemLabel) {
  phone.answerNextDialog(answerLabel);
  return selectMenuItem("More actions", itemLabel);
}

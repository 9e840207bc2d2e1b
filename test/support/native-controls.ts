import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

// Native controls have no role in Jest, so these functions find their host elements by props.

const IS_IOS = Platform.OS === "ios";
const SEGMENT_EVENTS = ["onSelectionChange", "onButtonPressed", "onNativeClick"];
const MENU_EVENTS = ["onButtonPress", "onIsOnChange", "onItemPressed"];

function queryHostElements(root, matchesProps) {
  return root.findAll((element) => typeof element.type === "string" && matchesProps(element.props));
}

/** Returns the first of `element` and its ancestors that is a host element with matching props. */
function queryClosest(element, matchesProps) {
  if (!element || (typeof element.type === "string" && matchesProps(element.props))) return element;
  return queryClosest(element.parent, matchesProps);
}

function getEventName(props, eventNames) {
  return eventNames.find((eventName) => props[eventName]);
}

function isSheet(props) {
  return "isPresented" in props || "skipPartiallyExpanded" in props;
}

function querySheet() {
  return queryHostElements(screen.UNSAFE_root, isSheet).at(-1);
}

/** Whether `element` is outside the covered stack screens and the unselected tabs. */
function isOnCurrentScreen(element) {
  if (queryClosest(element, (props) => props["aria-hidden"])) return false;
  const tab = queryClosest(element, (props) => props.screenKey);
  const tabHost = queryClosest(tab, (props) => props.navStateRequest);
  return !tabHost || tabHost.props.navStateRequest.selectedScreenKey === tab.props.screenKey;
}

/** Returns the last of `elements` in the open sheet, or else the last on the current screen. */
function getTopmostElement(elements, description) {
  const element =
    elements.findLast((candidate) => queryClosest(candidate, isSheet)) ??
    elements.findLast(isOnCurrentScreen);
  if (!element) throw new Error(`The current screen has no ${description}`);
  return element;
}

function getSheet() {
  const sheet = querySheet();
  if (!sheet) throw new Error("No sheet is open");
  return sheet;
}

function findButton(name) {
  return waitFor(() =>
    getTopmostElement(screen.getAllByRole("button", { name }), `button with name "${name}"`),
  );
}

function querySegmentControl(labelElement) {
  return queryClosest(labelElement, (props) => getEventName(props, SEGMENT_EVENTS));
}

function querySegmentLabels() {
  return queryHostElements(screen.UNSAFE_root, (props) => props.text).filter(querySegmentControl);
}

function getSegmentTag(labelElement) {
  return labelElement.props.modifiers?.find((modifier) => modifier.$type === "tag")?.tag;
}

function isSegmentSelected(labelElement) {
  const { selection, selected } = querySegmentControl(labelElement).props;
  return IS_IOS ? selection === getSegmentTag(labelElement) : selected;
}

export async function pressButton(name) {
  await fireEventAsync.press(await findButton(name));
}

export async function selectTab(label) {
  const tab = await waitFor(() => {
    const [element] = queryHostElements(
      screen.UNSAFE_root,
      (props) => props.screenKey && props.title === label,
    );
    if (!element) throw new Error(`No tab has label "${label}"`);
    return element;
  });
  await fireEventAsync(tab, "onTabSelected", {
    nativeEvent: { selectedScreenKey: tab.props.screenKey, provenance: 0, actionOrigin: "user" },
  });
}

export async function selectSegment(label) {
  const labelElement = await waitFor(() =>
    getTopmostElement(
      querySegmentLabels().filter((element) => element.props.text === label),
      `segment with label "${label}"`,
    ),
  );
  const control = querySegmentControl(labelElement);
  await fireEventAsync(control, getEventName(control.props, SEGMENT_EVENTS), {
    nativeEvent: { selection: getSegmentTag(labelElement) },
  });
}

/** Returns the label of the selected segment. */
export function getSelectedSegment() {
  return getTopmostElement(querySegmentLabels().filter(isSegmentSelected), "selected segment").props
    .text;
}

/** `menuName` is the accessible name of the button that opens the menu. */
export async function selectMenuItem(menuName, itemLabel) {
  const trigger = await findButton(menuName);
  if (!IS_IOS) await fireEventAsync.press(trigger);
  const menu = queryClosest(trigger, (props) => "hasPrimaryAction" in props || props.expanded);
  const [labelElement] = queryHostElements(
    menu,
    (props) => (props.label ?? props.text) === itemLabel,
  );
  if (!labelElement) throw new Error(`Menu "${menuName}" has no item with label "${itemLabel}"`);
  const item = queryClosest(labelElement, (props) => getEventName(props, MENU_EVENTS));
  await fireEventAsync(item, getEventName(item.props, MENU_EVENTS), {
    nativeEvent: { isOn: !item.props.isOn },
  });
}

/** Waits until the app requests that the sheet close, then ends the closing animation. */
export async function finishSheetClosing() {
  const finishClosing = await waitFor(() => {
    const sheet = getSheet();
    const callback = IS_IOS
      ? !sheet.props.isPresented && sheet.props.onDismiss
      : screen.UNSAFE_root.findAll((element) => element.instance?.resolveHide)[0]?.instance
          .resolveHide;
    if (!callback) throw new Error("The app has not requested that the sheet close");
    return callback;
  });
  await act(async () => finishClosing());
}

/** Closes the sheet as the user's swipe or Android's back button does. */
export async function dismissSheet() {
  const sheet = await waitFor(getSheet);
  if (IS_IOS) {
    await fireEventAsync(sheet, "onIsPresentedChange", { nativeEvent: { isPresented: false } });
  }
  await fireEventAsync(sheet, IS_IOS ? "onDismiss" : "onDismissRequest");
}

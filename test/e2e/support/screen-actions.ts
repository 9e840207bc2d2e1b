export function getButton(phone, name) {
  return phone.getByRole("button", { name, exact: true });
}

/** Screens under the current one stay in the page, so only visible text counts. */
export function getText(phone, text) {
  return phone
    .getByText(text)
    .filter({ visible: true })
    .and(phone.locator(":not([aria-hidden=true] *)"));
}

/** A sheet or dialog comes last in the page, so its button wins over one with the same name. */
export async function pressButton(phone, name) {
  await getButton(phone, name).last().click();
}

export async function openTab(phone, name) {
  await phone.getByRole("tab", { name }).click();
}

export async function selectSegment(phone, name) {
  await phone.getByRole("radio", { name, exact: true }).click();
}

export async function selectMenuItem(phone, menuName, itemName) {
  await pressButton(phone, menuName);
  await phone.getByRole("menuitem", { name: itemName, exact: true }).click();
}

export async function fillField(phone, name, text) {
  await phone.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function fillSearchField(phone, text) {
  await phone.getByRole("searchbox").fill(text);
}

export async function dragElement(phone, locator, offset) {
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width * 0.7, y: box.y + box.height * 0.3 };
  await phone.mouse.move(start.x, start.y);
  await phone.mouse.down();
  await phone.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 40 });
  await phone.mouse.up();
}

export async function setOffline(phone, isOffline) {
  // Unlike a phone, a browser downloads the app's own code, fonts and QR decoder.
  await phone.getByRole("button").first().waitFor();
  await phone.waitForFunction(() =>
    performance.getEntriesByType("resource").some(({ name }) => name.includes("zxing_reader")),
  );
  await phone.context().setOffline(isOffline);
}

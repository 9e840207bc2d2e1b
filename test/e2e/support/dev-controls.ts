const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

/** The dev controls are shown only in a window that has room beside the phone frame. */
async function runInDesktopViewport(phone, runAction) {
  const phoneViewport = phone.viewportSize();
  await phone.setViewportSize(DESKTOP_VIEWPORT);
  await runAction();
  await phone.setViewportSize(phoneViewport);
}

export async function selectSpeechResult(phone, speechResult) {
  await runInDesktopViewport(phone, () =>
    phone.getByLabel("Speech result").selectOption(speechResult),
  );
}

export async function loadSampleData(phone) {
  await phone.getByRole("tablist").waitFor();
  await runInDesktopViewport(phone, () =>
    Promise.all([
      phone.waitForEvent("load"),
      phone.getByRole("button", { name: "Load sample data" }).click(),
    ]),
  );
}

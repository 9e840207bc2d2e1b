import { expect, test } from "@playwright/test";

import { getText } from "@/test/e2e/support/screen-actions";

/** Longer than an image's fade-in and a sheet's slide-in. */
const TRANSITION_TIMEOUT_MS = 600;

/** Saves the screen once it shows `expectedText`, with a phone's status bar and home bar insets. */
export async function captureScreen(phone, fileName, expectedText) {
  const variant = test.info().project.name;
  const insets = variant === "small" ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  const devToolsSession = await phone.context().newCDPSession(phone);
  await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets });

  if (expectedText) await expect(getText(phone, expectedText).first()).toBeVisible();
  await phone.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await phone.screenshot({ path: `screenshots/${variant}/${fileName}.png` });
}

export async function scrollScreen(phone, distance) {
  await phone.mouse.move(160, 300);
  await phone.mouse.wheel(0, distance);
}

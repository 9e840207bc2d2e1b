import * as Brightness from "expo-brightness";
import PQueue from "p-queue";
import { Platform } from "react-native";

/** Changes run in order, so the level saved for restoring is never this module's own maximum. */
const changeQueue = new PQueue({ concurrency: 1 });

export function maximizeBrightness(): () => void {
  let previousLevel: number | undefined;

  enqueueChange(async () => {
    previousLevel = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });

  return () =>
    enqueueChange(async () => {
      // Android overrides the level for the activity only. On iOS the level is system-wide.
      if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
      else if (previousLevel !== undefined) await Brightness.setBrightnessAsync(previousLevel);
    });
}

/** A failure is ignored: the code is still readable at the user's own brightness. */
function enqueueChange(applyChange: () => Promise<void>): void {
  changeQueue.add(applyChange).catch(() => undefined);
}

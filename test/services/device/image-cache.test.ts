import { Image } from "expo-image";
import { Platform } from "react-native";

import { clearImageCache, limitImageCache } from "@/services/device/image-cache";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-image", () => ({
  Image: { configureCache: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

test("limits the disk cache to 200 MB on iOS", () => {
  Platform.OS = "ios";

  limitImageCache();

  expect(Image.configureCache).toHaveBeenCalledWith({ maxDiskSize: 200_000_000 });
});

test("does not call the iOS-only configureCache on Android", () => {
  Platform.OS = "android";

  limitImageCache();

  expect(Image.configureCache).not.toHaveBeenCalled();
});

test.each(["clearMemoryCache", "clearDiskCache"])("clearing calls %s", async (methodName) => {
  await clearImageCache();

  expect(Image[methodName]).toHaveBeenCalledTimes(1);
});

test("rejects when the disk cache cannot be cleared", async () => {
  Image.clearDiskCache.mockRejectedValue(new Error("I/O error"));

  await expect(clearImageCache()).rejects.toThrow("I/O error");
});

import { act, screen } from "@testing-library/react-native";
import cameraModule from "expo-camera/build/ExpoCameraManager";

const PERMISSIONS = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: true },
  blocked: { status: "denied", granted: false, canAskAgain: false },
  pending: new Promise(() => undefined),
};

let frameCount = 0;

beforeEach(() => setCameraPermission("granted"));

/** Sets the result of both reading and requesting the permission. `state` is a `PERMISSIONS` key. */
export function setCameraPermission(state) {
  cameraModule.getCameraPermissionsAsync.mockResolvedValue(PERMISSIONS[state]);
  cameraModule.requestCameraPermissionsAsync.mockResolvedValue(PERMISSIONS[state]);
}

export function queryCamera() {
  return screen.queryByTestId("camera", { includeHiddenElements: true });
}

/** Reports each of `barcodes` in its own frame, with no render between the frames. */
export async function emitCameraFrames(barcodes) {
  const camera = await screen.findByTestId("camera");
  await act(async () => {
    for (const barcode of barcodes) {
      // `CameraView` drops identical events, but a handheld camera never repeats `cornerPoints`.
      frameCount += 1;
      const cornerPoints = [{ x: frameCount, y: 0 }];
      camera.props.onBarcodeScanned({ nativeEvent: { type: "qr", cornerPoints, ...barcode } });
    }
  });
}

export function scanCode(text) {
  return emitCameraFrames([{ data: text }]);
}

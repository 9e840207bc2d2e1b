import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

type CameraAccess = {
  status: "pending" | "granted" | "denied";
  /** `undefined` once the system no longer shows its prompt. */
  requestAccess: (() => void) | undefined;
};

/** Asks for the camera on mount, and reads the permission again on return from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  if (permission === null) return { status: "pending", requestAccess: undefined };
  return {
    status: permission.granted ? "granted" : "denied",
    requestAccess: permission.canAskAgain ? requestPermission : undefined,
  };
}

import { CameraView, type BarcodeSettings } from "expo-camera";
import { useHeaderHeight } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ArtHeader } from "@/components/navigation/art-header";
import { CameraDenied, CameraFailed } from "@/components/scanner/camera-explainer";
import { ScannerPanel } from "@/components/scanner/scanner-panel";
import { Viewfinder } from "@/components/scanner/viewfinder";
import { IconButton, type IconCircleVariant } from "@/components/ui/icon-button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { Screen } from "@/components/ui/screen";
import { useCameraAccess } from "@/hooks/scanner/use-camera-access";
import { useScanner } from "@/hooks/scanner/use-scanner";
import { useIsActive } from "@/hooks/use-is-active";
import { ColorSchemeContext } from "@/hooks/use-theme";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

/** Reads both kinds of code. `expectsReplies` changes only the wording. */
export function ScannerScreen({ expectsReplies }: { expectsReplies: boolean }): ReactNode {
  const { t } = useTranslation();
  const headerHeight = useHeaderHeight();
  const isActive = useIsActive();
  const access = useCameraAccess();
  const scanner = useScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isPasting, setIsPasting] = useState(false);
  const hasCamera = access.status === "granted" && !hasCameraFailed;

  function renderTorchButton(variant: IconCircleVariant): ReactNode {
    return (
      <IconButton
        icon={isTorchOn ? "flashlight-off" : "flashlight-on"}
        label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
        variant={variant}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    );
  }

  // Unmounting is the only way to stop the camera on Android.
  const camera = hasCamera && isActive && !isPasting && (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android `data` is a display value, and `raw` is the text itself.
      onBarcodeScanned={({ raw, data }) => scanner.handleCameraText(raw ?? data)}
      onMountError={() => setHasCameraFailed(true)}
    />
  );

  return (
    <ColorSchemeContext value="dark">
      <Screen background={camera}>
        <ArtHeader
          title={t(expectsReplies ? "scan.repliesTitle" : "scan.title")}
          backButtonKind="close"
          renderActions={hasCamera ? renderTorchButton : undefined}
        />
        <View style={[layoutStyles.fill, { paddingTop: headerHeight }]}>
          {access.status === "denied" && <CameraDenied onRequestAccess={access.requestAccess} />}
          {hasCameraFailed && <CameraFailed onRetry={() => setHasCameraFailed(false)} />}
          {hasCamera && (
            <Viewfinder
              hint={t(expectsReplies ? "scan.repliesHint" : "scan.hint")}
              isConfirmed={scanner.replies.length > 0 && scanner.feedback === null}
            />
          )}
        </View>
        <ScannerPanel scanner={scanner} onPaste={() => setIsPasting(true)} />
        {isPasting && (
          <PromptSheet
            title={t("scan.paste")}
            message={t("scan.pasteMessage")}
            field={{
              label: t("scan.pasteLabel"),
              multiline: true,
              autoCapitalize: "none",
              autoCorrect: false,
            }}
            submitLabel={t("scan.pasteAction")}
            onSubmit={scanner.validatePastedText}
            onSubmitted={scanner.scanText}
            onClose={() => setIsPasting(false)}
          />
        )}
      </Screen>
    </ColorSchemeContext>
  );
}

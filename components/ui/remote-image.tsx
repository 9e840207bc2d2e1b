import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TRANSITION_DURATION_MS } from "@/constants/theme";

type RemoteImageProps = Pick<ImageProps, "blurRadius"> & { url: string | null };

/** Covers its parent, whose own content is the placeholder until the image has loaded. */
export function RemoteImage({ url, ...imageProps }: RemoteImageProps): ReactNode {
  if (url === null) return null;
  return (
    <Image
      source={url}
      alt=""
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={TRANSITION_DURATION_MS}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

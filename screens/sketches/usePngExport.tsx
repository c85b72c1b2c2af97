import { type ReactElement, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { SketchPicture } from "./SketchPicture";
import type { SketchVector } from "../../domain/sketch/vector";
import { fitViewport } from "../../domain/sketch/viewport";
import { createRefusal, StorageError } from "../../services/apiErrors";

/** In pixels. */
const PNG_LONG_SIDE = 1600;

type StoreFile = (uri: string) => Promise<void>;

interface PngExport {
  /** Must be mounted behind the canvas. It has content only during an export. */
  exportView: ReactElement | undefined;
  /** `storeFile` receives the URI of a temporary file, and must copy it. */
  exportPng(storeFile: StoreFile): Promise<void>;
}

/** Captures a second rendering of the whole sheet, so that zoom and selection are not in the PNG. */
export function usePngExport({ sheet, shapes }: SketchVector, photoUri?: string): PngExport {
  const viewRef = useRef<View>(null);
  const [rendering, setRendering] = useState<{ resolve(): void; reject(error: Error): void }>();

  async function captureSheet(): Promise<string> {
    try {
      await new Promise<void>((resolve, reject) => setRendering({ resolve, reject }));
      // A layout event can precede the mounting of the native view by one frame.
      await new Promise(requestAnimationFrame);
      return await captureRef(viewRef, { format: "png" }).catch((cause: unknown) => {
        throw new StorageError("capturing the sketch failed", { cause });
      });
    } finally {
      setRendering(undefined);
    }
  }

  async function exportPng(storeFile: StoreFile): Promise<void> {
    const location = await captureSheet();
    // Android returns a URI in the cache directory. iOS returns a path outside it.
    if (location.startsWith("/")) {
      await storeFile(`file://${location}`).finally(() => releaseCapture(location));
    } else {
      await storeFile(location);
    }
  }

  const scale = PNG_LONG_SIDE / PixelRatio.get() / Math.max(sheet.width, sheet.height);
  const frame = { width: sheet.width * scale, height: sheet.height * scale };
  const exportView = rendering && (
    <View
      ref={viewRef}
      testID="sketch-export"
      aria-hidden
      collapsable={false}
      onLayout={photoUri === undefined ? rendering.resolve : undefined}
      style={[styles.view, frame]}
    >
      <SketchPicture
        shapes={shapes}
        viewport={fitViewport(sheet, frame)}
        photoUri={photoUri}
        onDisplay={rendering.resolve}
        onError={() => rendering.reject(createRefusal("file_corrupt"))}
      />
    </View>
  );
  return { exportView, exportPng };
}

const styles = StyleSheet.create({
  view: { position: "absolute", top: 0, left: 0 },
});

import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "../../domain/sketch/geometry";
import { fitViewport, type Viewport } from "../../domain/sketch/viewport";

export interface ViewportControl {
  /** Undefined until the frame has been measured. */
  viewport: Viewport | undefined;
  updateViewport(getNextViewport: (viewport: Viewport) => Viewport): void;
  handleLayout(event: LayoutChangeEvent): void;
}

export function useViewport(sheet: Size): ViewportControl {
  const [viewport, setViewport] = useState<Viewport>();
  return {
    viewport,
    updateViewport: (getNextViewport) =>
      setViewport((current) => current && getNextViewport(current)),
    handleLayout({ nativeEvent }) {
      const { width, height } = nativeEvent.layout;
      if (width > 0 && height > 0) {
        setViewport(fitViewport(sheet, { width, height }));
      }
    },
  };
}

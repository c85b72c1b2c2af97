import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { formatViewBox, type Viewport } from "../../domain/sketch/viewport";

interface SheetLayerProps {
  viewport: Viewport;
  /** SVG elements in sheet units. */
  children: ReactNode;
}

/** A native SVG view redraws all of its elements when one changes, so each layer has its own. */
export function SheetLayer({ viewport, children }: SheetLayerProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg {...viewport.frame} viewBox={formatViewBox(viewport)}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
});

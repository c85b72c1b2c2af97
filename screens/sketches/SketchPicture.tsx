import { Image, type ImageProps } from "expo-image";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { G, Path, Rect } from "react-native-svg";

import { ShapeView } from "./ShapeView";
import { SheetLayer } from "./SheetLayer";
import { sheetColors } from "../../constants/sketch";
import type { Size } from "../../domain/sketch/geometry";
import type { Shape } from "../../domain/sketch/vector";
import type { Viewport } from "../../domain/sketch/viewport";

// These lengths are sheet units.
const MINOR_GRID_SPACING = 50;
const MAJOR_GRID_SPACING = 250;
const GRID_LINE_WIDTH = 2;

function buildGridPath({ width, height }: Size, gridSpacing: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / gridSpacing) }, (_, index) => index * gridSpacing);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join("");
}

function Grid({ sheet }: { sheet: Size }): ReactElement {
  return (
    <G strokeWidth={GRID_LINE_WIDTH}>
      <Rect {...sheet} fill={sheetColors.paper} />
      <Path d={buildGridPath(sheet, MINOR_GRID_SPACING)} stroke={sheetColors.minorGridLine} />
      <Path d={buildGridPath(sheet, MAJOR_GRID_SPACING)} stroke={sheetColors.majorGridLine} />
    </G>
  );
}

interface SketchPictureProps extends Pick<ImageProps, "onDisplay" | "onError"> {
  shapes: readonly Shape[];
  viewport: Viewport;
  /** Without a photo, the shapes lie on a grid. */
  photoUri: string | undefined;
  /** The shape that is being dragged, and is therefore drawn by another layer. */
  hiddenShapeId?: number;
}

/** The background and the finished shapes of a sketch. It fills a parent of the viewport's size. */
export const SketchPicture = memo(function SketchPicture({
  shapes,
  viewport,
  photoUri,
  hiddenShapeId,
  ...photoEvents
}: SketchPictureProps): ReactElement {
  const { x, y, scale, sheet } = viewport;
  // Unlike a new size, a transform does not make the photo decode again while zooming.
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <>
      {photoUri !== undefined && (
        <View style={[styles.photo, sheet, { transform }]}>
          <Image
            {...photoEvents}
            source={{ uri: photoUri }}
            accessibilityLabel=""
            contentFit="fill"
            cachePolicy="memory"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <SheetLayer viewport={viewport}>
        {photoUri === undefined && <Grid sheet={sheet} />}
        {shapes
          .filter((shape) => shape.id !== hiddenShapeId)
          .map((shape) => (
            <ShapeView key={shape.id} shape={shape} sheet={sheet} />
          ))}
      </SheetLayer>
    </>
  );
});

const styles = StyleSheet.create({
  photo: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "top left",
    pointerEvents: "none",
  },
});

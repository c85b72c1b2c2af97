import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { layout } from "../../constants/styles";
import { NO_ZOOM, panZoom, scaleZoom } from "../../domain/imageZoom";

const DOUBLE_TAP_FACTOR = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onZoomChange?(isZoomed: boolean): void;
  onError?(): void;
}

/** An image that zooms with a pinch or a double tap, and pans while it is zoomed. */
export function ZoomableImage({
  uri,
  label,
  onZoomChange,
  onError,
}: ZoomableImageProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(reportScale, zoom.get().scale));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const target = isZoomed
        ? { ...NO_ZOOM }
        : scaleZoom(NO_ZOOM, DOUBLE_TAP_FACTOR, { x, y }, size);
      zoom.set(withTiming(target));
      scheduleOnRN(reportScale, target.scale);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            // Otherwise only as many pixels as the screen has would be decoded.
            allowDownscaling={false}
            cachePolicy="none"
            onError={onError}
            style={layout.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { flex: 1, pointerEvents: "none" },
});

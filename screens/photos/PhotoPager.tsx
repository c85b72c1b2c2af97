import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PhotoPage } from "./PhotoPage";
import { IconButton } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import type { Photo } from "../../types/records";

const ACTIVATION_DISTANCE = 12;
/** A swipe counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.2;
const MIN_SWIPE_FRACTION = 0.3;
const SLIDE_TIMING = { duration: 200 };

interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  onSelect(photo: Photo): void;
}

/** Shows one photo, and the adjacent one after a swipe or a tap on an arrow. */
export function PhotoPager({ photos, index, onSelect }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const isZoomed = zoomedPhotoId === photos[index]?.id;
  // In pages, and fractional while they slide.
  const position = useSharedValue(index);

  useEffect(() => position.set(withTiming(index, SLIDE_TIMING)), [position, index]);

  function finishSwipe(distance: number): void {
    const adjacentPhoto = photos[index - Math.sign(distance)];
    if (adjacentPhoto && Math.abs(distance) > width * MIN_SWIPE_FRACTION) {
      onSelect(adjacentPhoto);
    } else {
      position.set(withTiming(index, SLIDE_TIMING));
    }
  }

  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX, velocityX }) =>
      scheduleOnRN(finishSwipe, translationX + velocityX * PROJECTION_SECONDS),
    );

  function renderArrow(side: "left" | "right", photo: Photo | undefined): ReactElement | null {
    if (!photo || isZoomed) {
      return null;
    }
    const label = t(side === "left" ? "photos.previous" : "photos.next");
    return (
      <View style={[styles.arrow, { [side]: spacing.sm, backgroundColor: colors.backdrop }]}>
        <IconButton icon={`chevron-${side}`} label={label} onPress={() => onSelect(photo)} />
      </View>
    );
  }

  const firstIndex = Math.max(0, index - 1);
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={layout.fill}>
          {photos.slice(firstIndex, index + 2).map((photo, offset) => (
            <PhotoPage
              key={photo.id}
              photo={photo}
              pageIndex={firstIndex + offset}
              position={position}
              isCurrent={firstIndex + offset === index}
              onZoomChange={(isPageZoomed) => setZoomedPhotoId(isPageZoomed ? photo.id : null)}
            />
          ))}
        </View>
      </GestureDetector>
      {renderArrow("left", photos[index - 1])}
      {renderArrow("right", photos[index + 1])}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  arrow: {
    position: "absolute",
    top: "50%",
    marginTop: -TOUCH_TARGET_SIZE / 2,
    borderRadius: radii.full,
  },
});

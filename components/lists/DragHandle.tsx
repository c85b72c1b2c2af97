import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { IconButton } from "../basics/IconButton";

/** Below the distance at which a scroll view takes over the touch: 8 on Android, 10 on iOS. */
const ACTIVATION_DISTANCE = 5;

interface DragHandleProps {
  itemLabel: string;
  isDisabled: boolean;
  onPress(): void;
  /** `pointerY` is relative to the window. */
  onDragStart(pointerY: number): void;
  onDragMove(pointerY: number): void;
  onDragEnd(isDropped: boolean): void;
}

export function DragHandle({
  itemLabel,
  isDisabled,
  onPress,
  onDragStart,
  onDragMove,
  onDragEnd,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const touchStartY = useSharedValue(0);
  const isDrag = useSharedValue(false);
  const gesture = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(({ absoluteY }) => {
      touchStartY.set(absoluteY);
      isDrag.set(false);
    })
    .onStart(() => {
      isDrag.set(true);
      onDragStart(touchStartY.get());
    })
    .onUpdate(({ absoluteY }) => onDragMove(absoluteY))
    .onEnd((_event, isDropped) => onDragEnd(isDropped));

  function handlePress(): void {
    // Releasing a mouse button after a drag also counts as a press.
    if (!isDrag.get()) {
      onPress();
    }
    isDrag.set(false);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <IconButton
          icon="drag-horizontal-variant"
          color="textSecondary"
          label={t("common.reorderItem", { label: itemLabel })}
          isDisabled={isDisabled}
          onPress={handlePress}
        />
      </View>
    </GestureDetector>
  );
}

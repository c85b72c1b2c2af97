import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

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
  const [dragCount, setDragCount] = useState(0);
  const gesture = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(({ absoluteY }) => {
      setDragCount(dragCount + 1);
      onDragStart(absoluteY);
    })
    .onUpdate(({ absoluteY }) => onDragMove(absoluteY))
    .onEnd((_event, isDropped) => onDragEnd(isDropped));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <IconButton
          // A new button for each drag, so that the touch that became a drag cannot end as a press.
          key={dragCount}
          icon="drag-horizontal-variant"
          color="textSecondary"
          label={t("common.reorderItem", { label: itemLabel })}
          isDisabled={isDisabled}
          onPress={onPress}
        />
      </View>
    </GestureDetector>
  );
}

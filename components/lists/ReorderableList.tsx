import { selectionAsync } from "expo-haptics";
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { DragHandle } from "./DragHandle";
import { GroupedRow } from "./GroupedRow";
import { RecordList, type RecordListRef } from "./RecordList";
import { useRowDrag } from "./useRowDrag";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import {
  findMovableIndexes,
  findSiblingRange,
  moveItem,
  type SiblingRange,
} from "../../domain/reordering";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../basics/Icon";
import { ActionSheet, type MenuAction } from "../sheets/ActionSheet";

interface ReorderableListProps<Item> {
  items: readonly Item[];
  /** Names the item in its handle's accessible label. */
  getLabel(item: Item): string;
  /** For a flattened tree. An item then moves only among its siblings. */
  getDepth?(item: Item): number;
  /** Put `handle` at the row's right edge, for example as the `accessory` of a `ListRow`. */
  renderItem(item: Item, handle: ReactNode): ReactElement;
  /** Receives the items, or in a tree the siblings, in their new order. Omit it to hide the handles. */
  onReorder?(items: Item[]): void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized list whose rows move by dragging their handle, or by tapping it for a menu. */
export function ReorderableList<Item extends { id: string }>({
  items,
  getLabel,
  getDepth,
  renderItem,
  onReorder,
  ...listProps
}: ReorderableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<RecordListRef<Item>>(null);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const { rowY, indicatorY, ...drag } = useRowDrag(listRef, moveSibling);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateY: rowY.get() }] }));
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: indicatorY.get() }],
  }));
  const depths = useMemo(() => items.map((item) => getDepth?.(item) ?? 0), [items, getDepth]);
  const movableIndexes = useMemo(() => findMovableIndexes(depths), [depths]);
  const draggedItem = items[drag.draggedRowIndex ?? -1];
  const menuItem = items.find(({ id }) => id === menuItemId);

  function getRange(item: Item): SiblingRange {
    return findSiblingRange(depths, items.indexOf(item));
  }

  function moveSibling({ siblingIndexes }: SiblingRange, fromIndex: number, toIndex: number): void {
    const siblings = siblingIndexes.flatMap((index) => items.slice(index, index + 1));
    void selectionAsync();
    onReorder?.(moveItem(siblings, fromIndex, toIndex));
  }

  function listMoveActions(item: Item): (MenuAction | false)[] {
    const range = getRange(item);
    const index = range.siblingIndexes.indexOf(items.indexOf(item));
    const lastIndex = range.siblingIndexes.length - 1;
    const buildAction = (label: string, icon: MenuAction["icon"], toIndex: number): MenuAction => ({
      label,
      icon,
      onPress: () => moveSibling(range, index, toIndex),
    });
    return [
      index > 1 && buildAction(t("common.moveToTop"), "arrow-collapse-up", 0),
      index > 0 && buildAction(t("common.moveUp"), "arrow-up", index - 1),
      index < lastIndex && buildAction(t("common.moveDown"), "arrow-down", index + 1),
      index < lastIndex - 1 &&
        buildAction(t("common.moveToBottom"), "arrow-collapse-down", lastIndex),
    ];
  }

  function renderHandle(item: Item): ReactElement {
    const rowIndex = items.indexOf(item);
    return (
      <DragHandle
        itemLabel={getLabel(item)}
        // The list recycles the handle that holds the touch, so none is disabled during a drag.
        isDisabled={!draggedItem && !movableIndexes.has(rowIndex)}
        onPress={() => setMenuItemId(item.id)}
        onDragStart={(pointerY) => drag.startDrag(rowIndex, getRange(item), pointerY)}
        onDragMove={drag.moveDrag}
        onDragEnd={drag.endDrag}
      />
    );
  }

  const draggedHandle = (
    <View style={[styles.handle, layout.centered]}>
      <Icon name="drag-horizontal-variant" size={24} color="primary" />
    </View>
  );
  return (
    <View style={layout.fill}>
      <RecordList
        {...listProps}
        listRef={listRef}
        items={items}
        renderItem={(item) => (
          <View collapsable={false} style={item === draggedItem && styles.source}>
            {renderItem(item, onReorder && renderHandle(item))}
          </View>
        )}
      />
      {draggedItem && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={layout.readableWidth}>
            <Animated.View
              style={[
                styles.floating,
                styles.indicator,
                { backgroundColor: colors.primary },
                indicatorStyle,
              ]}
            />
            <Animated.View
              style={[
                styles.floating,
                styles.row,
                { boxShadow: `0 4px 12px ${colors.shadow}` },
                rowStyle,
              ]}
            >
              <GroupedRow isFirst isLast>
                {renderItem(draggedItem, draggedHandle)}
              </GroupedRow>
            </Animated.View>
          </View>
        </View>
      )}
      {menuItem && (
        <ActionSheet
          title={getLabel(menuItem)}
          actions={listMoveActions(menuItem)}
          onClose={() => setMenuItemId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  source: { opacity: 0.3 },
  overlay: { overflow: "hidden", pointerEvents: "none" },
  floating: { position: "absolute", left: spacing.lg, right: spacing.lg, borderRadius: radii.card },
  row: { opacity: 0.9 },
  // Wider than the dragged row, which may cover it.
  indicator: { top: -1, left: spacing.xs, right: spacing.xs, height: 3 },
});

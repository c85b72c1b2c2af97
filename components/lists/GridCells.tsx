import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { layout } from "../../constants/styles";

interface GridCellsProps<Item> {
  items: readonly Item[];
  columnCount: number;
  renderItem(item: Item): ReactElement;
  style: StyleProp<ViewStyle>;
}

/** One row of a grid. Its cells keep their width when there are fewer items than columns. */
export function GridCells<Item>({
  items,
  columnCount,
  renderItem,
  style,
}: GridCellsProps<Item>): ReactElement {
  const cells = Array.from({ length: columnCount }, (_, columnIndex) => items[columnIndex]);
  return (
    <View style={[styles.row, style]}>
      {cells.map((item, columnIndex) => (
        <View key={columnIndex} style={layout.fill}>
          {item && renderItem(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});

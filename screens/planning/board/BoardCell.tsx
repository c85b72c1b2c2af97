import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { BoardTile, type Tile } from "./BoardTile";
import { Touchable } from "../../../components";
import { radii } from "../../../constants/theme";
import type { CellAddress } from "../../../domain/planning/board";
import { CELL_PADDING } from "../../../domain/planning/geometry";
import { useTheme } from "../../../hooks/useTheme";

export type CellPressHandler = (address: CellAddress, isEmpty: boolean) => void;

interface BoardCellProps extends CellAddress {
  label: string;
  tiles: readonly Tile[];
  /** Must be stable, or every cell renders again with the board. */
  onPress: CellPressHandler;
}

function arePropsEqual(
  { tiles: previousTiles, ...previousProps }: BoardCellProps,
  { tiles, ...props }: BoardCellProps,
): boolean {
  return (
    shallowEqual(previousProps, props) &&
    previousTiles.length === tiles.length &&
    tiles.every((tile, index) => shallowEqual(previousTiles[index], tile))
  );
}

export const BoardCell = memo(function BoardCell({
  label,
  tiles,
  onPress,
  ...address
}: BoardCellProps): ReactElement {
  const { colors } = useTheme();
  const isEmpty = tiles.length === 0;
  return (
    <Touchable aria-label={label} onPress={() => onPress(address, isEmpty)} style={styles.cell}>
      {isEmpty && <View style={[styles.empty, { borderColor: colors.fieldOutline }]} />}
      {tiles.map((tile, index) => (
        <BoardTile key={index} tile={tile} />
      ))}
    </Touchable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  cell: { flex: 1, padding: CELL_PADDING, gap: CELL_PADDING },
  empty: {
    flex: 1,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radii.chip,
    opacity: 0.45,
  },
});

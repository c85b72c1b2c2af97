import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TileText } from "./BoardTile";
import type { Board } from "./useBoard";
import { AppText, Avatar, Touchable } from "../../../components";
import { layout } from "../../../constants/styles";
import { spacing } from "../../../constants/theme";
import type { Row } from "../../../domain/planning/board";
import { MAX_BOARD_FONT_SCALE } from "../../../domain/planning/geometry";

interface RowHeaderProps {
  row: Row;
  board: Board;
  onProjectPress(projectId: string): void;
}

export function RowHeader({ row, board, onProjectPress }: RowHeaderProps): ReactElement {
  const { isWide } = board.geometry;
  const headerStyle = isWide ? styles.wide : styles.narrow;

  if (row.kind === "project") {
    const label = board.projectLabels.get(row.id);
    return (
      <Touchable
        aria-label={row.name}
        onPress={() => onProjectPress(row.id)}
        style={[headerStyle, styles.project]}
      >
        {label && <TileText tile={{ ...label, projectId: row.id }} />}
      </Touchable>
    );
  }
  return (
    // Each cell's accessible name includes the member's name.
    <View aria-hidden style={[headerStyle, isWide && layout.row]}>
      <Avatar person={row} size={isWide ? 32 : 28} />
      <AppText
        variant={isWide ? "small" : "caption"}
        weight="medium"
        numberOfLines={isWide ? 2 : 1}
        maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}
        style={layout.shrink}
      >
        {isWide ? row.name : row.name.split(/[ -]/)[0]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: { ...layout.centered, flex: 1 },
  wide: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  project: { justifyContent: "center" },
});

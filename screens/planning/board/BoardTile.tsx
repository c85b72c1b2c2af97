import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon } from "../../../components";
import { layout } from "../../../constants/styles";
import { radii, type Tint } from "../../../constants/theme";
import { MAX_BOARD_FONT_SCALE, TILE_BORDER_WIDTH } from "../../../domain/planning/geometry";
import { useTheme } from "../../../hooks/useTheme";
import { useTints } from "../../../hooks/useTints";

/** Has only primitive fields, so that a cell can compare its tiles cheaply. */
export interface Tile {
  firstLine: string;
  secondLine?: string;
  fontSize: number;
  /** Omitted for an absence. */
  projectId?: string;
  isConflicting?: boolean;
  hasNote?: boolean;
}

function useTileTint(tile: Tile): Omit<Tint, "solid"> {
  const { colors } = useTheme();
  const getTint = useTints();
  if (tile.isConflicting) {
    return { container: colors.errorContainer, text: colors.error };
  }
  return tile.projectId
    ? getTint(tile.projectId)
    : { container: colors.surfaceVariant, text: colors.textSecondary };
}

export function TileText({ tile }: { tile: Tile }): ReactElement[] {
  const { firstLine, secondLine, fontSize } = tile;
  const color = useTileTint(tile).text;
  return [firstLine, secondLine].filter(Boolean).map((line, index) => (
    <AppText
      key={index}
      weight={index === 0 ? "semibold" : "medium"}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}
      style={[styles.line, { color, fontSize, lineHeight: fontSize + 3 }]}
    >
      {line}
    </AppText>
  ));
}

export function BoardTile({ tile }: { tile: Tile }): ReactElement {
  const tint = useTileTint(tile);
  const borderColor = tile.isConflicting ? tint.text : tint.container;
  return (
    <View style={[styles.tile, layout.centered, { backgroundColor: tint.container, borderColor }]}>
      <TileText tile={tile} />
      {tile.hasNote && <View style={[styles.noteMark, { backgroundColor: tint.text }]} />}
      {tile.isConflicting && (
        <View style={[styles.conflictMark, { backgroundColor: tint.container }]}>
          <Icon name="alert-circle" size={13} color="error" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderWidth: TILE_BORDER_WIDTH, borderRadius: radii.chip },
  line: { letterSpacing: -0.2 },
  noteMark: {
    position: "absolute",
    top: 3,
    right: 3,
    width: 5,
    height: 5,
    borderRadius: radii.full,
  },
  conflictMark: { position: "absolute", top: -3, left: -3, borderRadius: radii.full },
});

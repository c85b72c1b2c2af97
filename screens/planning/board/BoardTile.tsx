import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon } from "../../../components";
import { layout } from "../../../constants/styles";
import { radii, type Tint } from "../../../constants/theme";
import { MAX_BOARD_FONT_SCALE, TILE_BORDER_WIDTH } from "../../../domain/planning/geometry";
import { type Label, LABEL_LETTER_SPACING } from "../../../domain/planning/labels";
import { useTheme } from "../../../hooks/useTheme";
import { useTints } from "../../../hooks/useTints";

/** Has only primitive fields, so that a cell can compare its tiles cheaply. */
export interface Tile extends Label {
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
  const { name, detail, fontSize } = tile;
  const nameLines = name.split("\n");
  const color = useTileTint(tile).text;
  return [...nameLines, detail].filter(Boolean).map((line, index) => (
    <AppText
      key={index}
      weight={index < nameLines.length ? "semibold" : "regular"}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}
      style={[styles.line, { color, fontSize, lineHeight: fontSize + 2 }]}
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
          <Icon name="alert-circle" size={12} color="error" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderWidth: TILE_BORDER_WIDTH, borderRadius: radii.chip },
  line: { letterSpacing: LABEL_LETTER_SPACING },
  noteMark: {
    position: "absolute",
    top: 2,
    right: 2,
    width: 5,
    height: 5,
    borderRadius: radii.full,
  },
  conflictMark: { position: "absolute", top: -4, left: -3, borderRadius: radii.full },
});

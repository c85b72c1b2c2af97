import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { type Action, GridCells, RecordList } from "../../components";
import { spacing } from "../../constants/theme";
import { groupPhotosByDay } from "../../domain/photos";
import { useDayTitle } from "../../hooks/useDayTitle";
import { useFormatter } from "../../hooks/useFormatter";
import type { Photo } from "../../types/records";

const TILE_GAP = 6;
const MIN_COLUMN_COUNT = 3;
const TABLET_COLUMN_WIDTH = 190;

interface PhotoGridProps {
  /** The newest first. */
  photos: readonly Photo[];
  header: ReactNode;
  /** Shown beside the first day's title. */
  action: Action | undefined;
  renderTile(photo: Photo): ReactElement;
}

export function PhotoGrid({ photos, header, action, renderTile }: PhotoGridProps): ReactElement {
  const { timeZone } = useFormatter();
  const formatDay = useDayTitle();
  const { width } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TABLET_COLUMN_WIDTH));
  const days = useMemo(
    () => groupPhotosByDay(photos, timeZone, columnCount),
    [photos, timeZone, columnCount],
  );

  const sections = days.map(({ date, rows }, dayIndex) => ({
    key: date,
    header: { title: formatDay(date), action: dayIndex === 0 ? action : undefined },
    items: rows,
  }));
  return (
    <RecordList
      isFullWidth
      variant="cards"
      header={header}
      sections={sections}
      renderItem={({ items }) => (
        <GridCells
          items={items}
          columnCount={columnCount}
          renderItem={renderTile}
          style={styles.row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The margin reduces the list's spacing between cards to the gap between tiles.
  row: { gap: TILE_GAP, marginTop: TILE_GAP - spacing.md },
});

import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { type Action, RecordList } from "../../components";
import { layout } from "../../constants/styles";
import { MAX_CONTENT_WIDTH, spacing } from "../../constants/theme";
import { groupPhotosByDay, type PhotoRow } from "../../domain/photos";
import { useDayTitle } from "../../hooks/useDayTitle";
import { useFormatter } from "../../hooks/useFormatter";
import type { Photo } from "../../types/records";

const TILE_GAP = 6;
const COLUMN_COUNTS = { phone: 3, tablet: 5 };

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
  const columnCount = width < MAX_CONTENT_WIDTH ? COLUMN_COUNTS.phone : COLUMN_COUNTS.tablet;
  const days = useMemo(
    () => groupPhotosByDay(photos, timeZone, columnCount),
    [photos, timeZone, columnCount],
  );

  function renderRow(row: PhotoRow): ReactElement {
    const cells = Array.from({ length: columnCount }, (_, columnIndex) => row.photos[columnIndex]);
    return (
      <View style={styles.row}>
        {cells.map((photo, columnIndex) => (
          <View key={columnIndex} style={layout.fill}>
            {photo && renderTile(photo)}
          </View>
        ))}
      </View>
    );
  }

  const sections = days.map(({ date, rows }, dayIndex) => ({
    key: date,
    header: { title: formatDay(date), action: dayIndex === 0 ? action : undefined },
    items: rows,
  }));
  return <RecordList variant="cards" header={header} sections={sections} renderItem={renderRow} />;
}

const styles = StyleSheet.create({
  // The margin reduces the list's spacing between cards to the gap between tiles.
  row: { flexDirection: "row", gap: TILE_GAP, marginTop: TILE_GAP - spacing.md },
});

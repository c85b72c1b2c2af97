import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { type Action, RecordList } from "../../components";
import { layout } from "../../constants/styles";
import { MAX_CONTENT_WIDTH, spacing } from "../../constants/theme";
import { addDays } from "../../domain/calendar";
import { groupPhotosByDay, type PhotoRow } from "../../domain/photos";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useToday";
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
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const today = useToday();
  const { width } = useWindowDimensions();
  const columnCount = width < MAX_CONTENT_WIDTH ? COLUMN_COUNTS.phone : COLUMN_COUNTS.tablet;
  const days = useMemo(
    () => groupPhotosByDay(photos, timeZone, columnCount),
    [photos, timeZone, columnCount],
  );

  function formatDay(date: string): string {
    if (date === today) {
      return t("common.today");
    }
    if (date === addDays(today, -1)) {
      return t("common.yesterday");
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? "weekdayLong" : "full");
  }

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

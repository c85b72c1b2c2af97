import { weakMapMemoize } from "@reduxjs/toolkit";
import { parseISO } from "date-fns/parseISO";

import { toLocalDate } from "./calendar";
import { buildDeleteWrite, buildUpdateChange } from "./replication/changes";
import type { Photo, SurveyEntry } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { groupBy, sortBy } from "../utils/collections";
import { type GridRow, splitIntoRows } from "../utils/grid";

/** A camera whose clock was never set counts from 1970, 1980 or 2000. */
const MIN_EXIF_YEAR = 2001;
const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

interface PhotoDay {
  date: string;
  rows: GridRow<Photo>[];
}

/** Converting between time zones is too slow to repeat for all photos whenever one is added. */
const getPhotoDate = weakMapMemoize((photo: Photo, timeZone: string) =>
  toLocalDate(photo.takenAt, timeZone),
);

/**
 * Returns the instant of an EXIF date, which is in the device's time zone. A missing,
 * malformed or implausible date gives `now`.
 */
export function resolveTakenAt(exifDateTime: unknown, now: Date): string {
  const [, year, month, day, time] = EXIF_DATE_TIME_PATTERN.exec(String(exifDateTime)) ?? [];
  const exifDate =
    Number(year) >= MIN_EXIF_YEAR ? parseISO(`${year}-${month}-${day}T${time}`) : now;
  return (exifDate < now ? exifDate : now).toISOString();
}

export function sortNewestFirst(photos: readonly Photo[]): Photo[] {
  return sortBy(photos, (photo) => -Date.parse(photo.takenAt));
}

/** Lays photos out in rows of `columnCount`, starting a new row for each day in `timeZone`. */
export function groupPhotosByDay(
  photos: readonly Photo[],
  timeZone: string,
  columnCount: number,
): PhotoDay[] {
  const photosByDate = groupBy(photos, (photo) => getPhotoDate(photo, timeZone));
  return Array.from(photosByDate, ([date, dayPhotos]) => ({
    date,
    rows: splitIntoRows(dayPhotos, columnCount),
  }));
}

/** Deleting a photo also removes it from the survey entries that show it. */
export function buildPhotoDeleteWrite(
  photo: Photo,
  surveyEntries: readonly SurveyEntry[],
): WriteDraft {
  const cascadeChanges = surveyEntries
    .filter((entry) => entry.photoIds.includes(photo.id))
    .map((entry) =>
      buildUpdateChange("surveyEntries", entry, {
        photoIds: entry.photoIds.filter((photoId) => photoId !== photo.id),
      }),
    );
  return buildDeleteWrite("photos", photo, cascadeChanges);
}

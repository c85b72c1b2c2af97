import { weakMapMemoize } from "@reduxjs/toolkit";

import { toLocalDate } from "./calendar";
import { buildDeleteWrite, buildUpdateChange } from "./replication/changes";
import type { Photo, SurveyEntry } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { groupBy, sortBy } from "../utils/collections";

export interface PhotoRow {
  id: string;
  photos: Photo[];
}

interface PhotoDay {
  date: string;
  rows: PhotoRow[];
}

/** Converting between time zones is too slow to repeat for all photos whenever one is added. */
const getPhotoDate = weakMapMemoize((photo: Photo, timeZone: string) =>
  toLocalDate(photo.takenAt, timeZone),
);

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
    rows: Array.from({ length: Math.ceil(dayPhotos.length / columnCount) }, (_, rowIndex) => ({
      id: String(rowIndex),
      photos: dayPhotos.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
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

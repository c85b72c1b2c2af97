import { buildPhotoDeleteWrite, groupPhotosByDay, resolveTakenAt } from "./photos";
import { buildProject, buildRecord } from "../test/factories";
import { buildPhoto } from "../test/mediaFactories";

const project = buildProject();

it("groups by the day in the company's time zone", () => {
  const photos = ["2027-01-11T23:30:00Z", "2027-01-11T22:30:00Z"].map((takenAt) =>
    buildPhoto(project, { takenAt }),
  );

  const days = groupPhotosByDay(photos, "Europe/Berlin", 3);

  expect(days.map((day) => day.date)).toEqual(["2027-01-12", "2027-01-11"]);
});

it("fills a row before it starts the next", () => {
  const photos = Array.from({ length: 5 }, () => buildPhoto(project));

  const [day] = groupPhotosByDay(photos, "Europe/Berlin", 3);

  expect(day.rows.map((row) => row.items)).toEqual([photos.slice(0, 3), photos.slice(3)]);
});

it("removes a deleted photo from the survey entry that shows it", () => {
  const photo = buildPhoto(project);
  const entries = [[photo.id, "other"], ["other"]].map((photoIds) =>
    buildRecord({ projectId: project.id, photoIds }),
  );

  expect(buildPhotoDeleteWrite(photo, entries).changes).toMatchObject([
    { operation: "delete", recordId: photo.id },
    { operation: "update", recordId: entries[0].id, fields: { photoIds: ["other"] } },
  ]);
});

describe("resolveTakenAt", () => {
  const now = new Date("2027-01-12T08:00:00Z");

  it("reads an EXIF date in the device's time zone", () => {
    const expectedDate = new Date(2026, 6, 3, 14, 5, 9);

    expect(resolveTakenAt("2026:07:03 14:05:09", now)).toBe(expectedDate.toISOString());
  });

  it.each([
    undefined,
    "    :  :     :  :  ",
    "2026:02:30 10:00:00",
    "2000:01:01 00:00:00",
    "2031:01:01 10:00:00",
  ])("falls back to the present for %j", (exifDateTime) => {
    expect(resolveTakenAt(exifDateTime, now)).toBe(now.toISOString());
  });
});

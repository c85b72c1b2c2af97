import { buildPhotoDeleteWrite, groupPhotosByDay } from "./photos";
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

  expect(day.rows.map((row) => row.photos)).toEqual([photos.slice(0, 3), photos.slice(3)]);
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

import type { ApiUser } from "./apiUser";
import { DEMO_TIME_ZONE, type DemoCompany } from "./demoCompany";
import { buildFloorPlan, buildTextDocument } from "./demoDocuments";
import { drawRoom, type RoomScene } from "./demoImages";
import { addDays, toInstant } from "../../domain/calendar";
import type { Photo, Project, ProjectDocument, Schemas, StructureNode } from "../../types/records";

interface DemoPhoto extends RoomScene {
  daysAgo: number;
  time: string;
  room?: string;
  note?: string;
}

const BATH = { room: "Bad", palette: "sage" } as const;
const GUEST_WC = { room: "Gäste-WC", palette: "slate" } as const;
const HALL = { room: "Flur", palette: "sand" } as const;
const BEDROOM = { room: "Schlafzimmer", palette: "clay" } as const;

const BATHROOM_PHOTOS: DemoPhoto[] = [
  {
    ...BATH,
    daysAgo: 12,
    time: "08:12",
    details: ["window", "basin", "damp"],
    note: "Feuchte Stelle unter dem Fenster, Putz klingt hohl.",
  },
  {
    ...HALL,
    daysAgo: 12,
    time: "08:20",
    details: ["door", "crack"],
    note: "Riss war vor Beginn der Arbeiten vorhanden.",
  },
  { ...GUEST_WC, daysAgo: 12, time: "08:26", details: ["basin", "crack"] },
  { ...BEDROOM, daysAgo: 12, time: "08:31", details: ["window", "door"] },
  {
    ...BATH,
    daysAgo: 1,
    time: "09:05",
    details: ["freshPaint", "window", "bucket"],
    note: "Abdichtung, zweite Lage.",
  },
  { ...HALL, daysAgo: 1, time: "11:40", details: ["door", "ladder"] },
  { ...GUEST_WC, daysAgo: 1, time: "15:18", details: ["tiles", "bucket"] },
  { ...GUEST_WC, daysAgo: 0, time: "07:42", details: ["tiles", "basin"] },
  { ...BEDROOM, daysAgo: 0, time: "07:48", details: ["window", "bucket"] },
  {
    ...BATH,
    daysAgo: 0,
    time: "07:55",
    details: ["tiles", "window", "basin"],
    note: "Fensterwand fertig verfugt.",
  },
];
const PAINTING_PHOTOS: DemoPhoto[] = [
  {
    palette: "sand",
    daysAgo: 5,
    time: "07:50",
    details: ["window", "crack"],
    note: "Riss vor dem Streichen armieren.",
  },
  { palette: "clay", daysAgo: 2, time: "10:15", details: ["door", "ladder", "bucket"] },
  {
    palette: "sand",
    daysAgo: 1,
    time: "14:30",
    details: ["freshPaint", "ladder", "bucket"],
    note: "Erster Anstrich.",
  },
];

export async function uploadPhoto(
  user: ApiUser,
  file: File,
  fields: Omit<Schemas["PhotoCreate"], "fileRef">,
): Promise<Photo> {
  return user.post("/photos", { ...fields, fileRef: await user.uploadFile(file) });
}

export async function uploadDocument(
  user: ApiUser,
  file: File,
  fields: Omit<Schemas["DocumentCreate"], "fileRef" | "name" | "mime">,
): Promise<ProjectDocument> {
  const fileRef = await user.uploadFile(file);
  return user.post("/documents", {
    ...fields,
    fileRef,
    name: file.name,
    mime: file.type,
    sizeBytes: file.size,
  });
}

async function seedPhotos({ staff, projects, today }: DemoCompany): Promise<void> {
  const nodes = await staff.anna.listRecords<StructureNode>("/structure-nodes");

  async function addPhotos(
    user: ApiUser,
    { id: projectId }: Project,
    photos: DemoPhoto[],
  ): Promise<void> {
    for (const { daysAgo, time, room, note, ...scene } of photos) {
      await uploadPhoto(user, drawRoom(scene).toPngFile("Foto.png"), {
        projectId,
        nodeId: nodes.find((node) => node.projectId === projectId && node.label === room)?.id,
        note,
        takenAt: toInstant(addDays(today, -daysAgo), time, DEMO_TIME_ZONE),
      });
    }
  }

  await addPhotos(staff.jonas, projects.bathroom, BATHROOM_PHOTOS);
  await addPhotos(staff.lena, projects.stairwell, PAINTING_PHOTOS);
}

async function seedDocuments({ staff, projects, today }: DemoCompany): Promise<void> {
  const documents = [
    { project: projects.bathroom, daysAgo: 16, file: buildFloorPlan() },
    {
      project: projects.bathroom,
      daysAgo: 14,
      isOfficeOnly: true,
      file: buildTextDocument("Auftragsbestätigung Baustoffe Rhein-Main", [
        "18 m² Feinsteinzeug 60 × 60, grau: 538,20 EUR",
        "34 m² Wandfliese 30 × 60, weiß matt: 744,60 EUR",
      ]),
    },
    {
      project: projects.bathroom,
      daysAgo: 13,
      file: drawRoom({ palette: "slate", details: ["tiles", "window", "basin"] }).toPngFile(
        "Entwurf Fensterwand.png",
      ),
    },
    {
      project: projects.bathroom,
      daysAgo: 9,
      file: new File(["Raum;Fliese;Pakete\nBad;Wandfliese 30x60;24\n"], "Fliesenliste.csv", {
        type: "text/csv",
      }),
    },
    {
      project: projects.stairwell,
      daysAgo: 8,
      file: buildTextDocument("Farbkonzept Treppenhaus", [
        "Wände: RAL 9010, matt",
        "Sockel: RAL 7035, seidenglänzend",
      ]),
    },
    {
      project: projects.shop,
      daysAgo: 19,
      file: buildTextDocument("Abnahmeprotokoll", ["Die Leistung wurde ohne Mängel abgenommen."]),
    },
  ];
  for (const { project, daysAgo, file, isOfficeOnly } of documents) {
    const uploadedAt = toInstant(addDays(today, -daysAgo), "10:00", DEMO_TIME_ZONE);
    await uploadDocument(staff.anna, file, { projectId: project.id, uploadedAt, isOfficeOnly });
  }
}

export async function seedMedia(company: DemoCompany): Promise<void> {
  await seedPhotos(company);
  await seedDocuments(company);
}

import type { DemoCompany } from "./demoCompany";
import { seedSketches } from "./sketches";
import type { Photo, Schemas, StructureNode } from "../../types/records";

type Finding = Pick<Schemas["SurveyEntryCreate"], "condition" | "notes" | "estimate">;

/** By room. The remaining rooms are left for the user to assess. */
const BATHROOM_FINDINGS: Record<string, Finding> = {
  Flur: { condition: "good", notes: "Parkett und Treppe während der Arbeiten abdecken." },
  "Gäste-WC": {
    condition: "worn",
    notes: "Silikonfugen spröde, zwei Bodenfliesen liegen hohl.",
    estimate: "640.00",
  },
  Bad: {
    condition: "damaged",
    notes:
      "Feuchteschaden unter dem Fenster, ca. 1,5 m².\nPutz abschlagen, trocknen lassen und neu aufbauen.\nIm Duschbereich fehlt die Abdichtung.",
    estimate: "4850.00",
  },
};

const ATTIC_FINDINGS: Record<string, Finding> = {
  Studio: {
    condition: "worn",
    notes: "Sparren trocken, Dämmung nur 80 mm. Dampfbremse an der Gaube eingerissen.",
    estimate: "7200.00",
  },
  Abstellraum: { condition: "good", notes: "Nur spachteln und streichen.", estimate: "480.00" },
};

export async function seedSurveying({ staff, projects }: DemoCompany): Promise<void> {
  const nodes = await staff.anna.listRecords<StructureNode>("/structure-nodes");
  const photos = await staff.anna.listRecords<Photo>("/photos");
  const findingsByProjectId = {
    [projects.bathroom.id]: BATHROOM_FINDINGS,
    [projects.attic.id]: ATTIC_FINDINGS,
  };

  for (const node of nodes) {
    const { id: nodeId, projectId, label } = node;
    const finding = findingsByProjectId[projectId]?.[label];
    if (finding) {
      const photoIds = photos.filter((photo) => photo.nodeId === nodeId).map(({ id }) => id);
      await staff.anna.post("/survey-entries", { ...finding, projectId, nodeId, photoIds });
    }
    if (projectId === projects.bathroom.id && label === "Bad") {
      await seedSketches(staff.jonas, node);
    }
  }
}

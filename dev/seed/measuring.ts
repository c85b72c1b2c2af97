import { randomUUID } from "node:crypto";

import type { ApiUser } from "./apiUser";
import { seedCatalog } from "./catalog";
import type { DemoCompany } from "./demoCompany";
import type { Dimensions } from "../../domain/formula";
import type { Deduction } from "../../domain/measurements";
import type { NodeKind } from "../../domain/structure";
import type { Project, Schemas } from "../../types/records";

/** Several rooms or items make a group. */
interface DemoMeasurement {
  rooms: string[];
  dims: Dimensions;
  items: ({ code?: string } & Omit<Schemas["NewMeasurement"], "nodeId">)[];
}

interface DemoSite {
  building: string;
  roomsByFloor: Record<string, string[]>;
  measurements: DemoMeasurement[];
}

function buildOpening(label: string, width: number, height: number, count = 1): Deduction {
  return { label, width, height, count };
}

const BATHROOM_OPENINGS = [buildOpening("Tür", 0.885, 2.01), buildOpening("Fenster", 1.26, 1.01)];
const STAIRWELL_OPENINGS = [
  buildOpening("Wohnungstür", 1.01, 2.135, 2),
  buildOpening("Fenster", 1.76, 1.6),
];

const BATHROOM: DemoSite = {
  building: "Wohnhaus",
  roomsByFloor: {
    Erdgeschoss: ["Flur", "Gäste-WC"],
    Obergeschoss: ["Bad", "Schlafzimmer", "Arbeitszimmer"],
    Keller: ["Waschküche", "Heizungsraum", "Vorratsraum"],
  },
  measurements: [
    {
      rooms: ["Bad"],
      dims: { l: 4.2, w: 3.5, h: 2.5 },
      items: [
        { code: "FL-010", deductions: BATHROOM_OPENINGS },
        { code: "FL-020" },
        { code: "FL-030" },
        { code: "FL-040", deductions: BATHROOM_OPENINGS },
        { code: "FL-050" },
      ],
    },
    { rooms: ["Gäste-WC"], dims: { l: 1.85, w: 1.2 }, items: [{ code: "FL-030" }] },
    { rooms: ["Flur"], dims: { l: 5.1, w: 1.6 }, items: [{ code: "MA-050" }] },
    { rooms: ["Gäste-WC"], dims: { n: 1 }, items: [{ freeName: "Nische mauern", unit: "pc" }] },
  ],
};

const STAIRWELL: DemoSite = {
  building: "Am Hafen 3",
  roomsByFloor: {
    Erdgeschoss: ["Eingang"],
    "1. OG": ["Podest 1"],
    "2. OG": ["Podest 2"],
    "3. OG": ["Podest 3"],
  },
  measurements: [
    {
      rooms: ["Eingang"],
      dims: { l: 7.4, w: 2.6, h: 3.1 },
      items: [
        { code: "MA-040", deductions: [buildOpening("Haustür", 1.76, 2.4)] },
        { code: "MA-050" },
      ],
    },
    {
      rooms: ["Podest 1", "Podest 2", "Podest 3"],
      dims: { l: 5.2, w: 2.6, h: 2.85 },
      items: [
        { code: "MA-040", deductions: STAIRWELL_OPENINGS },
        { code: "MA-050" },
        { code: "MA-060" },
      ],
    },
  ],
};

const ATTIC: DemoSite = {
  building: "Einfamilienhaus",
  roomsByFloor: { Dachgeschoss: ["Studio", "Abstellraum"] },
  measurements: [
    {
      rooms: ["Studio"],
      dims: { l: 7.8, w: 3.9, n: 2 },
      items: [{ code: "TB-020", deductions: [buildOpening("Dachfenster", 0.94, 1.4, 3)] }],
    },
    { rooms: ["Studio"], dims: { l: 6.2, h: 2.7 }, items: [{ code: "TB-030" }] },
    { rooms: ["Abstellraum"], dims: { l: 3.4, h: 2.3 }, items: [{ code: "TB-010" }] },
  ],
};

const SHOP: DemoSite = {
  building: "Ladengeschäft",
  roomsByFloor: { Erdgeschoss: ["Verkaufsraum", "Lager"] },
  measurements: [
    {
      rooms: ["Verkaufsraum"],
      dims: { l: 9.6, w: 6.4, h: 3.2 },
      items: [
        { code: "MA-010" },
        { code: "MA-040", deductions: [buildOpening("Schaufenster", 3.2, 2.2, 2)] },
        { code: "MA-050" },
      ],
    },
    { rooms: ["Lager"], dims: { n: 2 }, items: [{ code: "MA-070" }] },
  ],
};

const FLAT: DemoSite = {
  building: "Kaiserleistraße 29a",
  roomsByFloor: { "3. OG links": ["Flur", "Küche", "Bad", "Wohnzimmer", "Schlafzimmer"] },
  measurements: [],
};

function buildNodes(site: DemoSite): Schemas["NewNode"][] {
  const nodes: Schemas["NewNode"][] = [];
  function addNode(kind: NodeKind, label: string, parentId: string | null): string {
    const id = randomUUID();
    nodes.push({ id, kind, label, parentId, order: nodes.length });
    return id;
  }
  const buildingId = addNode("building", site.building, null);
  for (const [floor, rooms] of Object.entries(site.roomsByFloor)) {
    const floorId = addNode("floor", floor, buildingId);
    rooms.forEach((room) => addNode("room", room, floorId));
  }
  return nodes;
}

export async function seedMeasuring({ staff, projects }: DemoCompany): Promise<void> {
  const itemIds = await seedCatalog(staff.anna);

  async function seedSite(
    user: ApiUser,
    { id: projectId }: Project,
    site: DemoSite,
  ): Promise<void> {
    const nodes = buildNodes(site);
    await user.post("/structure-nodes/batch", { projectId, nodes });
    for (const { rooms, items, dims } of site.measurements) {
      const measurements = nodes
        .filter(({ label }) => rooms.includes(label))
        .flatMap((node) =>
          items.map(({ code = "", ...fields }) => ({
            ...fields,
            nodeId: node.id,
            itemId: itemIds.get(code),
          })),
        );
      await (measurements.length > 1
        ? user.post("/measurements/groups", { projectId, dims, measurements })
        : user.post("/measurements", { projectId, dims, ...measurements[0] }));
    }
  }

  await seedSite(staff.jonas, projects.bathroom, BATHROOM);
  await seedSite(staff.lena, projects.stairwell, STAIRWELL);
  await seedSite(staff.anna, projects.attic, ATTIC);
  await seedSite(staff.murat, projects.shop, SHOP);
  await seedSite(staff.anna, projects.flat, FLAT);
}

import type { ApiUser } from "./apiUser";
import { type ItemKind, PRESET_FORMULAS } from "../../domain/catalog";
import type { CatalogItem, Unit } from "../../types/records";

const { walls, perimeter } = PRESET_FORMULAS;

type ItemRow = [code: string, name: string, unit: Unit, unitPrice: string, formula?: string];

interface ItemGroup {
  kind: ItemKind;
  trade: string;
  deductionThreshold?: string;
  active?: boolean;
  rows: ItemRow[];
}

const ITEM_GROUPS: ItemGroup[] = [
  {
    kind: "service",
    trade: "painting",
    deductionThreshold: "2.5",
    rows: [
      ["MA-010", "Boden abdecken und abkleben", "m2", "2.20"],
      ["MA-020", "Wände spachteln, Q3", "m2", "14.50", walls],
      ["MA-030", "Wände grundieren", "m2", "2.60", walls],
      ["MA-040", "Wände streichen, zweifach", "m2", "9.80", walls],
      ["MA-050", "Decke streichen, zweifach", "m2", "11.20"],
      ["MA-060", "Sockelleisten lackieren", "m", "6.40", perimeter],
      ["MA-070", "Tür mit Zarge lackieren", "pc", "148.00"],
    ],
  },
  {
    kind: "service",
    trade: "tiling",
    deductionThreshold: "0.1",
    rows: [
      ["FL-010", "Alte Wandfliesen entfernen", "m2", "24.00", walls],
      ["FL-020", "Verbundabdichtung Boden", "m2", "28.50"],
      ["FL-030", "Bodenfliesen verlegen", "m2", "58.00"],
      ["FL-040", "Wandfliesen verlegen", "m2", "62.50", walls],
      ["FL-050", "Silikonfugen ziehen", "m", "6.90", perimeter],
    ],
  },
  {
    kind: "service",
    trade: "drywall",
    deductionThreshold: "2.5",
    rows: [
      ["TB-010", "Ständerwand, doppelt beplankt", "m2", "78.00", PRESET_FORMULAS.wall],
      ["TB-020", "Dachschräge dämmen und beplanken", "m2", "86.00", PRESET_FORMULAS.areas],
      ["TB-030", "Giebelwand verkleiden", "m2", "46.00", PRESET_FORMULAS.triangle],
    ],
  },
  { kind: "service", trade: "flooring", rows: [["BO-010", "Vinylboden verlegen", "m2", "32.50"]] },
  {
    kind: "service",
    trade: "",
    rows: [
      ["AL-010", "An- und Abfahrt", "pc", "45.00"],
      ["AL-020", "Facharbeiterstunde", "h", "62.00"],
      ["AL-030", "Bauschutt entsorgen", "m3", "135.00"],
    ],
  },
  {
    kind: "material",
    trade: "painting",
    rows: [
      ["MT-110", "Innenfarbe weiß, matt", "l", "6.90"],
      ["MT-120", "Tiefgrund", "l", "4.20"],
      ["MT-130", "Malervlies, Rolle 25 m²", "pc", "24.90"],
    ],
  },
  {
    kind: "material",
    trade: "tiling",
    rows: [
      ["MT-210", "Feinsteinzeug 60 × 60, grau", "m2", "39.90"],
      ["MT-220", "Flexkleber, Sack 25 kg", "pc", "19.99"],
      ["MT-230", "Fugenmörtel silbergrau", "kg", "3.40"],
      ["MT-240", "Sanitärsilikon, Kartusche", "pc", "8.90"],
    ],
  },
  {
    kind: "machine",
    trade: "",
    rows: [
      ["GE-010", "Airless-Spritzgerät", "h", "14.00"],
      ["GE-020", "Nassschneider", "h", "9.50"],
      ["GE-030", "Rollgerüst", "h", "6.00"],
      ["GE-040", "Bautrockner", "h", "1.20"],
    ],
  },
  {
    kind: "service",
    trade: "painting",
    active: false,
    rows: [["MA-090", "Raufaser tapezieren", "m2", "8.40", walls]],
  },
];

/** Returns the ids of the items by code. */
export async function seedCatalog(owner: ApiUser): Promise<Map<string, string>> {
  const itemIds = new Map<string, string>();
  for (const { rows, ...groupFields } of ITEM_GROUPS) {
    for (const [code, name, unit, unitPrice, formula] of rows) {
      const deductionThreshold = unit === "m2" ? groupFields.deductionThreshold : null;
      const fields = { ...groupFields, code, name, unit, unitPrice, formula, deductionThreshold };
      itemIds.set(code, (await owner.post<CatalogItem>("/catalog-items", fields)).id);
    }
  }
  return itemIds;
}

import { ApiUser } from "./apiUser";
import { type Point, RasterCanvas } from "./rasterCanvas";
import type { Schemas } from "../../types/records";

export const DEMO_PASSWORD = "lotwerk-demo";

export const DEMO_STAFF = [
  { key: "anna", role: "owner", name: "Anna Becker" },
  { key: "thomas", role: "office", name: "Thomas Brandt" },
  { key: "jonas", role: "worker", name: "Jonas Keller" },
  { key: "murat", role: "worker", name: "Murat Aydin" },
  { key: "lena", role: "worker", name: "Lena Schulz" },
] as const;

type StaffKey = (typeof DEMO_STAFF)[number]["key"];
export type DemoStaff = Record<StaffKey, ApiUser>;

const COMPANY_DATA: Schemas["CompanyUpdate"] = {
  address: "Werkstraße 7",
  postalCode: "60386",
  city: "Frankfurt am Main",
  contactName: "Anna Becker",
  phone: "069 90009 100",
  email: "buero@becker-ausbau.example",
  website: "becker-ausbau.example",
  legalNotice: "Amtsgericht Frankfurt am Main, HRB 000000 · Geschäftsführerin: Anna Becker",
  taxNumber: "045 812 34567",
  vatId: "DE123456788",
  bankName: "Musterbank Frankfurt",
  iban: "DE02120300000000202051",
  bic: "BYLADEM1001",
  hourlyRate: "58.00",
  materialMarkupPct: "20",
};

/** A house of tiles with one accent tile, above a stroke of paint. */
function drawLogo(): File {
  const [darkColor, tileColor, accentColor] = ["#17404F", "#2A8C8C", "#F08A24"];
  const canvas = new RasterCanvas(640, 640, "#FFFFFF");
  const roofCorners: Point[] = [
    [320, 30],
    [610, 240],
    [30, 240],
  ];
  canvas.fillConvexPolygon(roofCorners, darkColor);
  for (const top of [258, 406]) {
    for (const left of [107, 255, 403]) {
      canvas.fillRectangle([left, top], [left + 130, top + 130], tileColor);
    }
  }
  canvas.fillRectangle([403, 258], [533, 388], accentColor);
  const strokeCorners: Point[] = [
    [60, 562],
    [610, 562],
    [580, 610],
    [30, 610],
  ];
  canvas.fillConvexPolygon(strokeCorners, accentColor);
  return canvas.toPngFile("Logo.png");
}

/** `subdomain` separates the logins of several demo companies in one database. */
export function getDemoEmail(key: StaffKey, subdomain?: string): string {
  return `${key}@${subdomain ? `${subdomain}.` : ""}lotwerk.example`;
}

export async function seedStaff(apiUrl: string, subdomain?: string): Promise<DemoStaff> {
  const [ownerProfile, ...colleagues] = DEMO_STAFF;
  const owner = await ApiUser.signUp(apiUrl, {
    companyName: "Becker Maler & Fliesen GmbH",
    name: ownerProfile.name,
    email: getDemoEmail(ownerProfile.key, subdomain),
    password: DEMO_PASSWORD,
  });
  await owner.patch("/company", { ...COMPANY_DATA, logoRef: await owner.uploadFile(drawLogo()) });

  const staff: Partial<DemoStaff> = { [ownerProfile.key]: owner };
  for (const { key, role, name } of colleagues) {
    const email = getDemoEmail(key, subdomain);
    staff[key] = await owner.inviteColleague(role, { name, email, password: DEMO_PASSWORD });
  }
  return staff as DemoStaff;
}

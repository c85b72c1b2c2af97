import type { DemoStaff } from "./staff";
import { pickAddress } from "../../domain/address";
import { addDays } from "../../domain/calendar";
import type { Contact, Project, Schemas } from "../../types/records";

// Phone numbers come from the ranges that the Bundesnetzagentur reserves for fiction.
const CONTACTS = {
  weber: {
    name: "Familie Weber",
    phones: [
      { label: "mobile", number: "0171 3920045" },
      { label: "home", number: "069 90009 214" },
    ],
    email: "weber@post.example",
    address: "Lindenstraße 14",
    postalCode: "60325",
    city: "Frankfurt",
    notes: "Schlüssel liegt bei der Nachbarin, Frau Roth (Nr. 16).",
  },
  mainblick: {
    name: "Petra Hoffmann",
    company: "Mainblick Hausverwaltung GmbH",
    isBusiness: true,
    vatId: "DE987654328",
    buyerReference: "MB-4711",
    phones: [{ label: "work", number: "069 90009 530" }],
    email: "hoffmann@mainblick.example",
    address: "Am Hafen 3",
    postalCode: "63067",
    city: "Offenbach",
  },
  yilmaz: {
    type: "prospect",
    name: "Dr. Elif Yilmaz",
    phones: [{ label: "mobile", number: "0171 3920078" }],
    address: "Feldbergweg 8",
    postalCode: "61440",
    city: "Oberursel",
  },
  mueller: {
    name: "Bäckerei Müller & Söhne",
    isBusiness: true,
    phones: [{ label: "work", number: "069 90009 877" }],
    email: "info@baeckerei-mueller.example",
    address: "Berger Straße 120",
    postalCode: "60316",
    city: "Frankfurt",
  },
  supplier: {
    type: "supplier",
    name: "Baustoffe Rhein-Main",
    phones: [{ label: "work", number: "069 90009 400" }],
    address: "Hanauer Landstraße 410",
    postalCode: "60314",
    city: "Frankfurt",
    notes: "Kundennummer 20418. Bestellung bis 14 Uhr, Lieferung am Folgetag.",
  },
} satisfies Record<string, Schemas["ContactCreate"]>;

/** `shop` is closed at the end of the seed; `attic` stays a draft. */
export type DemoProjects = Record<"bathroom" | "stairwell" | "flat" | "attic" | "shop", Project>;

export async function seedProjects(staff: DemoStaff, today: string): Promise<DemoProjects> {
  const { anna, jonas, murat, lena } = staff;
  const createContact = (key: keyof typeof CONTACTS): Promise<Contact> =>
    anna.post("/contacts", CONTACTS[key]);
  const createProject = (
    contact: Contact,
    fields: Omit<Schemas["ProjectCreate"], "contactId">,
  ): Promise<Project> =>
    anna.post("/projects", { contactId: contact.id, ...pickAddress(contact), ...fields });

  await createContact("supplier");
  const mainblick = await createContact("mainblick");
  return {
    shop: await createProject(await createContact("mueller"), {
      name: "Verkaufsraum streichen",
      trades: ["painting"],
      start: addDays(today, -26),
      end: addDays(today, -19),
      memberIds: [murat.memberId, lena.memberId],
    }),
    attic: await createProject(await createContact("yilmaz"), {
      name: "Dachausbau",
      trades: ["drywall"],
      memberIds: [anna.memberId],
    }),
    flat: await createProject(mainblick, {
      name: "Wohnungsrenovierung 3. OG links nach Mieterwechsel",
      address: "Kaiserleistraße 29a",
      trades: ["painting", "flooring"],
      start: addDays(today, 9),
      end: addDays(today, 20),
      memberIds: [murat.memberId],
    }),
    stairwell: await createProject(mainblick, {
      name: "Treppenhaus streichen",
      trades: ["painting"],
      start: addDays(today, -5),
      end: addDays(today, 12),
      memberIds: [lena.memberId, jonas.memberId, murat.memberId],
    }),
    bathroom: await createProject(await createContact("weber"), {
      name: "Badsanierung",
      trades: ["tiling"],
      start: addDays(today, -12),
      end: addDays(today, 6),
      memberIds: [jonas.memberId, murat.memberId, lena.memberId],
    }),
  };
}

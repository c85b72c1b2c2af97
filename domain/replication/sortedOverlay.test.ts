import fc from "fast-check";

import { buildCreateChange, buildDeleteChange, buildUpdateChange } from "./changes";
import { overlayChanges } from "./overlay";
import { overlaySortedList } from "./sortedOverlay";
import { sortByName } from "../../utils/collections";

const sortContacts = (contacts) => sortByName(contacts, ({ name }) => name);
const indexById = (contacts) => Object.fromEntries(contacts.map((item) => [item.id, item]));
const listNames = (contacts) => contacts.map(({ name }) => name);

function overlayContacts(table, changes) {
  const list = sortContacts(Object.values(table));
  return overlaySortedList({ table, list }, changes, sortContacts);
}

const contactArbitrary = fc.record({
  id: fc.constantFrom(..."abcdefgh"),
  name: fc.constantFrom("Adler", "Becker", "Öztürk", "Weber"),
});
const tableArbitrary = fc.array(contactArbitrary).map(indexById);
const changesArbitrary = fc.array(
  fc.oneof(
    contactArbitrary.map((contact) => buildCreateChange("contacts", contact)),
    contactArbitrary.map((contact) => buildUpdateChange("contacts", contact, contact)),
    contactArbitrary.map((contact) => buildDeleteChange("contacts", contact)),
  ),
);

it("lists the records of the overlaid table", () => {
  fc.assert(
    fc.property(tableArbitrary, changesArbitrary, (table, changes) => {
      expect(indexById(overlayContacts(table, changes))).toEqual(overlayChanges(table, changes));
    }),
  );
});

it("has the order of a full sort", () => {
  fc.assert(
    fc.property(tableArbitrary, changesArbitrary, (table, changes) => {
      const expectedContacts = sortContacts(Object.values(overlayChanges(table, changes)));

      expect(listNames(overlayContacts(table, changes))).toEqual(listNames(expectedContacts));
    }),
  );
});

it("keeps an edited record's position among records of the same name", () => {
  const contacts = ["a", "b", "c"].map((id) => ({ id, name: "Weber" }));
  const change = buildUpdateChange("contacts", contacts[1], { city: "Hanau" });

  expect(overlayContacts(indexById(contacts), [change]).map(({ id }) => id)).toEqual([..."abc"]);
});

import { createRecord, deleteRecord, updateRecord } from "./writeThunks";
import { StorageError } from "../../services/apiErrors";
import { getWritesPrefix } from "../../services/storage/keys";
import { buildContact, MEMBER_ID } from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";
import { selectCompanyRecords } from "../selectors/recordSelectors";

function listContacts(phone) {
  return selectCompanyRecords(phone.state, "contacts");
}

it("shows a write before it has reached the disk", async () => {
  const phone = await startTestPhone();

  const saving = phone.store.dispatch(createRecord("contacts", buildContact({ name: "Weber" })));

  expect(listContacts(phone)).toMatchObject([{ name: "Weber" }]);
  await saving;
});

it("overlays queued writes in order after a restart", async () => {
  const [renamed, deleted] = [buildContact(), buildContact()];
  const phone = await startTestPhone({ records: { contacts: [renamed, deleted] } });
  for (let index = 1; index <= 11; index += 1) {
    await phone.store.dispatch(updateRecord("contacts", renamed, { name: `Name ${index}` }));
  }
  await phone.store.dispatch(deleteRecord("contacts", deleted));

  await phone.restartApp();

  expect(listContacts(phone)).toEqual([{ ...renamed, name: "Name 11" }]);
});

it("rejects and withdraws a write that cannot be stored", async () => {
  const phone = await startTestPhone();
  phone.keyValueStore.remainingWriteCount = 0;

  const saving = phone.store.dispatch(createRecord("contacts", buildContact()));

  await expect(saving).rejects.toThrow(StorageError);
  expect(listContacts(phone)).toEqual([]);
});

it("reads back a 3 MB write although a key is limited to 2 MB", async () => {
  const phone = await startTestPhone();
  const notes = "a👍".repeat(600_000);
  await phone.store.dispatch(createRecord("contacts", buildContact({ notes })));

  await phone.restartApp();

  expect(listContacts(phone)[0].notes === notes).toBe(true);
});

it("keeps a corrupt queue entry on disk and loads the others", async () => {
  const phone = await startTestPhone();
  const corruptKey = `${getWritesPrefix(MEMBER_ID)}2`;
  await phone.store.dispatch(createRecord("contacts", buildContact()));
  phone.keyValueStore.values.set(corruptKey, "{truncated");

  await phone.restartApp();
  await phone.store.dispatch(createRecord("contacts", buildContact()));

  expect(phone.state.writeQueue).toMatchObject({
    unreadableCount: 1,
    writes: [{ sequence: 1 }, { sequence: 3 }],
  });
  expect(phone.keyValueStore.values.get(corruptKey)).toBe("{truncated");
});

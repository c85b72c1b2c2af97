import { shareServerExport } from "./shareThunks";
import { listLocalFileNames } from "../../test/mediaFactories";
import { startTestPhone } from "../../test/testPhone";

it("keeps no copy of an export that could not be shared", async () => {
  const phone = await startTestPhone();
  phone.device.sharing.shareFile.mockRejectedValue(new Error("no share sheet"));

  const sharing = phone.store.dispatch(
    shareServerExport("/exports/contacts", { name: "Contacts.csv", mime: "text/csv" }),
  );

  await expect(sharing).rejects.toThrow("no share sheet");
  expect(await listLocalFileNames(phone)).toEqual([]);
});

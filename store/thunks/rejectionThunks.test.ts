import { waitFor } from "@testing-library/react-native";

import { correctRejectedWrite } from "./rejectionThunks";
import { createRecord, updateRecord } from "./writeThunks";
import { buildCreateWrite } from "../../domain/replication/changes";
import { StorageError } from "../../services/apiErrors";
import { buildContact, buildErrorResponse } from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";
import { selectWriteRecord } from "../selectors/queueSelectors";

const contact = buildContact();
const correction = buildCreateWrite("contacts", { ...contact, name: "Corrected", city: "Hanau" });

async function startPhoneWithRejectedCreation() {
  const phone = await startTestPhone();
  await phone.store.dispatch(createRecord("contacts", contact));
  await phone.store.dispatch(updateRecord("contacts", contact, { city: "Hanau" }));
  phone.handleRequest.mockReturnValue(buildErrorResponse(422, "validation_failed"));
  await phone.synchronizeAll();
  phone.handleRequest.mockReset();
  return { phone, rejectedWrite: phone.state.writeQueue.writes[0] };
}

it("stores a correction while another write waits for its response", async () => {
  const { phone, rejectedWrite } = await startPhoneWithRejectedCreation();
  let dropConnection;
  phone.handleRequest.mockReturnValue(new Promise((resolve) => (dropConnection = resolve)));
  await phone.store.dispatch(createRecord("contacts", buildContact()));

  void phone.store.dispatch(correctRejectedWrite(rejectedWrite, correction));

  await waitFor(() =>
    expect(phone.state.writeQueue.writes[0]).toMatchObject({
      request: correction.request,
      status: { name: "waiting" },
    }),
  ).finally(dropConnection);
});

it("keeps the blocked updates when their correction cannot be stored", async () => {
  const { phone, rejectedWrite } = await startPhoneWithRejectedCreation();
  phone.keyValueStore.remainingWriteCount = 0;

  const result = phone.store.dispatch(correctRejectedWrite(rejectedWrite, correction));

  await expect(result).rejects.toThrow(StorageError);
  expect(selectWriteRecord(phone.state, rejectedWrite.id)).toMatchObject({ city: "Hanau" });
});

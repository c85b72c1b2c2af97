import { requestPush } from "./pushThunks";
import { correctRejectedWrite, discardRejectedWrite, retryRejectedWrite } from "./rejectionThunks";
import { createRecord, deleteRecord, enqueueWrite, updateRecord } from "./writeThunks";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { buildContact, buildErrorResponse, buildProject } from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";
import { selectWriteRecord } from "../selectors/queueSelectors";

const ACCEPTED = { status: 201, body: { revision: 2 } };

async function startPhoneWithWrites(...writeThunks) {
  const phone = await startTestPhone();
  for (const writeThunk of writeThunks) {
    await phone.store.dispatch(writeThunk);
  }
  await phone.synchronizeAll();
  return phone;
}

/** Answers the next writes with `responses`, and leaves every other request unanswered. */
async function pushWithResponses(phone, ...responses) {
  phone.handleRequest.mockReset();
  phone.handleRequest.mockImplementation(({ method }) =>
    method === "GET" ? undefined : responses.shift(),
  );
  await phone.store.dispatch(requestPush());
  return phone.handleRequest.mock.calls.flat().filter(({ method }) => method !== "GET");
}

function listStatuses(phone) {
  return phone.state.writeQueue.writes.map((write) => write.status.name);
}

it.each([
  ["no response", undefined, "waiting"],
  ["a captive portal's 200", { status: 200, body: "<html></html>" }, "waiting"],
  ["a captive portal's JSON", { status: 200, body: { captive: true } }, "waiting"],
  ["a captive portal's 403", { status: 403, body: "Forbidden" }, "waiting"],
  ["429", buildErrorResponse(429, "too_many_attempts"), "waiting"],
  ["500", buildErrorResponse(500, "internal_error"), "waiting"],
  ["403", buildErrorResponse(403, "forbidden"), "rejected"],
  ["404", buildErrorResponse(404, "not_found"), "rejected"],
  ["409", buildErrorResponse(409, "project_read_only"), "rejected"],
  ["413", buildErrorResponse(413, "payload_too_large"), "rejected"],
  ["a proxy's 413", { status: 413, body: "<html>Too Large</html>" }, "rejected"],
  ["422", buildErrorResponse(422, "validation_failed"), "rejected"],
  ["201", ACCEPTED, "acknowledged"],
])("sets the status of a write that gets %s", async (_description, response, expectedStatus) => {
  const phone = await startPhoneWithWrites(createRecord("contacts", buildContact()));

  await pushWithResponses(phone, response);

  expect(listStatuses(phone)).toEqual([expectedStatus]);
});

it("acknowledges the deletion of a record that is already gone", async () => {
  const phone = await startPhoneWithWrites(deleteRecord("contacts", buildContact()));

  await pushWithResponses(phone, buildErrorResponse(404, "not_found"));

  expect(listStatuses(phone)).toEqual(["acknowledged"]);
});

it.each([
  [500, "rejected"],
  [503, "waiting"],
])("after five responses with status %d a write is %s", async (status, expectedStatus) => {
  const phone = await startPhoneWithWrites(createRecord("contacts", buildContact()));

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await pushWithResponses(phone, buildErrorResponse(status, "internal_error"));
  }

  expect(listStatuses(phone)).toEqual([expectedStatus]);
});

it("repeats a write with the same idempotency key after a restart", async () => {
  const phone = await startPhoneWithWrites(createRecord("contacts", buildContact()));
  const [{ id }] = phone.state.writeQueue.writes;
  await phone.restartApp();

  const [request] = await pushWithResponses(phone, ACCEPTED);

  expect(request.headers["Idempotency-Key"]).toBe(id);
});

it("refreshes an expired token and sends the writes in order", async () => {
  const phone = await startPhoneWithWrites(
    createRecord("contacts", buildContact()),
    createRecord("projects", buildProject()),
  );
  const refreshResponse = { status: 200, body: { accessToken: "new-token" } };

  const requests = await pushWithResponses(
    phone,
    buildErrorResponse(401, "invalid_token"),
    refreshResponse,
    ACCEPTED,
    ACCEPTED,
  );

  expect(requests.map(({ path, headers }) => [path, headers.Authorization])).toEqual([
    ["/contacts", "Bearer access-token"],
    ["/auth/refresh", undefined],
    ["/contacts", "Bearer new-token"],
    ["/projects", "Bearer new-token"],
  ]);
});

it("offers an edit for correction although its record was deleted", async () => {
  const contact = buildContact();
  const phone = await startPhoneWithWrites(updateRecord("contacts", contact, { city: "Hanau" }));

  await pushWithResponses(phone, buildErrorResponse(404, "not_found"));

  const [{ id }] = phone.state.writeQueue.writes;
  expect(selectWriteRecord(phone.state, id)).toEqual({ ...contact, city: "Hanau" });
});

describe("the fallback of a rejected write", () => {
  const contact = buildContact();
  let phone;

  beforeEach(async () => {
    const fallback = buildUpdateWrite("contacts", contact, { city: "Fallback" });
    phone = await startPhoneWithWrites(
      enqueueWrite({ ...buildCreateWrite("projects", buildProject()), fallback }),
      updateRecord("contacts", contact, { city: "Later edit" }),
    );
    await pushWithResponses(phone, buildErrorResponse(403, "forbidden"));
  });

  it("is sent before later writes", async () => {
    const requests = await pushWithResponses(phone, ACCEPTED, ACCEPTED);

    expect(requests.map(({ body }) => body.city)).toEqual(["Fallback", "Later edit"]);
  });

  it("keeps its queue position after a restart", async () => {
    await phone.store.dispatch(updateRecord("contacts", contact, { city: "Last edit" }));
    await phone.restartApp();

    const requests = await pushWithResponses(phone, ACCEPTED, ACCEPTED, ACCEPTED);

    expect(requests.map(({ body }) => body.city)).toEqual(["Fallback", "Later edit", "Last edit"]);
  });
});

describe("after a creation was rejected", () => {
  const contact = buildContact();
  let phone;
  let rejectedWrite;

  beforeEach(async () => {
    phone = await startPhoneWithWrites(
      createRecord("contacts", contact),
      updateRecord("contacts", contact, { city: "Offenbach" }),
      createRecord("projects", buildProject({ contactId: contact.id })),
      createRecord("contacts", buildContact()),
    );
    await pushWithResponses(phone, buildErrorResponse(403, "forbidden"), ACCEPTED);
    [rejectedWrite] = phone.state.writeQueue.writes;
  });

  it("blocks only the writes that refer to the record", () => {
    expect(listStatuses(phone)).toEqual(["rejected", "blocked", "blocked", "acknowledged"]);
  });

  it("offers the record with its blocked updates for correction", () => {
    expect(selectWriteRecord(phone.state, rejectedWrite.id)).toMatchObject({
      id: contact.id,
      city: "Offenbach",
    });
  });

  it("sends the blocked writes after a retry", async () => {
    await phone.store.dispatch(retryRejectedWrite(rejectedWrite));

    await pushWithResponses(phone, ACCEPTED, ACCEPTED, ACCEPTED);

    expect(listStatuses(phone)).toEqual(Array(4).fill("acknowledged"));
  });

  it("queues a correction before the writes that depend on it", async () => {
    const correction = buildCreateWrite("contacts", { ...contact, name: "Corrected" });

    await phone.store.dispatch(correctRejectedWrite(rejectedWrite, correction));

    expect(phone.state.writeQueue.writes.slice(0, 2)).toMatchObject([
      { request: { body: { name: "Corrected" } }, status: { name: "waiting" } },
      { request: { path: "/projects" }, status: { name: "waiting" } },
    ]);
  });

  it("discards the blocked writes with it", async () => {
    await phone.store.dispatch(discardRejectedWrite(rejectedWrite));

    expect(listStatuses(phone)).toEqual(["acknowledged"]);
  });
});

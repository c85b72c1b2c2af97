import { waitFor } from "@testing-library/react-native";

import { authenticateMember, expireSession, signOut } from "./sessionThunks";
import { createRecord } from "./writeThunks";
import { loadStoredSession } from "../../services/storage/credentialStorage";
import { buildContact, buildErrorResponse, COMPANY_ID, MEMBER_ID } from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";

it("removes all data and the tokens on sign-out", async () => {
  const phone = await startTestPhone();
  await phone.store.dispatch(createRecord("contacts", buildContact()));

  await phone.store.dispatch(signOut());

  expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
  expect(await loadStoredSession(phone.device.secretStorage)).toBeNull();
});

it("deletes temporary files on sign-out", async () => {
  const phone = await startTestPhone();

  await phone.store.dispatch(signOut());

  expect(phone.device.fileStorage.deleteTemporaryFiles).toHaveBeenCalled();
});

it("closes the session on sign-out although a file cannot be deleted", async () => {
  const phone = await startTestPhone();
  phone.device.fileStorage.deleteTemporaryFiles.mockRejectedValue(new Error("file is in use"));

  await expect(phone.store.dispatch(signOut())).rejects.toThrow("file is in use");

  expect(phone.state.session.account).toBeNull();
  expect(await loadStoredSession(phone.device.secretStorage)).toBeNull();
});

it("asks for sign-in after the session ends although a file cannot be deleted", async () => {
  const phone = await startTestPhone();
  phone.device.fileStorage.deleteTemporaryFiles.mockRejectedValue(new Error("file is in use"));

  await expect(phone.store.dispatch(expireSession())).rejects.toThrow("file is in use");

  expect(phone.state.session).toMatchObject({ account: null, expiredEmail: "anna@becker.example" });
});

it("removes acknowledged writes with the replica when the session ends", async () => {
  const phone = await startTestPhone();
  phone.handleRequest.mockImplementation(
    ({ method }) => method === "POST" && { status: 201, body: { revision: 500 } },
  );
  await phone.store.dispatch(createRecord("contacts", buildContact()));
  await phone.synchronizeAll();

  await phone.store.dispatch(expireSession());

  expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
});

it("keeps the write queue for the next sign-in when the server ends the session", async () => {
  const phone = await startTestPhone();
  phone.handleRequest.mockReturnValue(buildErrorResponse(401, "session_ended"));
  await phone.store.dispatch(createRecord("contacts", buildContact()));
  await waitFor(() => expect(phone.state.session.account).toBeNull());
  const session = {
    accessToken: "a",
    refreshToken: "r",
    member: { id: MEMBER_ID, companyId: COMPANY_ID },
  };
  phone.handleRequest.mockReset().mockReturnValueOnce({ status: 200, body: session });

  await phone.store.dispatch(
    authenticateMember({ path: "/auth/signin", body: { email: "e", password: "p" } }),
  );

  expect(phone.state.writeQueue.writes).toMatchObject([{ status: { name: "waiting" } }]);
});

it("shares one token refresh between concurrent requests", async () => {
  const phone = await startTestPhone();
  phone.handleRequest.mockImplementation(({ headers }) =>
    headers.Authorization === "Bearer access-token"
      ? buildErrorResponse(401, "invalid_token")
      : { status: 200, body: { accessToken: "new-token" } },
  );
  const { api } = phone.runtime.services;

  await Promise.all(
    ["/contacts", "/projects"].map((path) => api.sendRequest({ method: "GET", path })),
  );

  expect(
    phone.handleRequest.mock.calls.filter(([{ path }]) => path === "/auth/refresh"),
  ).toHaveLength(1);
});

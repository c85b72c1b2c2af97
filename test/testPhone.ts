/** The app's real store and services, on fake storage and a scripted network. */
import { buildCompany, buildFeedPage, buildMember, COMPANY_ID, MEMBER_ID } from "./factories";
import { COMPANY_SCOPE_ID } from "../constants/collections";
import { createFakeDevice } from "./fakes/device";
import { FakeKeyValueStore } from "./fakes/keyValueStore";
import { applyFeedPage } from "../domain/replication/feed";
import { saveStoredSession } from "../services/storage/credentialStorage";
import { createRuntime, type Runtime } from "../store";
import { restoreSession, stopSynchronization } from "../store/thunks/sessionThunks";
import { synchronizeAll } from "../store/thunks/syncThunks";

const runningPhones = new Set<TestPhone>();

afterEach(async () => {
  for (const phone of runningPhones) {
    await phone.store.dispatch(stopSynchronization());
  }
  runningPhones.clear();
});

function filterScopeRecords(records, scopeId) {
  return Object.fromEntries(
    Object.entries(records).map(([collection, items]) => [
      collection,
      items.filter((item) => (item.projectId ?? COMPANY_SCOPE_ID) === scopeId),
    ]),
  );
}

class TestPhone {
  readonly device = createFakeDevice();
  readonly keyValueStore = new FakeKeyValueStore();
  /**
   * Receives `{ method, path, query, body, headers }` and returns `{ status, body }`, where a
   * string body is sent verbatim. Returning nothing means that no response arrives.
   */
  readonly handleRequest = jest.fn();
  runtime: Runtime = this.createRuntime();

  get store() {
    return this.runtime.store;
  }

  get state() {
    return this.store.getState();
  }

  /** Starts the app from what is stored, and waits for its first attempt to synchronize. */
  async restartApp() {
    await this.store.dispatch(stopSynchronization());
    this.runtime = this.createRuntime();
    runningPhones.add(this);
    await this.store.dispatch(restoreSession());
    await this.synchronizeAll();
  }

  synchronizeAll() {
    return this.store.dispatch(synchronizeAll());
  }

  private createRuntime() {
    return createRuntime({
      apiUrl: "https://api.lotwerk.example",
      device: this.device,
      keyValueStore: this.keyValueStore,
      httpAdapter: async (config) => {
        const response = await this.handleRequest({
          method: config.method.toUpperCase(),
          path: config.url,
          query: config.params,
          body: config.data && JSON.parse(config.data),
          headers: config.headers,
        });
        if (!response) {
          throw new Error("Network Error");
        }
        const data =
          typeof response.body === "string" ? response.body : JSON.stringify(response.body);
        return { status: response.status, statusText: "", headers: {}, config, data };
      },
    });
  }
}

/** Returns a signed-in phone without a network, whose replica holds `records` by collection. */
export async function startTestPhone({ role = "owner", records = {} } = {}) {
  const phone = new TestPhone();
  const allRecords = {
    companies: [buildCompany()],
    ...records,
    members: [buildMember({ id: MEMBER_ID, role }), ...(records.members ?? [])],
  };
  for (const scopeId of [COMPANY_SCOPE_ID, ...(records.projects ?? []).map(({ id }) => id)]) {
    const page = buildFeedPage({ records: filterScopeRecords(allRecords, scopeId) });
    await phone.runtime.services.recordStorage.saveScope(
      MEMBER_ID,
      scopeId,
      applyFeedPage(undefined, page),
    );
  }
  await saveStoredSession(phone.device.secretStorage, {
    accessToken: "access-token",
    refreshToken: "refresh-token",
    memberId: MEMBER_ID,
    companyId: COMPANY_ID,
    email: "anna@becker.example",
  });
  await phone.restartApp();
  return phone;
}

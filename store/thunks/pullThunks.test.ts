import { loadChannel, saveDraft } from "./chatStorageThunks";
import { requestProject, requestPull } from "./pullThunks";
import { createRecord } from "./writeThunks";
import { getFilePath } from "../../services/storage/keys";
import {
  buildContact,
  buildFeedPage,
  buildProject,
  buildRecord,
  MEMBER_ID,
} from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";
import { selectCompanyRecords, selectProjectRecords } from "../selectors/recordSelectors";

function serveFeeds(phone, pagesByPath) {
  phone.handleRequest.mockImplementation(
    ({ path }) => pagesByPath[path] && { status: 200, body: buildFeedPage(pagesByPath[path]) },
  );
}

it("pulls a project whose revision is ahead of its replica", async () => {
  const project = buildProject();
  const task = buildRecord({ projectId: project.id, revision: 2 });
  const phone = await startTestPhone({ records: { projects: [project] } });
  serveFeeds(phone, {
    "/sync": { revision: 2, records: { projects: [{ ...project, revision: 2 }] } },
    [`/projects/${project.id}/sync`]: { revision: 2, records: { tasks: [task] } },
  });

  await phone.synchronizeAll();

  expect(selectProjectRecords(phone.state, "tasks", project.id)).toEqual([task]);
});

it("requests only the feed of the project that an event names", async () => {
  const project = buildProject();
  const phone = await startTestPhone({ records: { projects: [project] } });
  serveFeeds(phone, { "/sync": {}, [`/projects/${project.id}/sync`]: { revision: 2 } });
  await phone.synchronizeAll();
  phone.handleRequest.mockClear();

  await phone.store.dispatch(requestPull(project.id));

  expect(phone.handleRequest.mock.calls).toMatchObject([
    [{ path: `/projects/${project.id}/sync` }],
  ]);
});

it("pulls a long-closed project only once it is opened", async () => {
  const project = buildProject({ status: "done", closedAt: "2020-01-01T00:00:00Z" });
  const phone = await startTestPhone();
  serveFeeds(phone, {
    "/sync": { revision: 2, records: { projects: [project] } },
    [`/projects/${project.id}/sync`]: { revision: 2 },
  });
  await phone.synchronizeAll();
  const wasPulledByDefault = project.id in phone.state.records.scopes;

  await phone.store.dispatch(requestProject(project.id));

  expect([wasPulledByDefault, project.id in phone.state.records.scopes]).toEqual([false, true]);
});

it.each([
  [4, 1],
  [5, 0],
])(
  "with the feed at revision %d, %d write of revision 5 stays overlaid",
  async (revision, expectedCount) => {
    const phone = await startTestPhone();
    phone.handleRequest.mockImplementation(({ method }) => ({
      status: 200,
      body: method === "GET" ? buildFeedPage({ revision }) : { revision: 5 },
    }));

    await phone.store.dispatch(createRecord("contacts", buildContact()));
    await phone.synchronizeAll();

    expect(phone.state.writeQueue.writes).toHaveLength(expectedCount);
  },
);

it("removes a confirmed write although the feed of another scope fails", async () => {
  const phone = await startTestPhone();
  serveFeeds(phone, {
    "/contacts": { revision: 2 },
    "/sync": { revision: 2, records: { projects: [buildProject()] } },
  });

  await phone.store.dispatch(createRecord("contacts", buildContact()));
  await phone.synchronizeAll();

  expect(phone.state.writeQueue.writes).toEqual([]);
});

it("removes the records and files of a project that is no longer visible", async () => {
  const project = buildProject();
  const phone = await startTestPhone({
    records: { projects: [project], tasks: [buildRecord({ projectId: project.id })] },
  });
  const filePath = getFilePath(MEMBER_ID, { scopeId: project.id, fileRef: "photo" });
  await phone.device.fileStorage.writeText(filePath, "content");
  serveFeeds(phone, { "/sync": { revision: 2, visibleProjectIds: [], visibleContactIds: [] } });

  await phone.synchronizeAll();

  expect(JSON.stringify([...phone.keyValueStore.values])).not.toContain(project.id);
  expect(await phone.device.fileStorage.findUri(filePath)).toBeNull();
});

it("replaces the replica but keeps the queue when the epoch changes", async () => {
  const phone = await startTestPhone({
    records: { contacts: [buildContact({ name: "Outdated" })] },
  });
  await phone.store.dispatch(createRecord("contacts", buildContact({ name: "Queued" })));
  serveFeeds(phone, { "/sync": { revision: 2, isReset: true } });

  await phone.synchronizeAll();

  expect(selectCompanyRecords(phone.state, "contacts")).toMatchObject([{ name: "Queued" }]);
});

it("keeps the typed text of a chat when the epoch changes", async () => {
  const project = buildProject();
  const phone = await startTestPhone({ records: { projects: [project] } });
  await phone.store.dispatch(loadChannel(project.id));
  await phone.store.dispatch(saveDraft(project.id, "Tile anyway?"));
  serveFeeds(phone, { "/sync": { revision: 2, isReset: true, records: { projects: [project] } } });

  await phone.synchronizeAll();
  await phone.store.dispatch(loadChannel(project.id));

  expect(phone.state.chat.channels[project.id].draft).toBe("Tile anyway?");
});

it("removes the typed text of a chat with its project", async () => {
  const project = buildProject();
  const phone = await startTestPhone({ records: { projects: [project] } });
  await phone.store.dispatch(loadChannel(project.id));
  await phone.store.dispatch(saveDraft(project.id, "Tile anyway?"));
  serveFeeds(phone, {
    "/sync": { revision: 2, deletions: [{ collection: "projects", id: project.id }] },
  });

  await phone.synchronizeAll();
  await phone.store.dispatch(loadChannel(project.id));

  expect(phone.state.chat.channels[project.id].draft).toBe("");
});

it("drops the projects' replicas together with the company's", async () => {
  const phone = await startTestPhone({ records: { projects: [buildProject()] } });
  await phone.runtime.services.recordStorage.removeScope(MEMBER_ID, "company");

  await phone.restartApp();

  expect(phone.state.records.scopes).toEqual({});
});

it("reloads a corrupt replica from the start of its feed", async () => {
  const phone = await startTestPhone();
  const chunkKey = (await phone.keyValueStore.getAllKeys()).find((key) => key.includes("/chunks/"));
  phone.keyValueStore.values.set(chunkKey, "{truncated");

  await phone.restartApp();

  expect(phone.handleRequest.mock.lastCall[0].query).toEqual({ cursor: undefined });
});

it.each([0, 1])(
  "keeps the previous replica when saving stops after %d writes",
  async (writeCount) => {
    const contact = buildContact({ name: "Before" });
    const phone = await startTestPhone({ records: { contacts: [contact] } });
    serveFeeds(phone, {
      "/sync": { revision: 2, records: { contacts: [{ ...contact, name: "After" }] } },
    });
    phone.keyValueStore.remainingWriteCount = writeCount;

    await phone.synchronizeAll();
    await phone.restartApp();

    expect(phone.state.records.scopes.company).toMatchObject({
      revision: 1,
      tables: { contacts: { [contact.id]: contact } },
    });
  },
);

it("reports that received data could not be stored", async () => {
  const phone = await startTestPhone();
  serveFeeds(phone, { "/sync": { revision: 2 } });
  phone.keyValueStore.remainingWriteCount = 0;

  await phone.synchronizeAll();

  expect(phone.state.connection.hasStorageFailure).toBe(true);
});

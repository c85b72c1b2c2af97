import { fetchMissedMessages } from "./chatHistoryThunks";
import { loadChannel, saveDraft } from "./chatStorageThunks";
import { loadFile } from "./fileThunks";
import { removeProjectScopes } from "./scopeThunks";
import { enqueueUpload } from "./uploadThunks";
import { createRecord } from "./writeThunks";
import { buildMessage } from "../../test/chatFactories";
import { buildFeedPage, buildProject, MEMBER_ID } from "../../test/factories";
import { listLocalFileNames } from "../../test/mediaFactories";
import { startTestPhone } from "../../test/testPhone";

const project = buildProject();

let phone;

const dispatch = (thunk) => phone.store.dispatch(thunk);
const readStoredText = () => JSON.stringify([...phone.keyValueStore.values]);

beforeEach(async () => {
  phone = await startTestPhone({ records: { projects: [project] } });
});

/** Answers the company feed with the page that is listed for the request's cursor. */
async function pullCompanyPages(pagesByCursor) {
  phone.handleRequest.mockImplementation(({ path, query }) => {
    const page = path === "/sync" && pagesByCursor[query.cursor];
    return page && { status: 200, body: buildFeedPage(page) };
  });
  await phone.synchronizeAll();
}

describe("a file that is queued during the removal of its project", () => {
  const source = { scopeId: project.id, uri: "file:///a.jpg", name: "a.jpg", mime: "image/jpeg" };

  it("stays if the removal starts first", async () => {
    const { fileStorage } = phone.device;
    const { listFiles } = fileStorage;
    let upload;
    fileStorage.listFiles = async (path) => {
      upload ??= await dispatch(enqueueUpload(source));
      return listFiles(path);
    };

    await dispatch(removeProjectScopes(() => true));

    expect(await listLocalFileNames(phone)).toEqual([upload.fileRef]);
  });

  it("stays if it is copied but not yet in the queue", async () => {
    const { fileStorage } = phone.device;
    fileStorage.importFile.mockImplementation(async (uri, path) => {
      await fileStorage.writeText(path, uri);
      await dispatch(removeProjectScopes(() => true));
      return uri.length;
    });

    const upload = await dispatch(enqueueUpload(source));

    expect(await listLocalFileNames(phone)).toEqual([upload.fileRef]);
  });
});

describe("the typed text of a chat", () => {
  const FIRST_RESET_PAGE = { revision: 2, isReset: true, hasMore: true };

  async function typeDraft(projectId) {
    await dispatch(loadChannel(projectId));
    await dispatch(saveDraft(projectId, "Tile anyway?"));
  }

  it("is removed when the reloaded feed lacks its project", async () => {
    await typeDraft(project.id);

    await pullCompanyPages({ "cursor-1": { revision: 2, isReset: true } });

    expect(readStoredText()).not.toContain("Tile anyway?");
  });

  it("is removed when the reload ends after a restart", async () => {
    await typeDraft(project.id);
    await pullCompanyPages({ "cursor-1": FIRST_RESET_PAGE });
    await phone.restartApp();

    await pullCompanyPages({ "cursor-2": { revision: 3 } });

    expect(readStoredText()).not.toContain("Tile anyway?");
  });

  it("stays when its project arrives on a later page", async () => {
    await typeDraft(project.id);

    await pullCompanyPages({
      "cursor-1": FIRST_RESET_PAGE,
      "cursor-2": { revision: 3, records: { projects: [project] } },
    });

    expect(readStoredText()).toContain("Tile anyway?");
  });

  it("stays while the creation of its project is queued", async () => {
    const newProject = buildProject();
    await dispatch(createRecord("projects", newProject));
    await typeDraft(newProject.id);

    await pullCompanyPages({ "cursor-1": { revision: 2 } });

    expect(readStoredText()).toContain("Tile anyway?");
  });
});

it.each([
  ["hides it", { visibleProjectIds: [project.id] }],
  ["is reset", { isReset: true, hasMore: true }],
])("removes the chat of a project without a replica when the feed %s", async (_name, page) => {
  const closedProject = buildProject({ status: "done", closedAt: "2020-01-01T00:00:00Z" });
  await pullCompanyPages({ "cursor-1": { revision: 2, records: { projects: [closedProject] } } });
  const items = [buildMessage(1, { channelId: closedProject.id, text: "Key is under the mat" })];
  phone.handleRequest.mockReturnValue({ status: 200, body: { items, nextCursor: null } });
  await dispatch(loadChannel(closedProject.id));
  await dispatch(fetchMissedMessages(closedProject.id, 1));

  await pullCompanyPages({ "cursor-2": { revision: 3, ...page } });

  expect(readStoredText()).not.toContain("Key is under the mat");
});

it("removes the downloaded files together with the company's replica", async () => {
  await dispatch(loadFile({ scopeId: project.id, fileRef: "invoice" }));
  await phone.runtime.services.recordStorage.removeScope(MEMBER_ID, "company");

  await phone.restartApp();

  expect(await listLocalFileNames(phone)).toEqual([]);
});

it("counts only the chats of closed projects as read after a reset", async () => {
  const closedProject = buildProject({ status: "done", lastMessageSequence: 40 });
  const projects = [closedProject, { ...project, lastMessageSequence: 7 }];

  await pullCompanyPages({ "cursor-1": { revision: 2, isReset: true, records: { projects } } });

  expect(phone.state.chat.readSequences).toEqual({ [closedProject.id]: 40 });
});

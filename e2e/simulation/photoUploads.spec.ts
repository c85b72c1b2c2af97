import { randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";

import { FaultyNetwork } from "./faultyNetwork";
import { SeededRandom } from "./random";
import type { ApiUser } from "../../dev/seed/apiUser";
import { RasterCanvas } from "../../dev/seed/rasterCanvas";
import { createRuntime } from "../../store";
import { selectUnsentCount, selectWrites } from "../../store/selectors/queueSelectors";
import { restoreSession, stopSynchronization } from "../../store/thunks/sessionThunks";
import { synchronizeAll } from "../../store/thunks/syncThunks";
import { enqueueUploadWithRecord, requestUploads } from "../../store/thunks/uploadThunks";
import { createRecord } from "../../store/thunks/writeThunks";
import type { AppStore } from "../../store/types";
import { FakeKeyValueStore } from "../../test/fakes/keyValueStore";
import type { DeviceServices, FileUpload } from "../../types/device";
import type { Photo } from "../../types/records";
import { createProject, signUpOwner } from "../support/factories";

const PHOTO_COUNT = 200;
/** The server's answer to every such upload is lost, so the phone sends that file again. */
const LOST_RESPONSE_INTERVAL = 45;

/** The app's real queues, with files and storage that outlive a restart. */
class UploadingDevice {
  readonly network = new FaultyNetwork(new SeededRandom(1));
  store: AppStore;
  uploadCount = 0;
  /** Lets files through while `network` is offline, so that they arrive before their records. */
  canUploadOffline = false;
  private readonly disk = new FakeKeyValueStore();
  private readonly files = new Map<string, Blob>();

  constructor(private readonly user: ApiUser) {}

  async restartApp(): Promise<void> {
    await this.store?.dispatch(stopSynchronization());
    const { session, memberId, apiUrl } = this.user;
    const storedSession = { ...session, memberId, companyId: session.member.companyId };
    const device: Record<string, object> = {
      secretStorage: { readSecret: async () => JSON.stringify(storedSession) },
      fileStorage: {
        importFile: async (uri: string, path: string) => this.copyFile(uri, path),
        findUri: async (path: string) => (this.files.has(path) ? path : null),
        listFiles: async (directoryPath: string) =>
          [...this.files]
            .filter(([path]) => path.startsWith(directoryPath))
            .map(([path, file]) => ({ path, sizeBytes: file.size, modifiedAtMs: 0 })),
        deletePath: async (path: string) => this.files.delete(path),
        uploadFile: (upload: FileUpload) => this.uploadFile(upload),
      },
    };
    this.store = createRuntime({
      apiUrl,
      device: device as DeviceServices,
      keyValueStore: this.disk,
      httpAdapter: (config) => this.network.sendRequest(config),
    }).store;
    await this.store.dispatch(restoreSession());
  }

  takePhoto(projectId: string, picture: File): Promise<void> {
    const source = { scopeId: projectId, uri: "camera", name: picture.name, mime: picture.type };
    const fields = { id: randomUUID(), projectId, takenAt: new Date().toISOString() };
    this.files.set(source.uri, picture);
    return this.store.dispatch(
      enqueueUploadWithRecord(source, ({ fileRef }) =>
        createRecord("photos", { ...fields, fileRef }),
      ),
    );
  }

  private copyFile(sourcePath: string, path: string): number {
    const file = this.files.get(sourcePath);
    this.files.set(path, file);
    return file.size;
  }

  private async uploadFile({ path, url, headers, fields }: FileUpload) {
    if (this.network.isOffline && !this.canUploadOffline) {
      throw new Error("device is offline");
    }
    const body = new FormData();
    body.append("fileRef", fields.fileRef);
    body.append("file", this.files.get(path));
    const response = await fetch(url, { method: "POST", headers, body });
    const answer = { status: response.status, body: await response.text() };
    this.uploadCount += 1;
    if (this.uploadCount % LOST_RESPONSE_INTERVAL === 0) {
      throw new Error("response was lost");
    }
    return answer;
  }
}

async function readSortedContents(files: Blob[]): Promise<string[]> {
  const contents = await Promise.all(files.map((file) => file.arrayBuffer()));
  return contents.map((content) => Buffer.from(content).toString("base64")).sort();
}

test("200 photos taken offline arrive exactly once despite restarts and lost responses", async () => {
  const owner = await signUpOwner();
  const project = await createProject(owner);
  const pictures = Array.from({ length: PHOTO_COUNT }, (_, index) =>
    new RasterCanvas(index + 1, 30, "#B8C7C1").toPngFile("wall.png"),
  );
  const device = new UploadingDevice(owner);
  device.network.isOffline = true;
  await device.restartApp();
  for (const picture of pictures) {
    await device.takePhoto(project.id, picture);
  }
  await device.restartApp();
  expect(selectUnsentCount(device.store.getState())).toBe(PHOTO_COUNT);

  device.network.isOffline = false;
  while (!(await device.store.dispatch(synchronizeAll()))) {
    await device.restartApp();
  }
  await device.store.dispatch(stopSynchronization());

  const downloads: Blob[] = [];
  for (const { fileRef } of await owner.listRecords<Photo>("/photos")) {
    downloads.push(await (await owner.sendRequest("GET", `/files/${fileRef}`)).blob());
  }
  expect(device.uploadCount).toBeGreaterThan(PHOTO_COUNT);
  expect(await readSortedContents(downloads)).toEqual(await readSortedContents(pictures));
});

test("a photo keeps its content when the server deletes the file before the record arrives", async () => {
  const owner = await signUpOwner();
  const project = await createProject(owner);
  const picture = new RasterCanvas(40, 30, "#B8C7C1").toPngFile("wall.png");
  const device = new UploadingDevice(owner);
  device.network.isOffline = true;
  device.canUploadOffline = true;
  await device.restartApp();
  await device.takePhoto(project.id, picture);
  await device.store.dispatch(requestUploads());
  const photo = selectWrites(device.store.getState())[0].request.body as Photo;
  // Deleting its only owner removes the file, as the expiry of an unowned file does.
  const temporaryId = randomUUID();
  await owner.post("/photos", { ...photo, id: temporaryId });
  await owner.delete(`/photos/${temporaryId}`);

  device.network.isOffline = false;
  await device.restartApp();
  await device.store.dispatch(synchronizeAll());
  await device.store.dispatch(requestUploads());
  await device.store.dispatch(stopSynchronization());

  const download = await (await owner.sendRequest("GET", `/files/${photo.fileRef}`)).blob();
  expect(device.uploadCount).toBe(2);
  expect(await readSortedContents([download])).toEqual(await readSortedContents([picture]));
});

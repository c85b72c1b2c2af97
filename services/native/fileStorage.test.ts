import { readdirSync, renameSync } from "node:fs";

import { fileStorage } from "./fileStorage";
import { Directory, File, installAppContainer, Paths } from "../../test/fakes/fileSystem";
import { StorageError } from "../apiErrors";

jest.mock("expo-file-system", () => jest.requireActual("../../test/fakes/fileSystem"));
installAppContainer();

const path = "members/anna/project/photo";

function interruptDownloads() {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.write("pix");
    throw new Error("interrupted");
  });
}

it("uploads an imported file after iOS has moved the document directory", async () => {
  const source = new File(Paths.cache, "shot.jpg");
  source.write("pixels");
  await fileStorage.importFile(source.uri, path);
  source.delete();

  renameSync(Paths.document, `${Paths.document}-updated`);
  Paths.document += "-updated";

  expect(await fileStorage.uploadFile({ path })).toEqual({ status: 201, body: "pixels" });
});

it("lists nested files by their relative paths", async () => {
  await fileStorage.writeText(path, "pixels");

  expect(await fileStorage.listFiles("members")).toMatchObject([{ path, sizeBytes: 6 }]);
});

it.each([path, "members/anna"])("deletes the file or directory at %s", async (deletedPath) => {
  await fileStorage.writeText(path, "pixels");

  await fileStorage.deletePath(deletedPath);

  expect(await fileStorage.findUri(path)).toBeNull();
});

it("deletes only the temporary copies from the cache", async () => {
  new Directory(Paths.cache, "Camera").create();
  new File(Paths.cache, "Camera", "shot.jpg").write("pixels");
  new File(Paths.cache, "ExponentAsset-1.ttf").write("glyphs");

  await fileStorage.deleteTemporaryFiles();

  expect(readdirSync(Paths.cache)).toEqual(["ExponentAsset-1.ttf"]);
});

it("moves a complete download to its path", async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) =>
    destination.write("pixels"),
  );

  await fileStorage.downloadFile({ path });

  expect(await fileStorage.listFiles("members")).toMatchObject([{ path, sizeBytes: 6 }]);
});

it("leaves no partial file after an interrupted download", async () => {
  interruptDownloads();

  await expect(fileStorage.downloadFile({ path })).rejects.toThrow("interrupted");
  expect([...readdirSync(Paths.document), ...readdirSync(Paths.cache)]).toEqual([]);
});

it("attributes a failed download to a full disk", async () => {
  interruptDownloads();
  Paths.availableDiskSpace = 4096;

  await expect(fileStorage.downloadFile({ path })).rejects.toBeInstanceOf(StorageError);
});

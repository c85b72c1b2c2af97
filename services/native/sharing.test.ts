import { readFileSync } from "node:fs";

import { shareAsync } from "expo-sharing";

import { sharing } from "./sharing";
import { File, installAppContainer, Paths } from "../../test/fakes/fileSystem";
import { StorageError } from "../apiErrors";

jest.mock("expo-file-system", () => jest.requireActual("../../test/fakes/fileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
installAppContainer();

const FILE = { path: "ref", name: "Aufmaß Bad/WC", mime: "application/pdf" };

it("shares a copy that has the display name and the type's extension", async () => {
  new File(Paths.document, FILE.path).write("%PDF");
  const expectedUri = new File(Paths.cache, "shared", "Aufmaß Bad_WC.pdf").uri;

  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(expectedUri, {
    mimeType: FILE.mime,
    dialogTitle: FILE.name,
  });
  expect(readFileSync(expectedUri, "utf8")).toBe("%PDF");
});

it("reports a failed copy as a storage error", async () => {
  await expect(sharing.shareFile(FILE)).rejects.toBeInstanceOf(StorageError);
});

import { readFileSync } from "node:fs";

import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { sharing } from "./sharing";
import { File, installAppContainer, Paths } from "../../test/fakes/fileSystem";
import { StorageError } from "../apiErrors";

jest.mock("expo-file-system", () => jest.requireActual("../../test/fakes/fileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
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

describe("openFile on Android", () => {
  beforeEach(() => {
    jest.resetAllMocks();
    jest.replaceProperty(Platform, "OS", "android");
    new File(Paths.document, FILE.path).write("%PDF");
  });
  afterEach(() => jest.restoreAllMocks());

  it("lets a viewer read the file", async () => {
    startActivityAsync.mockResolvedValue({});

    await sharing.openFile(FILE);

    expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
      data: "content://lotwerk/Aufmaß Bad_WC.pdf",
      type: FILE.mime,
      flags: 1,
    });
  });

  it("opens the share sheet when no app views the type", async () => {
    startActivityAsync.mockRejectedValue(new Error("No Activity found"));

    await sharing.openFile(FILE);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

import type { DeviceServices, FileStorage, SecretStorage } from "../../types/device";

function createFakeSecretStorage(): SecretStorage {
  const secrets = new Map<string, string>();
  return {
    readSecret: async (key) => secrets.get(key) ?? null,
    writeSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}

/** The content of an imported or downloaded file is the URI that it came from. */
function createFakeFileStorage(): FileStorage {
  const files = new Map<string, string>();
  const listPaths = (path: string) =>
    [...files.keys()].filter((other) => `${other}/`.startsWith(`${path}/`));
  return {
    importFile: jest.fn(async (sourceUri, path) => {
      files.set(path, sourceUri);
      return sourceUri.length;
    }),
    writeText: async (path, text) => void files.set(path, text),
    readBase64: async (path) => Buffer.from(files.get(path)).toString("base64"),
    findUri: async (path) => (files.has(path) ? `file:///documents/${path}` : null),
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path, index) => ({
        path,
        sizeBytes: files.get(path).length,
        modifiedAtMs: index,
      })),
    deletePath: async (path) => listPaths(path).forEach((other) => files.delete(other)),
    deleteTemporaryFiles: jest.fn(async () => {}),
    uploadFile: jest.fn(() => Promise.reject(new Error("offline"))),
    downloadFile: jest.fn(async ({ path, url }) => void files.set(path, url)),
  };
}

export function createFakeDevice(): DeviceServices {
  return {
    secretStorage: createFakeSecretStorage(),
    fileStorage: createFakeFileStorage(),
    sharing: {
      shareFile: jest.fn(async () => {}),
      openFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    printing: { printToPdf: jest.fn(async () => "file:///cache/print.pdf") },
    crashReporting: { setEnabled: jest.fn(async () => {}), reportCrash: jest.fn() },
    biometrics: {
      checkAvailability: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => true),
    },
    appSwitcher: { setThumbnailHidden: jest.fn(async () => {}) },
    accessibility: {
      checkScreenReader: jest.fn(async () => false),
      getRecommendedTimeout: jest.fn(async (defaultMs) => defaultMs),
    },
    notifications: {
      scheduleNotification: jest.fn(async () => {}),
      cancelNotification: jest.fn(async () => {}),
    },
    backgroundTasks: { registerPeriodicTask: jest.fn(async () => {}) },
    DatePicker: jest.fn(() => null),
    PdfView: jest.fn(() => null),
  };
}

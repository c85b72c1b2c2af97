jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  deleteUnsentReports: jest.fn(),
  setCrashlyticsCollectionEnabled: async (crashlytics, isEnabled) => {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  },
}));

const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

/** Loads a fresh module, whose library installs a global handler as the real one does. */
async function startReporting({ isEnabled = true, firebaseApps = [{}] } = {}) {
  jest.resetModules();
  const library = jest.requireMock("@react-native-firebase/crashlytics");
  const libraryHandler = jest.fn();
  jest.requireMock("@react-native-firebase/app").getApps.mockReturnValue(firebaseApps);
  library.getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(libraryHandler);
    return {};
  });
  const { crashReporting } = jest.requireActual("./crashReporting");
  await crashReporting.setEnabled(isEnabled);
  return { crashReporting, library, libraryHandler };
}

it("leaves Crashlytics alone in a build without Firebase", async () => {
  const { library } = await startReporting({ firebaseApps: [] });

  expect(library.getCrashlytics).not.toHaveBeenCalled();
});

it("hands an uncaught error to Crashlytics without its message", async () => {
  const { libraryHandler } = await startReporting();

  ErrorUtils.getGlobalHandler()(new TypeError("no customer Weber"), true);

  expect(libraryHandler).toHaveBeenCalledWith(new Error("TypeError"), true);
});

it("records a rendering error without its message", async () => {
  const { crashReporting, library } = await startReporting();

  crashReporting.reportCrash(new RangeError("no customer Weber"));

  expect(library.recordError).toHaveBeenCalledWith(expect.anything(), new Error("RangeError"));
});

it("records nothing while reports are off", async () => {
  const { crashReporting, library } = await startReporting({ isEnabled: false });

  crashReporting.reportCrash(new Error("failed"));

  expect(library.recordError).not.toHaveBeenCalled();
});

it.each([
  [false, 1],
  [true, 0],
])("with isEnabled=%s deletes unsent reports %i times", async (isEnabled, expectedCallCount) => {
  const { library } = await startReporting({ isEnabled });

  expect(library.deleteUnsentReports).toHaveBeenCalledTimes(expectedCallCount);
});

import "react-native-gesture-handler/jestSetup";
import "../locales";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Without sizes, FlashList would render either nothing or every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// This hook sets unused state one frame after a list's first layout, outside any `act` scope.
jest.mock("@shopify/flash-list/dist/recyclerview/hooks/useOnLoad", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/hooks/useOnLoad"),
  useOnListLoad: () => ({ isLoaded: true }),
}));

jest.mock("socket.io-client", () => jest.requireActual("./fakes/socket"));

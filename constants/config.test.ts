import Constants from "expo-constants";

import { getApiUrl } from "./config";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

function configureBuild({ apiUrl = "", bundlerAddress }) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  Constants.expoConfig = { hostUri: bundlerAddress };
}

it("uses the bundler's computer in a development build", () => {
  configureBuild({ bundlerAddress: "workstation.example:8003" });

  expect(getApiUrl()).toBe("http://workstation.example:8000");
});

it("uses the configured HTTPS address in a release build", () => {
  configureBuild({ apiUrl: "https://api.lotwerk.example/" });

  expect(getApiUrl()).toBe("https://api.lotwerk.example");
});

it.each(["http://api.lotwerk.example", ""])(
  "refuses the address %j in a release build",
  (apiUrl) => {
    configureBuild({ apiUrl });

    expect(getApiUrl).toThrow("must start with https://");
  },
);

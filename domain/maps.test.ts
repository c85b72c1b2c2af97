import { buildMapsUrl, formatCoordinates, parseCoordinates } from "./maps";

const SITE = { lat: 50.1109, lng: 8.6821 };

describe("parseCoordinates", () => {
  it.each([
    "50.1109, 8.6821",
    " (50.1109,8.6821) ",
    "50,1109, 8,6821",
    "50,1109 8,6821",
    "50,11090° N, 8,68210° O",
    `50°06'39.24"N 8°40'55.56"E`,
    "geo:50.1109,8.6821?z=17",
    "https://maps.example/?ll=50.1109%2C8.6821&q=Pin",
    "https://maps.example/#map=19/50.1109/8.6821",
    "https://maps.example/place/Haus/@50.2,8.7,17z/data=!3d50.1109!4d8.6821",
  ])("reads %s", (text) => {
    expect(parseCoordinates(text)).toEqual(SITE);
  });

  it("reads the southern and western hemispheres as negative", () => {
    expect(parseCoordinates("33.45° S, 70.66° W")).toEqual({ lat: -33.45, lng: -70.66 });
  });

  it.each(["Lindenstraße 14", "50,1109", "91.0, 8.0", "50.0, 181.0", "https://maps.example/Xy7"])(
    "rejects %s",
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );

  it("reads formatted whole degrees", () => {
    expect(parseCoordinates(formatCoordinates({ lat: 50, lng: -8 }))).toEqual({ lat: 50, lng: -8 });
  });
});

describe("buildMapsUrl", () => {
  const position = { kind: "position", coordinates: SITE };
  const search = { kind: "search", addressText: "A&B #1" };
  const nearbySearch = { ...search, vicinity: SITE };

  it.each([
    ["ios", position, "https://maps.apple.com/?daddr=50.110900,8.682100"],
    ["ios", nearbySearch, "https://maps.apple.com/?q=A%26B%20%231&sll=50.110900,8.682100"],
    ["ios", search, "https://maps.apple.com/?q=A%26B%20%231"],
    ["android", position, "geo:50.110900,8.682100?q=50.110900,8.682100"],
    ["android", nearbySearch, "geo:50.110900,8.682100?q=A%26B%20%231"],
    ["android", search, "geo:0,0?q=A%26B%20%231"],
  ])("builds the %s link for %j", (platform, target, expectedUrl) => {
    expect(buildMapsUrl(target, platform)).toBe(expectedUrl);
  });
});

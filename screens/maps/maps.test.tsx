import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { SiteCoordinatesSheet } from "./SiteCoordinatesSheet";
import { buildErrorResponse, buildProject } from "../../test/factories";
import { pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { SiteCard } from "../projects/SiteCard";

const SEARCH_URL = "https://maps.apple.com/?q=Zeil%201%2C%2060313%20Frankfurt";
const GEOCODE_RESPONSE = { status: 200, body: { lat: 50.1, lng: 8.7, precision: "postal_code" } };
const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

beforeEach(() => openUrl.mockClear());

function renderWithProject(Component, fields = {}) {
  const project = buildProject({
    address: "Zeil 1",
    postalCode: "60313",
    city: "Frankfurt",
    ...fields,
  });
  const Screen = () => <Component project={project} onClose={jest.fn()} />;
  return renderScreen(Screen, { records: { projects: [project] } });
}

describe("Navigate", () => {
  it("opens entered coordinates without a connection", async () => {
    await renderWithProject(SiteCard, { lat: 50.5, lng: 8.5 });

    await pressButton("Navigate");

    expect(openUrl).toHaveBeenCalledWith("https://maps.apple.com/?daddr=50.500000,8.500000");
  });

  it("searches for the address near its geocoded position", async () => {
    const phone = await renderWithProject(SiteCard);
    phone.handleRequest.mockImplementation(({ path }) => path === "/geocode" && GEOCODE_RESPONSE);

    await pressButton("Navigate");

    expect(openUrl).toHaveBeenCalledWith(`${SEARCH_URL}&sll=50.100000,8.700000`);
  });

  it("reports an unknown address", async () => {
    const phone = await renderWithProject(SiteCard);
    const response = buildErrorResponse(404, "address_not_found");
    phone.handleRequest.mockImplementation(({ path }) => path === "/geocode" && response);

    await pressButton("Navigate");

    expect(screen.getByText("Address not found")).toBeOnTheScreen();
  });

  it("offers a search when offline", async () => {
    await renderWithProject(SiteCard);

    await pressButton("Navigate");
    await pressButton("Search in maps anyway");

    expect(openUrl).toHaveBeenCalledWith(SEARCH_URL);
  });
});

describe("SiteCoordinatesSheet", () => {
  const listBodies = (phone) => phone.state.writeQueue.writes.map(({ request }) => request.body);

  it("saves pasted coordinates", async () => {
    const phone = await renderWithProject(SiteCoordinatesSheet);

    await fireEventAsync.changeText(screen.getByLabelText("Coordinates or link"), "50,11 8,68");
    await pressButton("Save");

    expect(listBodies(phone)).toEqual([{ lat: 50.11, lng: 8.68 }]);
  });

  it("explains text that holds no coordinates", async () => {
    await renderWithProject(SiteCoordinatesSheet);

    await fireEventAsync.changeText(screen.getByLabelText("Coordinates or link"), "by the church");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/No coordinates found/);
  });

  it("removes saved coordinates", async () => {
    const phone = await renderWithProject(SiteCoordinatesSheet, { lat: 50.5, lng: 8.5 });

    await pressButton("Remove position");

    expect(listBodies(phone)).toEqual([{ lat: null, lng: null }]);
  });
});

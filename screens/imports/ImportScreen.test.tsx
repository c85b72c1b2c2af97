import { screen } from "@testing-library/react-native";

import { ImportScreen } from "./ImportScreen";
import { renderScreen } from "../../test/renderScreen";

it("says offline that importing needs a connection", async () => {
  await renderScreen(ImportScreen, { params: { target: "contacts" } });

  expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
});

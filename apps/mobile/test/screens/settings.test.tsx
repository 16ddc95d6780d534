import { fireEvent, screen } from "expo-router/testing-library";

import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredState } from "../support/testServices";

test("a changed setting is stored", async () => {
  const services = createTestServices();
  await renderApp(services);
  fireEvent.press(await screen.findByLabelText("Settings"));
  fireEvent.press(await screen.findByLabelText("Increase Points to win"));
  await screen.findByDisplayValue("12");
  expect((await readStoredState(services)).settings.defaultPointsToWin).toBe(12);
});

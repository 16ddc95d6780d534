import { fireEvent, screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { paths } from "../../src/navigation/paths";
import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredState } from "../support/testServices";

test("a group is created, and its player is added, changed, edited and deleted", async () => {
  const services = createTestServices();
  await renderApp(services, paths.newGroup);
  fireEvent.changeText(await screen.findByLabelText("Group name"), "5B");
  fireEvent.press(screen.getByLabelText("Create group"));
  fireEvent.press(await screen.findByLabelText("Add player"));
  fireEvent.changeText(await screen.findByLabelText("First name"), "Léa");
  fireEvent.press(screen.getByLabelText("Add"));
  await screen.findByText("Léa added · 1 player");
  fireEvent.press(screen.getByLabelText("Done"));

  const levelButton = await screen.findByLabelText("Level of Léa: 2");
  fireEvent.press(levelButton);
  fireEvent.press(levelButton);
  await screen.findByLabelText("Level of Léa: 4");

  fireEvent.press(screen.getByLabelText("Edit Léa"));
  fireEvent.changeText(await screen.findByLabelText("Last name"), "Martin");
  fireEvent.press(screen.getByLabelText("Save"));
  fireEvent.press(await screen.findByLabelText("Edit Léa Martin"));
  fireEvent.press(await screen.findByLabelText("Delete player"));
  fireEvent.press(await screen.findByLabelText("Delete"));
  await screen.findByText("No players yet");
  expect((await readStoredState(services)).groups[0].players).toMatchObject([
    { firstName: "", deleted: true }
  ]);
});

test("a group is renamed and deleted", async () => {
  const group = createClass();
  const services = createTestServices([group]);
  await renderApp(services, paths.toGroup(group.id));
  fireEvent.press(await screen.findByLabelText("Play and results"));
  await screen.findByText("Finished tournaments");
  fireEvent.press(screen.getByLabelText("Edit group"));
  fireEvent.changeText(await screen.findByLabelText("Group name"), "4C");
  fireEvent.press(screen.getByLabelText("Save"));
  fireEvent.press(await screen.findByRole("button", { name: "Edit group" }));
  fireEvent.press(await screen.findByLabelText("Delete group"));
  fireEvent.press(await screen.findByLabelText("Delete"));
  await screen.findByText("4C deleted");
  expect((await readStoredState(services)).groups).toEqual([]);
});

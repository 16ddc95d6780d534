import { act, fireEvent, screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { paths } from "../../src/navigation/paths";
import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

async function pickFile(services, pickedFile) {
  services.files.pickFile.mockResolvedValueOnce(pickedFile);
  const button = await screen.findByLabelText("Choose a CSV file");
  await act(async () => fireEvent.press(button));
}

test("a cancelled pick does nothing, and an oversized file is not read", async () => {
  const services = createTestServices();
  await renderApp(services, paths.toImportExport());
  await pickFile(services, undefined);
  expect(services.haptics.signalRefusal).not.toHaveBeenCalled();

  const readBytes = jest.fn();
  await pickFile(services, { fileName: "school.csv", byteCount: 2_000_001, readBytes });
  await screen.findByText(/2 MB at most/);
  expect(readBytes).not.toHaveBeenCalled();
});

test("a Latin-1 file becomes a new group in one write, and its cached copy is deleted", async () => {
  const services = createTestServices();
  const bytes = Uint8Array.from("Nom;Prénom;Surnom\nMARTIN;Léonie;Léa\nDURAND;;", (character) =>
    character.charCodeAt(0)
  );
  await renderApp(services, paths.toImportExport());
  await pickFile(services, { fileName: "5B.csv", byteCount: bytes.length, readBytes: async () => bytes });
  expect(services.files.clearCache).toHaveBeenCalled();

  const writeSpy = jest.spyOn(services.store, "set");
  fireEvent.press(await screen.findByLabelText("First name: Prénom"));
  fireEvent.press(await screen.findByLabelText("Surnom, Léa"));
  fireEvent.press(await screen.findByLabelText("Preview"));
  await screen.findByText("Line 3 skipped: DURAND");
  fireEvent.changeText(screen.getByLabelText("New group name"), "5B");
  fireEvent.press(screen.getByLabelText("Import 1 player"));
  await screen.findByLabelText("Edit Léa MARTIN");
  expect(writeSpy).toHaveBeenCalledTimes(1);
});

test("the Paste button reads the clipboard, and says when it is empty", async () => {
  const group = createClass({ playerCount: 0 });
  const services = createTestServices([group]);
  await renderApp(services, paths.toPasteList(group.id));
  fireEvent.press(await screen.findByLabelText("Paste"));
  await screen.findByText(/Nothing could be read from the clipboard/);

  services.clipboard.readText.mockResolvedValue("MARTIN Léa F 3\nDIALLO Noé");
  fireEvent.press(screen.getByLabelText("Paste"));
  fireEvent.press(await screen.findByLabelText("Add 2 players"));
  expect(await screen.findByLabelText("Level of Léa MARTIN: 3")).toBeOnTheScreen();
});

test("a doubtful title starts unticked, and the players of one line are ticked one by one", async () => {
  const group = createClass({ playerCount: 0 });
  const services = createTestServices([group]);
  services.clipboard.readText.mockResolvedValue("Les Aigles\nMARTIN Léa, DIALLO Noé\nPETIT Zoé F 3 Tom");
  await renderApp(services, paths.toPasteList(group.id));
  fireEvent.press(await screen.findByLabelText("Paste"));
  await screen.findByLabelText("Add 3 players");
  expect(screen.getByLabelText(/^Les Aigles.*Tick it if it is/)).not.toBeChecked();
  expect(screen.getByText(/Read as several players: line 2/)).toBeOnTheScreen();
  expect(screen.getByText(/“Tom” is left out/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText(/^Noé DIALLO/));
  expect(screen.getByLabelText("Add 2 players")).toBeOnTheScreen();
});

import { listTournaments } from "@classcourt/domain";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { addTournament } from "../../../../dev/demo/createTournament";
import { StorageFull } from "../../src/storage/Store";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredGroup } from "../support/testServices";

async function openFirstMatch(options = {}) {
  const group = addTournament(createClass({ playerCount: 4 }), options);
  const services = createTestServices([group]);
  await renderApp(services, `/tournaments/${group.tournamentEntries[0].id}`);
  await pressControl(/^Pool A(,|$)/);
  await pressControl(/^Pool A: /);
  return services;
}

async function readTournament(services) {
  return listTournaments(await readStoredGroup(services))[0];
}

test("a refusal and a validation each give their haptic feedback, and Undo removes the result", async () => {
  const services = await openFirstMatch();
  for (const label of ["Show the keypad", "9", "Next score", "7", "Validate"]) await pressControl(label);
  expect(screen.getByText("The winner needs at least 11 points")).toBeOnTheScreen();
  expect(services.haptics.signalRefusal).toHaveBeenCalledTimes(1);
  for (const label of ["Show the losing scores", /loses with 7$/, "Validate"]) await pressControl(label);
  expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  expect((await readTournament(services)).results).toMatchObject([{ outcome: { scoreA: 7, scoreB: 11 } }]);
  await pressControl("Undo");
  expect((await readTournament(services)).results).toEqual([]);
});

test("stepper taps show at once and share one write behind a slow write that fails", async () => {
  const services = await openFirstMatch();
  let rejectWrite;
  const setSpy = jest
    .spyOn(services.store, "set")
    .mockImplementationOnce(() => new Promise((_, reject) => (rejectWrite = reject)));
  for (let tapCount = 0; tapCount < 5; tapCount++) await pressControl(/^Add a point/);
  expect(screen.getByLabelText(/^Score of .+: 5$/)).toBeOnTheScreen();
  await act(async () => rejectWrite(new StorageFull()));
  expect(setSpy).toHaveBeenCalledTimes(2);
  expect(Object.values((await readTournament(services)).liveScores)).toEqual([{ scoreA: 5, scoreB: 0 }]);
  expect(screen.queryByText(/^Storage full/)).toBeNull();
  await pressControl("Close");
  expect(screen.queryByText("Discard your changes?")).toBeNull();
});

test("two presses of Validate write once, and an absent player can be brought back", async () => {
  const services = await openFirstMatch();
  const setSpy = jest.spyOn(services.store, "set");
  await pressControl(/^Absent: /);
  const button = screen.getByLabelText("Validate");
  await act(async () => {
    for (const pageX of [200, 204]) fireEvent.press(button, { nativeEvent: { pageX, pageY: 700 } });
  });
  expect(setSpy).toHaveBeenCalledTimes(1);
  expect((await readTournament(services)).withdrawnPlayerIds).toHaveLength(1);
  await pressControl(/^Pool A: .+ absent/);
  await pressControl(/^Bring .+ back$/);
  expect(await readTournament(services)).toMatchObject({ withdrawnPlayerIds: [], results: [] });
});

test("clearing a pool result after the final warns, and lists the final", async () => {
  const services = await openFirstMatch({ resultCount: Infinity });
  await pressControl("Clear result");
  expect(screen.getByText(/^Final\s.+ wins /)).toBeOnTheScreen();
  expect((await readTournament(services)).results).toHaveLength(7);
  await pressControl("Discard 1 result");
  expect((await readTournament(services)).results).toHaveLength(5);
});

import { getPlayerNames, listTournaments, setAttendance } from "@classcourt/domain";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { addTournament, addTournamentPair, HEAVIEST_FORMULA } from "../../../../dev/demo/createTournament";
import { pressControl, pressElement } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredGroup } from "../support/testServices";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined)
}));

const EARLIER_TIMESTAMP = "2027-01-04T09:00:00.000Z";

async function renderBoard(group) {
  const services = createTestServices([group]);
  await renderApp(services, `/tournaments/${group.tournamentEntries[0].id}`);
  return services;
}

test.each([
  { format: "round robin", playerCount: 4, matchCount: 6, positions: [1, 2, 3, 4] },
  { format: "bracket", playerCount: 9, matchCount: 9, positions: [1, 2, 3, 4, 5, 5, 5, 5, 9] }
])("a quick $format is started and played to its ranking", async ({ playerCount, matchCount, positions }) => {
  const services = createTestServices([createClass({ playerCount })]);
  await renderApp(services);
  jest.clearAllMocks();
  await pressControl(/^Quick tournament/);
  await pressControl("Start");
  for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) {
    if (screen.queryByLabelText(/^Continue in /)) await pressControl(/^Continue in /);
    await pressElement((await screen.findAllByTestId("match-ready"))[0]);
    await pressElement((await screen.findAllByLabelText(/loses with 7$/))[1]);
    await pressControl("Validate");
  }

  await screen.findByLabelText(/^Podium: /);
  expect(screen.getPathname()).toMatch(/\/ranking$/);
  const group = await readStoredGroup(services);
  const [{ finalRanking }] = listTournaments(group);
  expect(finalRanking.map(({ position }) => position)).toEqual(positions);
  expect(
    screen.getAllByTestId("position-row").map((row) => row.props.accessibilityLabel.split(", ")[1])
  ).toEqual(finalRanking.map(({ playerId }) => getPlayerNames(group.players).getFullName(playerId)));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("every tab of a final phase shows its content", async () => {
  await renderBoard(addTournament(createClass(), { formula: HEAVIEST_FORMULA, resultCount: Infinity }));
  for (const [controlLabel, contentLabel] of [
    ["Earlier rounds", /^Play-in: /],
    ["Consolation", /^Consolation final: /],
    ["Repechage", /^Repechage match: /],
    ["Placement", /^3rd place: /],
    ["Positions", /^12th, /],
    ["Pool C", /^Rank 4, /],
    ["How standings work", "Close"]
  ]) {
    await pressControl(controlLabel);
    expect(await screen.findByLabelText(contentLabel)).toBeOnTheScreen();
  }
});

test("the options change the attendance, name and status of one side, then delete it", async () => {
  const group = createClass({ playerCount: 9 });
  const services = await renderBoard(
    addTournamentPair(setAttendance(group, [group.players[0].id], EARLIER_TIMESTAMP), {
      createdAt: EARLIER_TIMESTAMP,
      courtNumbers: [1, 2]
    })
  );
  for (const label of [
    "New day: take attendance",
    "Noé B.",
    "Save attendance",
    "Options",
    "Late arrival",
    "Add Léa M.",
    "Options",
    "Rename"
  ])
    await pressControl(label);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Tournament name"), "Hawks"));
  for (const label of ["Save", "Options", /^Finish now,/]) await pressControl(label);
  await act(async () => fireEvent.changeText(screen.getAllByLabelText(/^Current score of /)[0], "6"));
  await pressControl("Finish with this ranking");
  await screen.findByLabelText(/^Podium: /);

  const [finishedSide] = listTournaments(await readStoredGroup(services));
  expect(finishedSide).toMatchObject({
    name: "Hawks",
    status: "done",
    withdrawnPlayerIds: [group.players[1].id]
  });
  expect(finishedSide.entrants.at(-1).playerId).toBe(group.players[0].id);
  expect(finishedSide.results.at(-1).outcome).toEqual({ scoreA: 6, scoreB: 0 });

  for (const label of ["Match board", "Options", /^Reopen,/]) await pressControl(label);
  await screen.findByLabelText(/^Hawks, \d+% /);
  for (const label of ["Options", "Delete", "Delete"]) await pressControl(label);
  const { tournamentEntries } = await readStoredGroup(services);
  expect(tournamentEntries).toMatchObject([{ name: "Blue" }]);
  expect(screen.getPathname()).toBe(`/tournaments/${tournamentEntries[0].id}`);
});

import { listTournaments } from "@classcourt/domain";
import { act, fireEvent, screen, waitFor, within } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { createClass } from "../../../../dev/demo/createClass";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredGroup } from "../support/testServices";

async function readGroupAfterStart(services) {
  await waitFor(() => expect(screen.getPathname()).toMatch(/^\/tournaments\//));
  return readStoredGroup(services);
}

test("quick setup stores the attendance, the points and the courts", async () => {
  const services = createTestServices([createClass({ playerCount: 9 })]);
  await renderApp(services, "/setup/quick");
  await screen.findByText("Single elimination");
  await pressControl("Léa M.");
  await screen.findByText("Round robin");
  await pressControl("Increase Points to win");
  await pressControl("Increase Courts");
  await screen.findByLabelText("28 matches");
  await pressControl("Start");

  const group = await readGroupAfterStart(services);
  expect(group.players.filter(({ absent }) => absent)).toMatchObject([{ firstName: "Léa" }]);
  expect(listTournaments(group)).toMatchObject([
    { name: "Badminton 8 Jan", scoring: { pointsToWin: 12 }, courtPlan: { courtNumbers: [1] } }
  ]);
});

test("the wizard generates a pair with the pools that were edited by tapping", async () => {
  const services = createTestServices([createClass({ playerCount: 14 })]);
  await renderApp(services, "/setup/full");
  await pressControl("By gender");
  await act(async () => fireEvent.changeText(screen.getByLabelText("First tournament's name"), "Hawks"));
  for (const option of [/^Random,/, /^1 per pool,/, /^Consolation,/, "Time limit"]) {
    await pressControl("Next");
    await pressControl(option);
  }
  await pressControl("Preview");
  const [row] = within(await screen.findByLabelText("Pool A, Hawks")).getAllByRole("checkbox");
  fireEvent.press(row);
  await pressControl("Move here, Pool B");
  await pressControl("Generate");

  const [first, second] = listTournaments(await readGroupAfterStart(services));
  expect(first.pools.map(({ playerIds }) => playerIds.length)).toEqual([3, 4]);
  expect(second).toMatchObject({
    name: "Boys 8 Jan",
    linkedTournamentId: first.id,
    formula: { seeding: "random", qualifiersPerPool: 1, consolation: true },
    scoring: { timeLimitMin: 4 }
  });
});

if (Platform.OS === "android") {
  test("the hardware back button returns to the previous step and keeps the choices", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp(createTestServices([createClass()]), "/setup/full");
    await pressControl("Léa M.");
    await pressControl("Skip to preview");
    const [, handleBack] = addListener.mock.lastCall;
    await act(async () => expect(handleBack()).toBe(true));
    expect(screen.getByLabelText("Léa M.")).not.toBeChecked();
  });
}

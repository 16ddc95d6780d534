import { listMatches, listTournaments } from "@classcourt/domain";

import { createClass } from "../../../../dev/demo/createClass";
import { addTournament } from "../../../../dev/demo/createTournament";
import { saveLiveScore, saveMatchResult } from "../../src/state/resultCommands";
import { saveNewPlayers } from "../../src/state/rosterCommands";
import { createTestServices, readAppData, startApp } from "../support/testServices";

const group = addTournament(createClass());
const [tournament] = listTournaments(group);
const matches = listMatches(tournament);

/** Each write takes less time than the one before, so unordered writes would finish in reverse. */
async function startSlowApp() {
  const services = createTestServices([group]);
  const { set } = services.store;
  let delayMs = 30;
  services.store.set = jest.fn(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, Math.max(1, delayMs--)));
    await set(key, value);
  });
  return startApp(services);
}

test("rapid commands on a slow Store each apply once, in order", async () => {
  const app = await startSlowApp();
  const firstNames = matches.map((_, index) => `Player ${index}`);
  const writes = matches.flatMap((match, index) => [
    saveMatchResult(app, tournament, match, { result: { scoreA: 11, scoreB: index % 11 }, absentSides: [] }),
    saveNewPlayers(app, group.id, [{ firstName: firstNames[index], lastName: "", gender: "X", level: 2 }])
  ]);
  expect(app.state.getState().pendingWriteCount).toBe(writes.length);
  expect(app.state.getState().groups[0].players).toHaveLength(12);
  await Promise.all(writes);

  const [savedGroup] = app.state.getState().groups;
  expect(savedGroup.players.slice(12).map(({ firstName }) => firstName)).toEqual(firstNames);
  expect(listTournaments(savedGroup)[0].results.map(({ matchId }) => matchId)).toEqual(
    matches.map(({ id }) => id)
  );
  expect(app.state.getState().pendingWriteCount).toBe(0);
  expect(readAppData(await startApp(app.services))).toEqual(readAppData(app));
});

test("waiting live scores coalesce into the newest, without overtaking another match's", async () => {
  const app = await startSlowApp();
  const taps = [
    [0, 1],
    [0, 2],
    [0, 3],
    [1, 1],
    [0, 4],
    [0, 5]
  ];
  await Promise.all(
    taps.map(([index, scoreA]) => saveLiveScore(app, tournament, matches[index].id, { scoreA, scoreB: 0 }))
  );
  expect(app.services.store.set).toHaveBeenCalledTimes(3);
  expect(listTournaments(app.state.getState().groups[0])[0].liveScores).toEqual({
    [matches[0].id]: { scoreA: 5, scoreB: 0 },
    [matches[1].id]: { scoreA: 1, scoreB: 0 }
  });
});

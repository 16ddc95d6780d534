import { listRankedPlayerIds } from "@classcourt/domain";
import { screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredGroup } from "../support/testServices";

test("a ladder is ordered, a timed challenge is left open, scored, found in the history and undone", async () => {
  const group = createClass({ playerCount: 4 });
  const services = createTestServices([group]);
  const readGroup = () => readStoredGroup(services);
  const getOrder = (...indexes) => indexes.map((index) => listRankedPlayerIds(group)[index]);
  await renderApp(services, "/challenges");

  for (const label of [/^Starting order,/, /^By hand/, /^Rank 4,/, /^Rank 1,/, "Done"])
    await pressControl(label);
  for (const label of ["Scoring", "Time limit", "Save"]) await pressControl(label);
  for (const label of [/^Rank 3,/, /^Rank 4,/]) await pressControl(label);
  expect(services.haptics.signalRefusal).toHaveBeenCalledTimes(1);
  for (const label of [/^Rank 1,/, "Leave open", /^Court 1,/, "5", "Validate"]) await pressControl(label);
  expect(await readGroup()).toMatchObject({
    ladder: { rankedPlayerIds: getOrder(1, 0, 3, 2), openChallenges: [] },
    lastResultAt: services.clock.getNow().toISOString()
  });

  for (const label of ["History", "Filter: All players", "Léa M."]) await pressControl(label);
  expect(screen.getByText("Today")).toBeOnTheScreen();
  for (const label of [/ challenged /, "Undo result", "Undo result"]) await pressControl(label);
  expect(await readGroup()).toMatchObject({
    ladder: { rankedPlayerIds: getOrder(3, 0, 1, 2) },
    challenges: []
  });
});

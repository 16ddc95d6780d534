import { fireEvent, screen } from "expo-router/testing-library";

import {
  addRankedPair,
  addRankedSessions,
  createCycleGroup,
  CYCLE_ID
} from "../../../../packages/domain/test/support/cycles";
import { paths } from "../../src/navigation/paths";
import { pressElement } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredState } from "../support/testServices";

const pairGroup = addRankedPair(createCycleGroup(6), "level", ["p3", "p2", "p1"], ["p6", "p5", "p4"]);

async function pressControls(...labels) {
  for (const label of labels) await pressElement((await screen.findAllByLabelText(label)).at(-1));
}

test("a cycle is created, given a session, used for levels and deleted", async () => {
  const services = createTestServices([pairGroup]);
  await renderApp(services, paths.toCycles());
  await pressControls("New cycle", /^End date/, "Next month", "15 Feb 2027", "Create cycle");
  await screen.findByText(/– 15 Feb 2027$/);
  await pressControls("Add sessions", /^Lesson upper \+ Lesson lower/, "Add 1 session");
  await screen.findByLabelText(/^Rank 4, First6 LAST6, .*Points 55/);
  await pressControls("Update levels from this ranking", /^Update \d levels/);
  await screen.findByText(/levels updated$/);
  await pressControls("How the ranking works", "Close", "Edit cycle", "Delete cycle", "Delete");
  await screen.findByText("Badminton cycle deleted");
  const [group] = (await readStoredState(services)).groups;
  expect(group.players.map(({ level }) => level)).toEqual([3, 4, 4, 1, 2, 2]);
  expect(group.cycles).toEqual(pairGroup.cycles);
});

test("a pair is added from its final ranking, then removed", async () => {
  const services = createTestServices([pairGroup]);
  await renderApp(services, paths.toRanking("upper"));
  await pressControls("Add to cycle", /^Each tournament by itself/, "Add to this cycle", "ATP ranking");
  await screen.findByLabelText(/^Rank 1, First6 LAST6, .*Points 100/);
  await pressControls("Sessions", "Remove session 1", "Remove");
  await screen.findByText("No ranking yet");
  expect((await readStoredState(services)).groups[0].cycles[0].tournamentIds).toEqual([]);
});

test("an edited ATP scale is stored", async () => {
  const services = createTestServices();
  await renderApp(services, paths.settings);
  await pressControls("Edit scale", "Remove last");
  fireEvent.changeText(screen.getByLabelText("Points for 1st"), "120");
  await pressControls("Save scale");
  await screen.findByLabelText("1st 120");
  expect((await readStoredState(services)).settings.atpScale).toEqual([120, 80, 65, 55, 45, 40, 35]);
});

test("the group table opens a player's statistics in its scope", async () => {
  const group = addRankedSessions(createCycleGroup(3), ["p1", "p2", "p3"], ["p3", "p2"]);
  await renderApp(createTestServices([group]), paths.toGroupStats(group.id));
  await pressControls("Winter", "Sort", "Points for", /^First1 LAST1, .*Points for 22/);
  await screen.findByLabelText("2 Jan 2027: missed");
  expect(screen).toHaveSearchParams({ groupId: group.id, playerId: "p1", cycleId: CYCLE_ID });
  await screen.findByLabelText("Round robin: beat First2 LAST2, 11–5");
  await pressControls("One tournament", /^Lesson t1, 1 Jan/);
  await screen.findByLabelText("Finish 1st of 3");
});

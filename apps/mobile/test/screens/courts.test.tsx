import { listCourtNumbers, listTournaments } from "@classcourt/domain";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { createClass } from "../../../../dev/demo/createClass";
import { addTournamentPair } from "../../../../dev/demo/createTournament";
import { LESSON_TIMESTAMP } from "../../../../dev/demo/lessonTimestamp";
import { paths } from "../../src/navigation/paths";
import { pressControl } from "../support/pressControl";
import { renderApp } from "../support/renderApp";
import { createTestServices, readStoredState } from "../support/testServices";

async function openBoard() {
  const group = addTournamentPair(createClass({ playerCount: 16 }), {
    courtNumbers: listCourtNumbers(3),
    scoring: { timeLimitMin: 2 }
  });
  let nowMs = Date.parse(LESSON_TIMESTAMP);
  const services = createTestServices([group], { clock: { getNow: () => new Date(nowMs) } });
  await renderApp(services, paths.toBoard(group.tournamentEntries[0].id));
  /** Moves the clock in one jump, as a suspended app sees it. */
  function advanceClock(secondCount) {
    nowMs += secondCount * 1000;
    return act(() => jest.advanceTimersByTimeAsync(500));
  }
  return { services, advanceClock };
}

test("a match is moved, and the court settings are stored", async () => {
  const { services } = await openBoard();
  await pressControl("Move the match on court 1");
  await pressControl(/^Move to court 2/);
  await screen.findByText("Match moved");
  await pressControl("Court settings");
  await pressControl("Increase Courts");
  await pressControl(/^Referees/);
  await pressControl("Save");
  await screen.findByLabelText(/^Court 4: .*Blue.*referee/);
  const [group] = (await readStoredState(services)).groups;
  expect(listTournaments(group).map(({ courtPlan }) => String(courtPlan.courtNumbers))).toEqual([
    "1,2",
    "3,4"
  ]);
});

test("a player is found, and their score sheet opens", async () => {
  await openBoard();
  await pressControl("Find a player");
  fireEvent.changeText(await screen.findByLabelText("Search by name"), "lea");
  await pressControl("Léa M.");
  await pressControl("Enter the score");
  expect(await screen.findByLabelText(/^Score of Léa M\./)).toBeTruthy();
});

test("the alarm sounds once with the display open, and not long after its deadline", async () => {
  const { services, advanceClock } = await openBoard();
  await pressControl("Start timer");
  await pressControl("Gym display");
  await screen.findByText("Standings");
  await advanceClock(119);
  await screen.findByText("0:01");
  expect(services.alarm.playAlarm).not.toHaveBeenCalled();
  await advanceClock(1);
  await advanceClock(1);
  expect(services.alarm.playAlarm).toHaveBeenCalledTimes(1);

  await pressControl("Restart timer");
  await advanceClock(600);
  await screen.findByText("Time is up");
  expect(services.alarm.playAlarm).toHaveBeenCalledTimes(1);
});

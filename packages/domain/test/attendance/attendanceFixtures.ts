import { putTournament, setAttendance, splitPlayers } from "../../src";
import { CREATED_AT, createPlayers, createTestGroup } from "../support/players";
import { getJanuaryTimestamp } from "../support/timestamps";
import { createFormula, drawTestTournament } from "../support/tournaments";

export const NEXT_WEEK = getJanuaryTimestamp(11);
export const EVERYONE_PRESENT = { absentPlayerIds: [], refereeOnlyIds: [] };

function createAttendedGroup(playerCount, absentIds) {
  return setAttendance(createTestGroup(createPlayers(playerCount)), absentIds, CREATED_AT);
}

/** A group with the tournament "tournament", drawn without `absentIds`. */
export function createLesson(playerCount, absentIds = []) {
  const group = createAttendedGroup(playerCount, absentIds);
  return putTournament(group, drawTestTournament(0, createFormula(), { players: group.players }));
}

/** A group with the linked tournaments "side0" and "side1", drawn without `absentIds`. */
export function createPairLesson(playerCount, criterion, absentIds = []) {
  const group = createAttendedGroup(playerCount, absentIds);
  return splitPlayers(group.players, criterion)
    .map((players, sideIndex) =>
      drawTestTournament(0, createFormula(), {
        id: `side${sideIndex}`,
        linkedTournamentId: `side${1 - sideIndex}`,
        split: { criterion, sideIndex },
        players
      })
    )
    .reduce(putTournament, group);
}

export function listAbsentIds({ players }) {
  return players.filter(({ absent }) => absent).map(({ id }) => id);
}

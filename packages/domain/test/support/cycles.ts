import { addCycle, addCycleSession, findCycle, getAtpTable, putTournament } from "../../src";
import { SIDE_IDS } from "./courts";
import { createPlayers, createTestGroup } from "./players";
import { getJanuaryTimestamp } from "./timestamps";
import { drawTestTournament, playToRanking, QUICK_FORMULA } from "./tournaments";

export const CYCLE_ID = "cycle";

/** Players p1 to p<playerCount>, and an empty open-ended cycle that starts on 1 January 2027. */
export function createCycleGroup(playerCount, atpScale?) {
  const input = { name: "Winter", startDate: "2027-01-01" };
  return addCycle(createTestGroup(createPlayers(playerCount)), CYCLE_ID, input, atpScale);
}

/** Adds a finished quick tournament in which each of `rankedIds` beats the later ones 11–5. */
export function addRankedTournament(group, id, rankedIds, overrides = {}) {
  const tournament = drawTestTournament(0, QUICK_FORMULA, {
    id,
    name: `Lesson ${id}`,
    createdAt: getJanuaryTimestamp(group.tournamentEntries.length + 1),
    players: group.players.filter((player) => rankedIds.includes(player.id)),
    ...overrides
  });
  return putTournament(group, playToRanking(tournament, rankedIds));
}

/** Adds the finished pair "upper" and "lower". */
export function addRankedPair(group, criterion, ...rankings) {
  return SIDE_IDS.reduce(
    (nextGroup, id, sideIndex) =>
      addRankedTournament(nextGroup, id, rankings[sideIndex], {
        linkedTournamentId: SIDE_IDS[1 - sideIndex],
        split: { criterion, sideIndex }
      }),
    group
  );
}

/** A cycle whose only session is a pair, ranked p1 to p3 and p4 to p6. */
export function createPairCycle(criterion, pairScale?) {
  const group = addRankedPair(createCycleGroup(6), criterion, ["p1", "p2", "p3"], ["p4", "p5", "p6"]);
  return addCycleSession(group, CYCLE_ID, "upper", pairScale);
}

/** Adds one session per ranking to the cycle, as tournaments t1, t2 and so on. */
export function addRankedSessions(group, ...rankings) {
  return rankings.reduce((nextGroup, rankedIds) => {
    const id = `t${nextGroup.tournamentEntries.length + 1}`;
    return addCycleSession(addRankedTournament(nextGroup, id, rankedIds), CYCLE_ID, id);
  }, group);
}

export function getTestTable(group, basis?) {
  return getAtpTable(group, findCycle(group, CYCLE_ID), basis);
}

/** "rank playerId totalPoints" for each row. */
export function formatTableRows(group, basis?) {
  return getTestTable(group, basis).rows.map(
    ({ rank, player, totalPoints }) => `${rank} ${player.id} ${totalPoints}`
  );
}

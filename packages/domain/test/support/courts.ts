import { getTournament, listBookings, listCourtNumbers, putTournament, recordResult } from "../../src";
import { createPlayers, createTestGroup } from "./players";
import { createFormula, drawTestTournament, getDefaultResult } from "./tournaments";

export const SIDE_IDS = ["upper", "lower"];

export function drawOnCourts(playerCount, courtCount, overrides = {}) {
  return drawTestTournament(playerCount, createFormula(), {
    courtNumbers: listCourtNumbers(courtCount),
    ...overrides
  });
}

/** A group with two linked sides of `sidePlayerCount`, and two more players who are in neither. */
export function createPairGroup(sidePlayerCount, courtNumbersBySide, getOverrides = (_sideIndex) => ({})) {
  const players = createPlayers(2 * sidePlayerCount + 2);
  return SIDE_IDS.map((id, sideIndex) =>
    drawTestTournament(0, createFormula(), {
      id,
      players: players.slice(sideIndex * sidePlayerCount, (sideIndex + 1) * sidePlayerCount),
      courtNumbers: courtNumbersBySide[sideIndex],
      linkedTournamentId: SIDE_IDS[1 - sideIndex],
      split: { criterion: "level", sideIndex },
      ...getOverrides(sideIndex)
    })
  ).reduce(putTournament, createTestGroup(players));
}

export function getSides(group) {
  return SIDE_IDS.map((id) => getTournament(group, id));
}

export function findBooking(tournament, court) {
  return listBookings(tournament).find((booking) => booking.court === court);
}

export function listPlayerIds({ playerAId, playerBId }) {
  return [playerAId, playerBId];
}

export function playCourt(tournament, court, getResult = getDefaultResult) {
  const { match } = findBooking(tournament, court);
  return recordResult(tournament, match.id, getResult(match, tournament)).tournament;
}

/** Enters the result of every match on court, one by one, as a teacher does. */
export function playRotation(tournament, getResult = getDefaultResult) {
  return listBookings(tournament).reduce(
    (current, { court }) => playCourt(current, court, getResult),
    tournament
  );
}

import {
  listMatches,
  listRankedPlayerIds,
  listTournaments,
  putOpenChallenge,
  putTournament,
  setLiveScore,
  withdrawPlayers,
  type Group
} from "@classcourt/domain";

import { createClass } from "../../../dev/demo/createClass";
import { addChallenges, addFinishedCycle, COURT_NUMBERS } from "../../../dev/demo/createHistory";
import {
  addTournament,
  addTournamentPair,
  HEAVIEST_FORMULA,
  type TournamentOptions
} from "../../../dev/demo/createTournament";

/** 30 players with long names, which is the worst case for a layout. */
export const rosterGroup = createClass({ playerCount: 30, hasLongNames: true });

export const emptyGroup = createClass({ name: "6C", activity: "", playerCount: 0 }, 1);

/** A cycle of five sessions, 30 scored challenges and an open one. */
export function createHistoryGroup(): Group {
  const group = addChallenges(addFinishedCycle(rosterGroup, 5), 30);
  const [defenderId, challengerId] = listRankedPlayerIds(group);
  return putOpenChallenge(group, {
    id: "open",
    challengerId,
    defenderId,
    liveScore: { scoreA: 4, scoreB: 2 }
  });
}

/** A tournament with every phase. The last two players are not entered. */
export function createTournamentGroup(options: TournamentOptions): Group {
  return addTournament(rosterGroup, {
    name: "Winter cup",
    formula: HEAVIEST_FORMULA,
    players: rosterGroup.players.slice(0, -2),
    ...options
  });
}

/** A tournament from an earlier day, in which the first player of pool A has withdrawn. */
export function createResumedGroup(): Group {
  const group = createTournamentGroup({ createdAt: "2026-09-08T08:00:00.000Z" });
  const [tournament] = listTournaments(group);
  return putTournament(group, withdrawPlayers(tournament, [tournament.pools[0].playerIds[0]]).tournament);
}

/** A linked pair on seven courts, with referees and a live score on court 1. */
export function createPairGroup(options: TournamentOptions = {}): Group {
  const group = addTournamentPair(rosterGroup, {
    courtNumbers: COURT_NUMBERS,
    hasReferees: true,
    resultCount: 8,
    ...options
  });
  const [tournament] = listTournaments(group);
  const match = listMatches(tournament).find(({ court, status }) => court === 1 && status === "ready");
  return match ? putTournament(group, setLiveScore(tournament, match.id, { scoreA: 10, scoreB: 7 })) : group;
}

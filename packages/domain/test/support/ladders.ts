import { listRankedPlayerIds, recordChallenge, setStartingOrder } from "../../src";
import { CREATED_AT, createPlayers, createTestGroup } from "./players";

export const CHALLENGER_WIN = { scoreA: 11, scoreB: 7 };
export const DEFENDER_WIN = { scoreA: 7, scoreB: 11 };

/** Player p<n> has rank n. */
export function createLadderGroup(playerCount = 8) {
  const players = createPlayers(playerCount);
  return setStartingOrder(createTestGroup(players), {
    kind: "explicit",
    playerIds: players.map(({ id }) => id)
  });
}

/** The id is "<challengerId>-<defenderId>". */
export function createPair(challengerId, defenderId) {
  return { id: `${challengerId}-${defenderId}`, challengerId, defenderId };
}

export function playChallenge(group, challengerId, defenderId, score = CHALLENGER_WIN, date = CREATED_AT) {
  return recordChallenge(group, { ...createPair(challengerId, defenderId), ...score, date });
}

export function patchPlayer(group, playerId, changes) {
  return {
    ...group,
    players: group.players.map((player) => (player.id === playerId ? { ...player, ...changes } : player))
  };
}

export function formatOrder(group) {
  return listRankedPlayerIds(group).join(" ");
}

import assert from "node:assert/strict";

import {
  decodeTournament,
  encodeTournamentBody,
  getFinalRanking,
  getTournamentProgress,
  listMatches,
  listReadyMatches
} from "../../src";
import { hasPlayer, listRoundMatches } from "../support/tournaments";

export function toJsonValue(value) {
  return JSON.parse(JSON.stringify(value));
}

function listPlayerIds(matches) {
  return matches.flatMap(({ playerAId, playerBId }) => [playerAId, playerBId]);
}

function assertUnique(items, message) {
  assert.equal(new Set(items).size, items.length, message);
}

function assertSamePoolRule(tournament) {
  if (tournament.pools.length < 2) return;
  for (const match of listRoundMatches(tournament, "main", 1)) {
    const pool = tournament.pools.find(({ playerIds }) => playerIds.includes(match.playerAId));
    assert.ok(!pool.playerIds.includes(match.playerBId), `${match.id} pairs two players of one pool`);
  }
}

function assertRematchRule(tournament) {
  if (!tournament.repechageTargets) return;
  const secondRound = listRoundMatches(tournament, "main", 2);
  const laterMatches = [
    ...listRoundMatches(tournament, "repechage", 2),
    ...(secondRound.length > 1 ? secondRound : [])
  ];
  for (const { id, playerAId, playerBId } of listRoundMatches(tournament, "main", 1)) {
    assert.ok(
      !laterMatches.some((match) => hasPlayer(match, playerAId) && hasPlayer(match, playerBId)),
      `rematch of ${id}`
    );
  }
}

function assertRanking(tournament) {
  const { entries } = getFinalRanking(tournament);
  const listSortedIds = (items) => items.map(({ playerId }) => playerId).sort();
  assert.deepEqual(listSortedIds(entries), listSortedIds(tournament.entrants));
  entries.forEach(({ position }, index) => {
    const isShared = tournament.formula.placement !== "all" && position === entries[index - 1]?.position;
    assert.ok(position === index + 1 || isShared, `position ${position} at index ${index}`);
  });
}

/** The invariants of every reachable tournament. */
export function assertValidState(tournament) {
  const readyMatches = listReadyMatches(tournament);
  const matchesOnCourt = readyMatches.filter(({ court }) => court !== undefined);
  const { doneCount, totalCount } = getTournamentProgress(tournament);
  assert.equal(
    readyMatches.length === 0,
    tournament.status === "done",
    "only a finished tournament has no ready match"
  );
  assert.equal(listMatches(tournament).filter(({ status }) => status === "done").length, doneCount);
  assert.equal(doneCount === totalCount, tournament.status === "done" && !tournament.isFinishedEarly);
  assertUnique(
    listMatches(tournament).map(({ id }) => id),
    "two matches share an id"
  );
  assertUnique(
    listPlayerIds(readyMatches.filter(({ phase }) => phase !== "pool")),
    "a player has two ready knockout matches"
  );
  assertUnique(
    [...listPlayerIds(matchesOnCourt), ...matchesOnCourt.map(({ court }) => court)],
    "a player or court is booked twice"
  );
  assert.ok(
    !listPlayerIds(readyMatches).some((id) => tournament.withdrawnPlayerIds.includes(id)),
    "a withdrawn player has a ready match"
  );
  assertSamePoolRule(tournament);
  assertRematchRule(tournament);
  if (tournament.status === "done") assertRanking(tournament);
}

/** A decoded tournament shares no cache with the original, so this also checks the caches. */
export function assertCodecRoundTrip(tournament) {
  const { id, groupId, name, createdAt, status } = tournament;
  const decoded = decodeTournament(
    { id, groupId, name, createdAt, status },
    encodeTournamentBody(tournament)
  );
  assert.deepEqual(toJsonValue(decoded), toJsonValue(tournament));
  assert.equal(JSON.stringify(listMatches(decoded)), JSON.stringify(listMatches(tournament)));
}

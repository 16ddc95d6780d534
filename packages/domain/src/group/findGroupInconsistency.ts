import { hasDuplicates, MAX_PLAYER_COUNT } from "../common";
import { decodeTournament, listMatches } from "../tournament";
import type { Group, TournamentEntry } from "./schema";

export type GroupPart = "players" | "tournaments" | "challenges" | "cycles";

function assertUnique(fieldName: string, ids: readonly string[]): void {
  if (hasDuplicates(ids)) throw new Error(`${fieldName} repeats an id`);
}

function assertReferences(
  fieldName: string,
  ids: readonly string[],
  records: readonly { id: string }[]
): void {
  const knownIds = new Set(records.map(({ id }) => id));
  const unknownId = ids.find((id) => !knownIds.has(id));
  if (unknownId !== undefined) throw new Error(`${fieldName} refers to the unknown id "${unknownId}"`);
}

function assertOwnership(
  group: Group,
  fieldName: "players" | "tournamentEntries" | "challenges" | "cycles"
): void {
  assertUnique(
    fieldName,
    group[fieldName].map(({ id }) => id)
  );
  assertReferences(
    `${fieldName}.groupId`,
    group[fieldName].map(({ groupId }) => groupId),
    [group]
  );
}

function assertPlayers(group: Group): void {
  assertOwnership(group, "players");
  const players = group.players.filter(({ deleted }) => !deleted);
  if (players.length > MAX_PLAYER_COUNT)
    throw new Error(`player count ${players.length} is above ${MAX_PLAYER_COUNT}`);
  if (players.some(({ firstName }) => firstName === "")) throw new Error("a player has an empty firstName");
}

function assertTournament(group: Group, { body, ...header }: TournamentEntry): void {
  // Not loadTournament, whose cache would keep every finished tournament in memory.
  const tournament = decodeTournament(header, body);
  listMatches(tournament);
  const { id, entrants, courtPlan, linkedTournamentId } = tournament;
  assertReferences(
    "entrants",
    entrants.map(({ playerId }) => playerId),
    group.players
  );
  assertReferences("refereeOnlyIds", courtPlan.refereeOnlyIds ?? [], group.players);
  if (linkedTournamentId === undefined) return;
  const linkingEntries = group.tournamentEntries.filter(
    (entry) => entry.linkedTournamentId === id && entry.id !== id
  );
  assertReferences("linkedTournamentId", [linkedTournamentId], linkingEntries);
}

function assertTournaments(group: Group): void {
  assertOwnership(group, "tournamentEntries");
  for (const entry of group.tournamentEntries) assertTournament(group, entry);
}

function assertChallenges(group: Group): void {
  assertOwnership(group, "challenges");
  const { rankedPlayerIds = [], openChallenges = [] } = group.ladder ?? {};
  assertUnique("rankedPlayerIds", rankedPlayerIds);
  const opponentIds = [...group.challenges, ...openChallenges].flatMap(({ challengerId, defenderId }) => [
    challengerId,
    defenderId
  ]);
  assertReferences("ladder", [...rankedPlayerIds, ...opponentIds], group.players);
}

function assertCycles(group: Group): void {
  assertOwnership(group, "cycles");
  for (const { tournamentIds } of group.cycles) {
    assertUnique("tournamentIds", tournamentIds);
    assertReferences("tournamentIds", tournamentIds, group.tournamentEntries);
  }
}

const ASSERTIONS: [GroupPart, (group: Group) => void][] = [
  ["players", assertPlayers],
  ["tournaments", assertTournaments],
  ["challenges", assertChallenges],
  ["cycles", assertCycles]
];

/** Checks what `groupSchema` cannot: unique ids, references, and every tournament's body. */
export function findGroupInconsistency(group: Group): { part: GroupPart; message: string } | undefined {
  for (const [part, assertPart] of ASSERTIONS) {
    try {
      assertPart(group);
    } catch (error) {
      return { part, message: (error as Error).message };
    }
  }
  return undefined;
}

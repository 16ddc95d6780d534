import {
  applyScoreEntry,
  clearResult,
  copyWithdrawals,
  getTournament,
  putTournament,
  returnPlayers,
  setLiveScore,
  setPlayerAbsence,
  undoChange,
  type CorrectionOptions,
  type Match,
  type Score,
  type ScoreEntry,
  type UndoableChange
} from "@classcourt/domain";

import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";
import { updateTournament, type TournamentReference } from "./tournamentCommands";

/** Enters or corrects the result of `match`, or clears it when `entry` is undefined. */
export async function saveMatchResult(
  app: App,
  { id, groupId }: TournamentReference,
  match: Match,
  entry: ScoreEntry | undefined,
  options?: CorrectionOptions
): Promise<UndoableChange> {
  let change!: UndoableChange;
  await app.updateGroup(groupId, (group) => {
    const before = getTournament(group, id);
    const { tournament } = entry
      ? applyScoreEntry(before, match, entry, options)
      : clearResult(before, match.id, options);
    const nextGroup = putTournament(group, tournament);
    const after = getTournament(nextGroup, id);
    change = { before, after };
    const timestamp = getTimestamp(app);
    return {
      ...copyWithdrawals(nextGroup, before, after, timestamp),
      lastResultAt: timestamp
    };
  });
  return change;
}

export async function undoMatchResult(app: App, change: UndoableChange): Promise<void> {
  await app.updateGroup(change.after.groupId, (group) => {
    const before = getTournament(group, change.after.id);
    const { tournament: after } = undoChange(before, change);
    return copyWithdrawals(putTournament(group, after), before, after, getTimestamp(app));
  });
}

export async function saveLiveScore(
  app: App,
  reference: TournamentReference,
  matchId: string,
  score: Score
): Promise<void> {
  await updateTournament(
    app,
    reference,
    (tournament) => setLiveScore(tournament, matchId, score),
    `liveScore/${reference.id}/${matchId}`
  );
}

/** Ends the withdrawal of `playerId`, and marks them present in the group. */
export async function returnAbsentPlayer(
  app: App,
  { id, groupId }: TournamentReference,
  playerId: string
): Promise<void> {
  await app.updateGroup(groupId, (group) =>
    putTournament(
      setPlayerAbsence(group, playerId, false, getTimestamp(app)),
      returnPlayers(getTournament(group, id), [playerId]).tournament
    )
  );
}

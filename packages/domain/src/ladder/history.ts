import { getCalendarDate, memoizeByIdentity } from "../common";
import { isChallengePlayer } from "./ladderState";
import type { Challenge } from "./schema";

export interface ChallengeDay {
  /** Local, as YYYY-MM-DD. */
  calendarDate: string;
  challenges: Challenge[];
}

/** A new result then parses one date, not the whole history's. */
const getChallengeDate = memoizeByIdentity(({ date }: Challenge) => getCalendarDate(date));

/** Latest first, days and challenges alike. With `playerId`, that player's challenges only. */
export function listChallengeDays(challenges: readonly Challenge[], playerId?: string): ChallengeDay[] {
  const days = new Map<string, ChallengeDay>();
  for (const challenge of [...challenges].reverse()) {
    if (playerId !== undefined && !isChallengePlayer(challenge, playerId)) continue;
    const calendarDate = getChallengeDate(challenge);
    const day = days.get(calendarDate);
    if (day) day.challenges.push(challenge);
    else days.set(calendarDate, { calendarDate, challenges: [challenge] });
  }
  return [...days.values()];
}

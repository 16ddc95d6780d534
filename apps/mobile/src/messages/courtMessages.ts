import {
  formatCount,
  formatList,
  formatOrdinal,
  formatScore,
  MAX_COURT_COUNT,
  type Booking,
  type CourtErrorValues,
  type Match,
  type PlayerActivity,
  type PlayerNames,
  type ReadyMatch,
  type Tournament
} from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";
import { formatSideNames, getSideNames } from "./scoreMessages";

/** More calls than this would not be read in a toast; the Courts tab shows them all. */
const MAX_ANNOUNCED_CALL_COUNT = 3;

export const courtMessages: ErrorMessages<CourtErrorValues> = {
  tooManyCourts: () => `Use ${MAX_COURT_COUNT} courts at most`,
  tooFewCourts: () => "Two tournaments need a court each. Add a court, or play without courts",
  courtNotFound: ({ court }) => `Court ${court} does not belong to this tournament`,
  courtDuplicated: ({ court }) => `Court ${court} can belong to one tournament only`,
  playerOnCourt: ({ court }) => `One of these players is playing on court ${court}`,
  matchNotOnCourt: () => "This match is no longer on court",
  noReplacementMatch: ({ court }) => `No other match can start on court ${court}`
};

export const COURT_OPTION_TEXTS = {
  hasReferees: { label: "Referees", description: "A player who is not playing referees each match" },
  isCourtPerPool: {
    label: "One court per pool",
    description: "Each pool keeps its court until the final phase"
  }
};

/** Binds each initial ("Léa M.") and a final letter ("Pool A") to the word before it, so that none starts a line. */
export function bindInitials(text: string): string {
  return text.replace(/ (\S+\.(?=[\s,]|$)|\S$)/g, "\u00a0$1");
}

/** "Léa M. – Noé B.". */
export function formatPairing(match: Match, names: PlayerNames): string {
  return formatSideNames(getSideNames(match, names));
}

/** One line per call: "Court 3: Léa M. – Noé B.". Undefined when `calls` is empty. */
export function formatCourtCalls(calls: readonly Booking[], names: PlayerNames): string | undefined {
  const lines = calls.slice(0, MAX_ANNOUNCED_CALL_COUNT).map(({ court, match, refereeId }) => {
    const referee = refereeId ? ` · referee ${names.getShortName(refereeId)}` : "";
    return `Court ${court}: ${formatPairing(match, names)}${referee}`;
  });
  if (calls.length > lines.length)
    lines.push(`and ${formatCount(calls.length - lines.length, "more court")}`);
  return lines.length > 0 ? lines.join("\n") : undefined;
}

/** "Pool A", or "Upper · Pool A" in a pair. */
export function formatMatchOrigin({ name, linkedTournamentId }: Tournament, { label }: Match): string {
  return linkedTournamentId ? `${name} · ${label}` : label;
}

/** "court 3", "courts 1, 2 and 4", "courts 5–7". */
export function formatCourts(courtNumbers: readonly number[]): string {
  const [first, last] = [Math.min(...courtNumbers), Math.max(...courtNumbers)];
  if (first === last) return `court ${first}`;
  if (courtNumbers.length > 2 && last - first + 1 === courtNumbers.length) return `courts ${first}–${last}`;
  return `courts ${formatList([...courtNumbers].sort((left, right) => left - right).map(String))}`;
}

/** The accessible name of a match on court. */
export function describeCourtMatch(tournament: Tournament, match: ReadyMatch, names: PlayerNames): string {
  return [
    `Court ${match.court}: ${formatPairing(match, names)}`,
    formatMatchOrigin(tournament, match),
    match.liveScore && `live ${formatScore(match.liveScore)}`,
    match.refereeId && `referee ${names.getShortName(match.refereeId)}`
  ]
    .filter(Boolean)
    .join(", ");
}

/** The answer to "where do I play?". */
export function describeActivity(activity: PlayerActivity, hasCourts: boolean): string {
  switch (activity.kind) {
    case "playing":
      return `Playing on court ${activity.court}`;
    case "refereeing":
      return `Refereeing on court ${activity.court}`;
    case "next":
      return activity.poolCourt
        ? `Next on court ${activity.poolCourt}`
        : `${formatOrdinal(activity.queuePosition)} in the queue`;
    case "ready":
      return hasCourts ? "Waiting for a court" : "Ready to play";
    case "pending":
      return "Waiting for other results";
    case "refereeOnly":
      return "Referee only: no match now";
    case "finished":
      return `Finished ${formatOrdinal(activity.position)}`;
    case "withdrawn":
      return "Withdrawn";
  }
}

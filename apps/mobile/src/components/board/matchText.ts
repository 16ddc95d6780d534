import { SIDES, type Match, type PlayerNames, type Side } from "@classcourt/domain";

import { getSideNames } from "../../messages/scoreMessages";

export interface SideText {
  /** The player, or the placeholder of an undecided side. */
  name: string;
  isDecided: boolean;
  isWinner: boolean;
  /** The final or the live score. */
  score?: number;
  forfeitLabel?: string;
}

export function getSideText(match: Match, side: Side, names: PlayerNames): SideText {
  const playerId = match[`player${side}Id`];
  const hasForfeited = match.forfeit === side || match.forfeit === "both";
  return {
    name: getSideNames(match, names)[side],
    isDecided: playerId !== undefined,
    isWinner: playerId !== undefined && playerId === match.winnerId && !hasForfeited,
    score: (match.liveScore ?? match)[`score${side}`],
    forfeitLabel: hasForfeited ? (match.isAbsence ? "Absent" : "Forfeit") : undefined
  };
}

/** True for a match that is on court or has a live score. */
export function isInPlay({ court, liveScore }: Match): boolean {
  return court !== undefined || liveScore !== undefined;
}

export function getStatusLabel({ status, court, liveScore }: Match): string {
  if (status !== "ready") return status === "done" ? "Done" : "Not ready";
  if (court === undefined) return liveScore ? "Live" : "To play";
  return `Court ${court}${liveScore ? " · Live" : ""}`;
}

function formatSide({ name, score, forfeitLabel }: SideText): string {
  const outcome = forfeitLabel?.toLowerCase() ?? score;
  return outcome === undefined ? name : `${name} ${outcome}`;
}

/** The accessible name of a match: "Pool A: Léa M. 11 versus Noé B. 7, Done". */
export function getMatchLabel(match: Match, names: PlayerNames): string {
  const { label, refereeId, winnerDestination, loserDestination } = match;
  const [sideA, sideB] = SIDES.map((side) => formatSide(getSideText(match, side, names)));
  return [
    `${label}: ${sideA} versus ${sideB}`,
    getStatusLabel(match),
    refereeId && `referee ${names.getShortName(refereeId)}`,
    winnerDestination && `winner: ${winnerDestination}`,
    loserDestination && `loser: ${loserDestination}`
  ]
    .filter(Boolean)
    .join(", ");
}

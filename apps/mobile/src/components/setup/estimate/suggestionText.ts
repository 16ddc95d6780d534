import {
  capitalizeText,
  formatCount,
  formatList,
  type LessonChange,
  type LessonSuggestion
} from "@classcourt/domain";

function describeChange(change: LessonChange): string {
  switch (change.kind) {
    case "shorterMatch":
      return "pointsToWin" in change.scoring
        ? `matches to ${change.scoring.pointsToWin} points`
        : `${change.scoring.timeLimitMin}-minute matches`;
    case "placement":
      return change.placement === "third" ? "placement for third place only" : "no placement matches";
    case "noRepechage":
      return "no repechage";
    case "noConsolation":
      return "no consolation";
    case "qualifiersPerPool":
      return `${formatCount(change.qualifiersPerPool, "qualifier")} per pool`;
    case "poolSize":
      return `pools of ${change.poolSize}`;
    case "noCourtPerPool":
      return "courts shared between pools";
    case "courtCount":
      return `${change.courtCount} courts`;
  }
}

/** "Pools of 3 and matches to 7 points". */
export function getSuggestionLabel({ changes }: LessonSuggestion): string {
  return capitalizeText(formatList(changes.map(describeChange)));
}

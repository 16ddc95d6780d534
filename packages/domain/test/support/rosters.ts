import { parseRoster } from "../../src/csv";

/** Each row as "first|last|gender|level", or as "line N: reason" when it is invalid. */
export function summarizeRoster(input, options) {
  return parseRoster(input, options).rows.map(({ lineNumber, player, error }) =>
    player
      ? [player.firstName, player.lastName, player.gender, player.level].join("|")
      : `line ${lineNumber}: ${error.reason}`
  );
}

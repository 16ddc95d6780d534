import * as v from "valibot";

import type { Forfeit } from "../../score/schema";
import type { StoredResult } from "../types";

const RESULT_SEPARATOR = ",";
const ABSENCE_TAG = "a";
const FORFEIT_TAG = "f";
const RESULT_PATTERN = /^[a-z][a-z\d-]+ \d{1,3} \d{1,3} (\d{1,2} \d{1,2}|[af] (A|B|both))$/;

function formatResult({ matchId, entrantIndexA, entrantIndexB, outcome, isAbsence }: StoredResult): string {
  const outcomeText =
    "forfeit" in outcome
      ? `${isAbsence ? ABSENCE_TAG : FORFEIT_TAG} ${outcome.forfeit}`
      : `${outcome.scoreA} ${outcome.scoreB}`;
  return `${matchId} ${entrantIndexA} ${entrantIndexB} ${outcomeText}`;
}

function parseResult(text: string): StoredResult {
  const [matchId, entrantIndexA, entrantIndexB, first, second] = text.split(" ");
  const isAbsence = first === ABSENCE_TAG;
  return {
    matchId,
    entrantIndexA: Number(entrantIndexA),
    entrantIndexB: Number(entrantIndexB),
    outcome:
      isAbsence || first === FORFEIT_TAG
        ? { forfeit: second as Forfeit }
        : { scoreA: Number(first), scoreB: Number(second) },
    isAbsence
  };
}

/**
 * "p0-0-1 0 5 11 7,m-1-1 3 4 f B". Results are most of a stored tournament, and the group record would
 * escape every quote of a JSON form.
 */
export function formatResults(results: readonly StoredResult[]): string {
  return results.map(formatResult).join(RESULT_SEPARATOR);
}

/** Parses the output of `formatResults`. */
export const resultsSchema = v.pipe(
  v.string(),
  v.transform((text) => (text === "" ? [] : text.split(RESULT_SEPARATOR))),
  v.array(v.pipe(v.string(), v.regex(RESULT_PATTERN), v.transform(parseResult)))
);

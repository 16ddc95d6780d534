import * as v from "valibot";

import { countDuties, getMatchKey } from "../../courts/recordDuties";
import { courtPlanSchema, type CourtPlan } from "../../courts/schema";
import type { Tournament } from "../types";

const INDEX_SEPARATOR = ",";

/** A `CourtPlan` with `referees` in place of `refereeIdsByMatchKey`. `dutyCounts` is derived. */
export const storedCourtPlanSchema = v.object({
  ...v.omit(courtPlanSchema, ["refereeIdsByMatchKey", "dutyCounts"]).entries,
  referees: v.optional(
    v.object({
      /** "4,,12": for each result, the index of its referee in the entrants followed by `otherIds`. */
      indexes: v.pipe(v.string(), v.regex(/^[\d,]*$/)),
      otherIds: v.optional(v.array(v.string())),
      /** Referee ids by match key, for the matches whose result was cleared or discarded. */
      cleared: v.optional(v.record(v.string(), v.string()))
    })
  )
});

type StoredCourtPlan = v.InferOutput<typeof storedCourtPlanSchema>;

export function encodeCourtPlan({ courtPlan, entrants, results }: Tournament): StoredCourtPlan {
  const { refereeIdsByMatchKey, dutyCounts, ...fields } = courtPlan;
  if (!refereeIdsByMatchKey) return fields;
  const playerIds = [
    ...new Set([...entrants.map(({ playerId }) => playerId), ...Object.values(refereeIdsByMatchKey)])
  ];
  const indexesById = new Map(playerIds.map((playerId, index) => [playerId, index]));
  const resultKeys = new Set(results.map(getMatchKey));
  const clearedEntries = Object.entries(refereeIdsByMatchKey).filter(([key]) => !resultKeys.has(key));
  return {
    ...fields,
    referees: {
      indexes: [...resultKeys]
        .map((key) => indexesById.get(refereeIdsByMatchKey[key]) ?? "")
        .join(INDEX_SEPARATOR),
      otherIds: playerIds.length > entrants.length ? playerIds.slice(entrants.length) : undefined,
      cleared: clearedEntries.length > 0 ? Object.fromEntries(clearedEntries) : undefined
    }
  };
}

/** Throws a `RangeError` when `referees` does not fit `entrantIds` and `results`. */
export function decodeCourtPlan(
  { referees, ...fields }: StoredCourtPlan,
  entrantIds: readonly string[],
  results: Tournament["results"]
): CourtPlan {
  if (!referees) return fields;
  const playerIds = [...entrantIds, ...(referees.otherIds ?? [])];
  const indexTexts = referees.indexes.split(INDEX_SEPARATOR);
  const refereeIdsByMatchKey = { ...referees.cleared };
  if (indexTexts.length !== Math.max(1, results.length))
    throw new RangeError(`referees has ${indexTexts.length} indexes for ${results.length} results`);
  for (const [resultIndex, result] of results.entries()) {
    if (indexTexts[resultIndex] === "") continue;
    const index = Number(indexTexts[resultIndex]);
    if (index >= playerIds.length)
      throw new RangeError(`referee index ${index} is not below the player count ${playerIds.length}`);
    refereeIdsByMatchKey[getMatchKey(result)] = playerIds[index];
  }
  return { ...fields, refereeIdsByMatchKey, dutyCounts: countDuties(results, refereeIdsByMatchKey) };
}

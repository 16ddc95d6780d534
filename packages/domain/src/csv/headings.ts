import { foldText } from "../common";
import type { PlayerInput } from "../roster/schema";
import { parseGender, parseLevel } from "./cellValues";
import type { TableRecord } from "./types";

export type HeadingValues = Partial<Pick<PlayerInput, "gender" | "level">>;

/** Empty unless the headings give several values: a lone "Niveau 4" may be a title, and a school year. */
function parseHeadings<Value>(
  records: readonly TableRecord[],
  parseValue: (heading: string) => Value | undefined
): Map<string | undefined, Value | undefined> {
  const headings = [...new Set(records.map(({ heading }) => heading))];
  // Markup, a player count and a plural are removed: "## Filles (12) :" gives "fille".
  const values = headings.map((heading = "") =>
    parseValue(foldText(heading).replace(/^\W+|s?(?: \(\d+\))?[ :*]{0,4}$/g, ""))
  );
  const hasSeveralValues = new Set(values.filter(Boolean)).size > 1;
  return new Map(hasSeveralValues ? headings.map((heading, index) => [heading, values[index]]) : []);
}

/** For each of `records`, the gender or level that a heading such as "Filles" or "Level 3" gives it. */
export function listHeadingValues(records: readonly TableRecord[]): HeadingValues[] {
  const genders = parseHeadings(records, parseGender);
  const levels = parseHeadings(records, parseLevel);
  return records.map(({ heading }) => ({ gender: genders.get(heading), level: levels.get(heading) }));
}

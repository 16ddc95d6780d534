import { foldText } from "../common";
import type { Gender, Level } from "../roster/schema";

const GENDER_PATTERNS: readonly [Gender, RegExp][] = [
  ["F", /^(?:f|fem|feminine?|femme|(?:une )?fille|female|girl|woman|mme|madame|mlle|♀)$/],
  ["M", /^(?:m|g|h|masc|masculine?|(?:un )?garcon|homme|male|boy|man|monsieur|♂)$/],
  ["X", /^(?:x|autre|neutre|other|non[ -]?binaire|non[ -]?binary)$/]
];

const MASTERY_PATTERNS: readonly [Level, RegExp][] = [
  [1, /^(?:1\W+)?(?:mi|(?:maitrise )?insuffisante?)$/],
  [2, /^(?:2\W+)?(?:mf|(?:maitrise )?fragile)$/],
  [3, /^(?:3\W+)?(?:ms|(?:maitrise )?satisfaisante?)$/],
  [4, /^(?:4\W+)?(?:tbm|(?:maitrise )?tres bon(?:ne)?(?: maitrise)?)$/]
];

/** "3", "03", "3,0", "3/4", "N3", "niveau 3". A school year such as "4e" does not match. */
const NUMERIC_LEVEL_PATTERN = /^(?:(?:niveau|niv\.?|level|n) ?)?0?([1-4])(?:[.,]0+|\/4)?$/;
const PLACEHOLDER_PATTERN =
  /^(?:[-–—]*|#?n\/?a|null|ne|nr|non (?:evaluee?|renseignee?)|abs(?:ente?)?|disp(?:ensee?)?|inapte|not specified|prefer not to say)$/;

function getValueKey(cell: string): string {
  return foldText(cell.normalize("NFKC")).replace(/\.$/, "");
}

function findMatchingValue<Value>(patterns: readonly [Value, RegExp][], key: string): Value | undefined {
  return patterns.find(([, pattern]) => pattern.test(key))?.[0];
}

/** True for an empty gender or level cell, and for a placeholder such as "-" or "N/A". */
export function isMissingValue(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(getValueKey(cell));
}

export function parseGender(cell: string): Gender | undefined {
  return findMatchingValue(GENDER_PATTERNS, getValueKey(cell));
}

/**
 * Also reads the codes that depend on their column. "G" is "garçon", except beside "B" or under an English
 * header. 1 is M and 2 is F, as in French records, except beside 0 or under a header that says "1 = F".
 */
export function createGenderParser(header: string, columnValues: readonly string[]): typeof parseGender {
  const keys = new Set(columnValues.map(getValueKey));
  const gendersByCode = new Map<string, Gender>();
  if (!keys.has("f") && (keys.has("b") || /\b(?:gender|sex)\b/i.test(header)))
    gendersByCode.set("b", "M").set("g", "F");
  if (!keys.has("0") && !/1\W*f/i.test(header)) gendersByCode.set("1", "M").set("2", "F");
  return (cell) => gendersByCode.get(getValueKey(cell)) ?? parseGender(cell);
}

export function parseMasteryLabel(cell: string): Level | undefined {
  return findMatchingValue(MASTERY_PATTERNS, getValueKey(cell));
}

export function parseLevel(cell: string): Level | undefined {
  const digit = NUMERIC_LEVEL_PATTERN.exec(getValueKey(cell))?.[1];
  return digit ? (Number(digit) as Level) : parseMasteryLabel(cell);
}

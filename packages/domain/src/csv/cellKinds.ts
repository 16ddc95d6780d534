import { parseGender, parseLevel } from "./cellValues";
import { isUpperCaseName, splitByLetterCase } from "./splitFullName";

/** "fullName" is "MARTIN Léa" and "upperCaseName" is "MARTIN". Letter case says nothing about a "name". */
export type CellKind = "gender" | "fullName" | "upperCaseName" | "name" | "other";

export const LETTER_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;
/** With fewer values, repetition does not tell a class or a status from a name. */
const MIN_CATEGORY_VALUE_COUNT = 4;

export function isNameValue(value: string): boolean {
  return LETTER_PATTERN.test(value) && !/^\d|.@/.test(value) && !parseGender(value) && !parseLevel(value);
}

export function hasRepeatedValues(values: readonly string[]): boolean {
  return values.length >= MIN_CATEGORY_VALUE_COUNT && new Set(values).size <= values.length / 2;
}

/** Text that starts in lower case is a remark, unless the `name` before it is in lower case too. */
export function isRemark(text: string, name: string): boolean {
  return text[0] !== text[0].toUpperCase() && name !== name.toLowerCase();
}

export function getCellKind(cell: string): CellKind {
  if (parseGender(cell)) return "gender";
  if (/[\d:]/.test(cell) || !isNameValue(cell)) return "other";
  if (splitByLetterCase(cell)) return "fullName";
  return isUpperCaseName(cell) ? "upperCaseName" : "name";
}

/** Equal for two records that have the same kinds of names and genders in the same columns. */
export function getRecordSignature(cells: readonly string[] = []): string {
  return cells
    .map(getCellKind)
    .flatMap((kind, index) => (kind === "other" ? [] : `${index}:${kind}`))
    .join();
}

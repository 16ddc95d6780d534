import { isJsonEqual } from "../common";
import { getCellKind, hasRepeatedValues, isRemark, LETTER_PATTERN } from "./cellKinds";
import { hasTitleWord } from "./isAnnotation";
import { countNameWords, isUpperCaseName } from "./splitFullName";
import { removeListMarker, splitTypedLine } from "./typedLines";
import type { ColumnMapping, RosterColumn, TextLine } from "./types";

const MAX_NAME_WORD_COUNT = 5;
const MAX_TITLE_LINE_COUNT = 2;
const NON_NAME_PATTERN = /[\d:!?_]|^.$|^(?:M\.|Mme|Mrs?\.?|Monsieur|Madame) /;

/** What the line of a player may have, and a title lacks. The first trait alone proves a player. */
function listPlayerTraits({ text }: TextLine): boolean[] {
  const [name, gender] = splitTypedLine(text);
  return [
    getCellKind(name) === "fullName" || gender !== "",
    name.includes(" "),
    !isUpperCaseName(name),
    removeListMarker(text) !== text,
    !/\d[^\s,;]/.test(removeListMarker(text))
  ];
}

/**
 * The leading lines that may be titles. They have no full name or gender, and either precede the only gap
 * between `lines` or lack a trait that every later line has.
 */
export function listLeadingOutliers(lines: readonly TextLine[]): TextLine[] {
  const traitLists = lines.map(listPlayerTraits);
  const gapIndexes = [...lines.keys()].filter(
    (index) => lines[index].lineNumber > lines[index - 1]?.lineNumber + 1
  );
  const maxCount = Math.min(MAX_TITLE_LINE_COUNT, Math.floor((lines.length - 1) / 2));
  for (let count = maxCount; count > 0; count--) {
    const [leading, later] = [traitLists.slice(0, count), traitLists.slice(count)];
    const lacksCommonTrait = (traits: boolean[]): boolean =>
      traits.some((hasTrait, index) => !hasTrait && later.every((other) => other[index]));
    const isSeparate = isJsonEqual(gapIndexes, [count]) || leading.every(lacksCommonTrait);
    if (isSeparate && !leading.some(([isPlayer]) => isPlayer)) return lines.slice(0, count);
  }
  return [];
}

/** True for "LÃ©a", "LŽa" and a replacement character: the list was saved with a damaged accent. */
export function hasDamagedLetter(fullName: string): boolean {
  return /\ufffd|Ã[\u00a1-\u00bf‰ˆ‡]|[a-z]Ž|[A-Z]Ž[a-z]/.test(fullName);
}

export function isUnlikelyName(fullName: string): boolean {
  return (
    NON_NAME_PATTERN.test(fullName) ||
    !LETTER_PATTERN.test(fullName) ||
    hasTitleWord(fullName) ||
    countNameWords(fullName) > MAX_NAME_WORD_COUNT
  );
}

/** The unmapped columns that could hold players: those without a header, or with that of a mapped column. */
export function listUnreadColumns(columns: readonly RosterColumn[], mapping: ColumnMapping): RosterColumn[] {
  const isMapped = ({ index }: RosterColumn): boolean => Object.values(mapping).includes(index);
  const headers = ["", ...columns.filter(isMapped).map(({ header }) => header)];
  return columns.filter(
    (column) => !isMapped(column) && headers.includes(column.header) && !hasRepeatedValues(column.values)
  );
}

/** The text of `unreadCells` that could name another player than `fullName`. */
export function findUnreadText(unreadCells: readonly string[], fullName: string): string | undefined {
  const isNameWord = (word: string): boolean =>
    word.length > 1 && !["gender", "other"].includes(getCellKind(word)) && !isRemark(word, fullName);
  return unreadCells.filter((cell) => cell.split(" ").some(isNameWord)).join(" ") || undefined;
}

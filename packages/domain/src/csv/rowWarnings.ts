import { getCellKind, hasRepeatedValues, isRemark, LETTER_PATTERN } from "./cellKinds";
import { countNameWords } from "./splitFullName";
import { removeListMarker, splitTypedLine } from "./typedLines";
import type { ColumnMapping, RosterColumn, TextLine } from "./types";

const MAX_NAME_WORD_COUNT = 5;
const MIN_PLAYER_LINE_COUNT = 2;
const NON_NAME_PATTERN = /[\d:!?_]|^.$|^(?:M\.|Mme|Mrs?\.?|Monsieur|Madame) /;

/** What the line of a player may have, and a title lacks. */
function listPlayerTraits({ text, lineNumber }: TextLine, nextLine: TextLine | undefined): boolean[] {
  const [name, gender] = splitTypedLine(text);
  return [
    getCellKind(name) === "fullName" || gender !== "",
    name.includes(" "),
    removeListMarker(text) !== text,
    !/\d[^\s,;]/.test(removeListMarker(text)),
    !nextLine || nextLine.lineNumber <= lineNumber + 1
  ];
}

/** True when `lines[0]` has no full name or gender, and lacks a trait that every other line has. */
export function startsWithOutlier(lines: readonly TextLine[]): boolean {
  const [traits, ...otherTraits] = lines.map((line, index) => listPlayerTraits(line, lines[index + 1]));
  return (
    otherTraits.length >= MIN_PLAYER_LINE_COUNT &&
    !traits[0] &&
    traits.some((hasTrait, index) => !hasTrait && otherTraits.every((other) => other[index]))
  );
}

export function isUnlikelyName(fullName: string): boolean {
  return (
    NON_NAME_PATTERN.test(fullName) ||
    !LETTER_PATTERN.test(fullName) ||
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

import { MAX_PLAYER_COUNT, MAX_PLAYER_NAME_LENGTH } from "../common";
import { getCellKind, hasRepeatedValues, isNameValue, isRemark } from "./cellKinds";
import { matchHeader } from "./headers";
import { isAnnotation, isGroupLabel } from "./isAnnotation";
import { countNameWords } from "./splitFullName";
import { isAttributeWord, splitTypedLine } from "./typedLines";
import type { TextLine } from "./types";

/** A name with the gender, level and remarks that follow it. */
interface Segment {
  /** The text between this segment and the previous one. */
  separator: string;
  text: string;
  name: string;
}

/** "likelyList" is "Léa, Tom, Zoé" and "pair" is "Martin, Léa": the other lines decide how both read. */
type LineKind = "single" | "pair" | "likelyList" | "list";

/** More text than any group holds. Past it, lines stay whole, which bounds the parsing time. */
const MAX_TEXT_LENGTH = 2 * MAX_PLAYER_NAME_LENGTH * MAX_PLAYER_COUNT;
/** A delimiter, a conjunction, a wide gap or the space before a list number, outside parentheses. */
const SEPARATOR_PATTERN =
  /([,;|\t]| (?:et|and|vs\.?|contre|[-–—/&+]) | {2,}| (?=\d{1,3}[.)] ))(?![^()]{0,80}\))/;
const CONJUNCTION_PATTERN = /[a-z&+]/;
const DASH_PATTERN = /[-–—]/;
const DELIMITER_PATTERN = /[,;|\t/]/;
const LABELED_LINE_PATTERN = /^([^:]{1,40}):(\s*[^\s\d].*)/;

function listSegments(text: string): Segment[] {
  const parts = text.split(SEPARATOR_PATTERN);
  if (parts.length === 1 || isAnnotation([text])) return [];
  const segments: Segment[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [nameCell] = splitTypedLine(parts[index]);
    const name = isNameValue(nameCell) && !isAttributeWord(nameCell) ? nameCell : "";
    const separator = parts[index - 1] ?? "";
    const previous = segments.at(-1);
    if (!previous || (previous.name && name && !isRemark(name, previous.name))) {
      segments.push({ separator, text: parts[index], name });
    } else {
      previous.text += separator + parts[index];
      previous.name ||= name;
    }
  }
  return segments;
}

function hasAttribute({ text }: Segment): boolean {
  const [, gender, level] = splitTypedLine(text);
  return gender !== "" || level !== "";
}

function getLineKind(segments: readonly Segment[], hasGroupLabel: boolean): LineKind {
  if (segments.length < 2 || segments.some(({ name }) => matchHeader(name))) return "single";
  const kinds = segments.map(({ name }) => getCellKind(name));
  if (kinds.filter((kind) => kind === "fullName").length > 1 && !kinds.includes("upperCaseName"))
    return "list";
  if (new Set(kinds).size > 1) return "single";
  const separators = segments.slice(1).map(({ separator }) => separator);
  if (hasGroupLabel || CONJUNCTION_PATTERN.test(separators.join("")) || segments.every(hasAttribute))
    return "list";
  if (segments.some(hasAttribute)) return "single";
  if (segments.every(({ name }) => countNameWords(name) > 1)) return "likelyList";
  if (segments.length === 2) return DASH_PATTERN.test(separators[0]) ? "single" : "pair";
  return separators.every((separator) => DELIMITER_PATTERN.test(separator)) ? "likelyList" : "single";
}

/** Splits each line that names several players, as in "Léa, Tom et Zoé". The parts keep its line number. */
export function separatePlayers(lines: readonly TextLine[]): readonly TextLine[] {
  if (lines.reduce((length, { text }) => length + text.length, 0) > MAX_TEXT_LENGTH) return lines;
  const parsedLines = lines.map((sourceLine) => {
    const [, label, names] = LABELED_LINE_PATTERN.exec(sourceLine.text) ?? [];
    const hasGroupLabel = label !== undefined && isGroupLabel(label);
    const line = hasGroupLabel ? { ...sourceLine, text: names, heading: label } : sourceLine;
    const segments = listSegments(line.text);
    return { line, segments, kind: getLineKind(segments, hasGroupLabel) };
  });
  const listExtraNames = (lineKind: LineKind): string[] =>
    parsedLines.flatMap(({ kind, segments }) => (kind === lineKind ? segments.slice(1) : [])).map(getName);
  // A last word that repeats down the lines is a status, as in "Martin, Léa, Externe".
  const isInlineList =
    listExtraNames("likelyList").length > listExtraNames("pair").length &&
    !hasRepeatedValues(parsedLines.flatMap(({ segments }) => segments.slice(-1)).map(getName));
  return parsedLines.flatMap(({ line, segments, kind }) =>
    kind === "list" || (isInlineList && kind !== "single")
      ? segments.map((segment) => ({ ...line, text: segment.text }))
      : line
  );
}

function getName({ name }: Segment): string {
  return name;
}

/** Joins lines that alternate "MARTIN" and "Léa", as a table copied from a PDF does. */
export function joinAlternatingNames(lines: readonly TextLine[]): readonly TextLine[] {
  const getKind = ({ text }: TextLine): string => getCellKind(text.trim());
  const kinds = lines.slice(0, 2).map(getKind);
  const isAlternating =
    lines.length > 2 &&
    lines.length % 2 === 0 &&
    kinds.includes("upperCaseName") &&
    kinds.includes("name") &&
    lines.every((line, index) => getKind(line) === kinds[index % 2]);
  if (!isAlternating) return lines;
  return lines.flatMap((line, index) =>
    index % 2 === 0 ? { ...line, text: `${line.text} ${lines[index + 1].text}` } : []
  );
}

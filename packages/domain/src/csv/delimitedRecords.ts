import Papa from "papaparse";

import { normalizeText } from "../roster/normalizeText";
import { unescapeFormula } from "./formulaEscape";
import { findHeaderIndex, HEADER_SEARCH_COUNT } from "./headers";
import { DECIMAL_COMMA_PATTERN, removeListMarker } from "./typedLines";
import type { TableRecord, TextLine } from "./types";

/** In order of preference: a comma also occurs inside names and titles. */
const DELIMITERS = ["\t", ";", "|", ","];
const MAX_COLUMN_COUNT = 256;
/** Papa Parse reads the quotes of `a, "b"` and of Excel's text cell `="b"` as part of the value. */
const PREFIXED_QUOTES_PATTERN = /^(?: +|=)"([^"]*)" *$/;

function normalizeCells(cells: readonly string[]): string[] {
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => unescapeFormula(normalizeText(cell.replace(PREFIXED_QUOTES_PATTERN, "$1"))));
}

function parseEachLine(lines: readonly TextLine[], delimiter: string): TableRecord[] {
  return lines.map(({ lineNumber, text }) => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
    return { lineNumber, cells: normalizeCells(data[0] ?? []), hasQuoteError: errors.length > 0 };
  });
}

function hasDelimitedHeader(lines: readonly TextLine[], delimiter: string): boolean {
  const records = parseEachLine(lines, delimiter).filter(({ cells }) => cells.length > 1);
  return findHeaderIndex(records) !== undefined;
}

/** People type commas freely: those delimit columns only when no space follows and no line differs. */
function hasDelimitedRows(lines: readonly TextLine[], delimiter: string): boolean {
  const cellCounts = parseEachLine(lines, delimiter).map(({ cells }, index) => {
    if (removeListMarker(lines[index].text) === lines[index].text) return cells.length;
    // A list marker is no column, and one that shares its cell with a name makes a typed line.
    return removeListMarker(`${cells[0]} `) === "" ? cells.length - 1 : 1;
  });
  if (delimiter !== ",") return cellCounts.filter((cellCount) => cellCount > 1).length > lines.length / 2;
  return (
    lines.every(({ text }) => /,(?! )/.test(text.replace(DECIMAL_COMMA_PATTERN, ""))) &&
    cellCounts.every((cellCount) => cellCount > 1 && cellCount === cellCounts[0])
  );
}

/** The delimiter that reveals a header, or else that splits the rows. Undefined for a typed list. */
export function detectDelimiter(lines: readonly TextLine[]): string | undefined {
  const sampleLines = lines.slice(0, HEADER_SEARCH_COUNT);
  const candidates = DELIMITERS.filter((delimiter) =>
    sampleLines.some(({ text }) => text.includes(delimiter))
  );
  return (
    candidates.find((delimiter) => hasDelimitedHeader(sampleLines, delimiter)) ??
    candidates.find((delimiter) => hasDelimitedRows(sampleLines, delimiter))
  );
}

/** True when two stray quotes, such as ditto marks, have enclosed a whole row in a cell. */
function hasEnclosedRow(cells: readonly string[], delimiter: string): boolean {
  const isRow = (line: string): boolean =>
    line.split(delimiter).length >= Math.max(2, cells.length) && !line.includes(`${delimiter} `);
  return cells.some((cell) => cell.includes("\n") && cell.split("\n").slice(1).some(isRow));
}

/** `lines` are the non-blank lines of `text`. */
export function parseDelimitedRecords(
  text: string,
  lines: readonly TextLine[],
  delimiter: string
): TableRecord[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  // An unbalanced quote would merge the following rows into one cell.
  if (errors.length > 0 || data.some((cells) => hasEnclosedRow(cells, delimiter)))
    return parseEachLine(lines, delimiter);

  const records: TableRecord[] = [];
  let lineNumber = 1;
  for (const rawCells of data) {
    const content = rawCells.join("");
    if (normalizeText(content)) records.push({ lineNumber, cells: normalizeCells(rawCells) });
    lineNumber += content.split("\n").length;
  }
  return records;
}

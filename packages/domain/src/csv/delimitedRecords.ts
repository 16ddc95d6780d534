import Papa from "papaparse";

import { normalizeText } from "../roster/normalizeText";
import { unescapeFormula } from "./formulaEscape";
import { findHeaderIndex, HEADER_SEARCH_COUNT } from "./headers";
import { removeListMarker } from "./typedLines";
import type { TableRecord, TextLine } from "./types";

/** In order of preference: a comma also occurs inside names and titles. */
const DELIMITERS = ["\t", ";", "|", ","];
const MAX_COLUMN_COUNT = 256;
/** Papa Parse reads quotes that follow a space, as in `a, "b"`, as part of the value. */
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;

function normalizeCells(cells: readonly string[]): string[] {
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => unescapeFormula(normalizeText(cell.replace(PADDED_QUOTES_PATTERN, "$1"))));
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

function hasDelimitedRows(lines: readonly TextLine[], delimiter: string): boolean {
  const unmarkedLines = lines.map((line) => ({ ...line, text: removeListMarker(line.text) }));
  const cellCounts = parseEachLine(unmarkedLines, delimiter).map(({ cells }) => cells.length);
  // People type commas freely, so those delimit columns only when every line has as many.
  return delimiter === ","
    ? cellCounts.every((cellCount) => cellCount > 1 && cellCount === cellCounts[0])
    : cellCounts.filter((cellCount) => cellCount > 1).length > lines.length / 2;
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

/** `lines` are the non-blank lines of `text`. */
export function parseDelimitedRecords(
  text: string,
  lines: readonly TextLine[],
  delimiter: string
): TableRecord[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  // An unbalanced quote would merge the following rows into one cell.
  if (errors.length > 0) return parseEachLine(lines, delimiter);

  const records: TableRecord[] = [];
  let lineNumber = 1;
  for (const rawCells of data) {
    const content = rawCells.join("");
    if (normalizeText(content)) records.push({ lineNumber, cells: normalizeCells(rawCells) });
    lineNumber += content.split("\n").length;
  }
  return records;
}

import { DomainError, MAX_ROSTER_ROW_COUNT } from "../common";
import { detectDelimiter, parseDelimitedRecords } from "./delimitedRecords";
import { findHeaderIndex, HEADER_SEARCH_COUNT } from "./headers";
import { isAnnotation } from "./isAnnotation";
import { expandInlineList, splitTypedLines } from "./typedLines";
import type { RosterColumn, RosterTable, TextLine } from "./types";

/** Excel's first line, which names the delimiter. */
const DIRECTIVE_PATTERN = /^"?sep=([\t;,|]).*/i;
const CONTENT_PATTERN = /[^\s;,|"\u001a\u200b]/;

function assertRowCount(rowCount: number, allowance = 0): void {
  if (rowCount <= MAX_ROSTER_ROW_COUNT + allowance) return;
  throw new DomainError(
    "rosterTooManyRows",
    { rowCount },
    `rowCount ${rowCount} exceeds the limit ${MAX_ROSTER_ROW_COUNT}`
  );
}

function listContentLines(text: string): TextLine[] {
  return text
    .split("\n")
    .flatMap((line, index) => (CONTENT_PATTERN.test(line) ? [{ lineNumber: index + 1, text: line }] : []));
}

/** Finds the header and the pupils' records in delimited text or in a typed list. */
export function readTable(sourceText: string): RosterTable {
  const text = expandInlineList(sourceText.replace(DIRECTIVE_PATTERN, ""));
  const lines = listContentLines(text);
  // Refuses before parsing; titles and the header are not rows.
  assertRowCount(lines.length, HEADER_SEARCH_COUNT);

  const delimiter = detectDelimiter(lines) ?? DIRECTIVE_PATTERN.exec(sourceText)?.[1];
  const allRecords = delimiter ? parseDelimitedRecords(text, lines, delimiter) : splitTypedLines(lines);
  const isAnnotationAt = (index: number): boolean =>
    isAnnotation(delimiter ? allRecords[index].cells : [lines[index].text]);
  // Without its number, the closing "8 élèves" of a typed list would read as a header.
  const headerIndex = findHeaderIndex(
    allRecords.map((record, index) =>
      !delimiter && /\d/.test(lines[index].text) ? { ...record, cells: [] } : record
    )
  );
  const headers = headerIndex === undefined ? [] : allRecords[headerIndex].cells;
  const headerText = headers.join("");

  const table: RosterTable = { headers, records: [], ignoredLineNumbers: [], isTypedList: !delimiter };
  for (const [index, record] of allRecords.entries()) {
    if (index === headerIndex) continue;
    const isTitleOrHeader =
      headerIndex !== undefined && (index < headerIndex || record.cells.join("") === headerText);
    if (isTitleOrHeader || isAnnotationAt(index)) table.ignoredLineNumbers.push(record.lineNumber);
    else table.records.push(record);
  }
  assertRowCount(table.records.length);
  return table;
}

/** The columns that have a header or a value. */
export function listColumns({ headers, records }: RosterTable): RosterColumn[] {
  const columnCount = records.reduce((count, { cells }) => Math.max(count, cells.length), headers.length);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headers[index] ?? "",
    values: records.map(({ cells }) => cells[index]).filter(Boolean)
  })).filter(({ header, values }) => header !== "" || values.length > 0);
}

import { DomainError, MAX_ROSTER_ROW_COUNT } from "../common";
import { getRecordSignature } from "./cellKinds";
import { stackColumnBlocks } from "./columns";
import { detectDelimiter, parseDelimitedRecords } from "./delimitedRecords";
import { findHeaderIndex, HEADER_SEARCH_COUNT, matchHeader, mergeHeaderRows } from "./headers";
import { isAnnotation, isGroupLabel } from "./isAnnotation";
import { listLeadingOutliers } from "./rowWarnings";
import { joinAlternatingNames, separatePlayers } from "./separatePlayers";
import { splitTypedLines } from "./typedLines";
import type { RosterTable, TableRecord, TextLine } from "./types";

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

/** The records above a header are titles, except those shaped like the players below: a sort moves a header. */
function listPlayersAbove(above: readonly TableRecord[], below: readonly TableRecord[]): TableRecord[] {
  if (above.length === 0) return [];
  const signatures = new Set(
    below.slice(0, HEADER_SEARCH_COUNT).map(({ cells }) => getRecordSignature(cells))
  );
  signatures.delete("");
  const players = above.filter(({ cells }) => signatures.has(getRecordSignature(cells)));
  // One cell is too little evidence: any title is shaped like a name.
  return players.flatMap(({ cells }) => cells.filter(Boolean)).length > 1 ? players : [];
}

/** "Child;Lou" above "Martin;Léa" may be a player, so it is reported with the ignored lines. */
function isAmbiguousHeader(headers: readonly string[], nextCells: readonly string[] | undefined): boolean {
  return (
    headers.filter(Boolean).length > 1 &&
    headers.filter(matchHeader).length === 1 &&
    getRecordSignature(headers) === getRecordSignature(nextCells)
  );
}

/** The other records, each with the nearest annotation above it as its default `heading`. */
function removeAnnotations(records: readonly TableRecord[], texts?: readonly string[]): TableRecord[] {
  let heading: string | undefined;
  return records.flatMap((record, index) => {
    const cells = texts ? [texts[index]] : record.cells;
    if (!isAnnotation(cells)) return { ...record, heading: record.heading ?? heading };
    heading = cells.join(" ");
    return [];
  });
}

/** `texts` is the source of each record of a typed list. */
function createTable(sourceRecords: readonly TableRecord[], texts?: readonly string[]): RosterTable {
  // Without its number, the closing "8 élèves" of a typed list would read as a header.
  const headerIndex = findHeaderIndex(
    sourceRecords.map((record, index) =>
      texts && /\d/.test(texts[index]) ? { ...record, cells: [] } : record
    )
  );
  const allRecords = headerIndex === undefined ? sourceRecords : mergeHeaderRows(sourceRecords, headerIndex);
  const { cells: headers = [], lineNumber: headerLineNumber = 0 } = allRecords[headerIndex ?? -1] ?? {};
  const headerText = headerIndex === undefined ? undefined : headers.join("");
  const candidates = removeAnnotations(allRecords, texts).filter(
    ({ cells }) => cells.join("") !== headerText
  );
  const above = candidates.filter(({ lineNumber }) => lineNumber < headerLineNumber);
  const below = candidates.slice(above.length);
  const records = [...listPlayersAbove(above, below), ...below];
  const readLineNumbers = new Set(records.map(({ lineNumber }) => lineNumber));
  if (!isAmbiguousHeader(headers, below[0]?.cells)) readLineNumbers.add(headerLineNumber);
  const ignoredLineNumbers = allRecords
    .map(({ lineNumber }) => lineNumber)
    .filter((lineNumber) => !readLineNumbers.has(lineNumber));
  return { headers, records, ignoredLineNumbers, isTypedList: texts !== undefined };
}

function readTypedList(sourceLines: readonly TextLine[]): RosterTable {
  const lines = separatePlayers(joinAlternatingNames(sourceLines));
  return createTable(
    splitTypedLines(lines),
    lines.map(({ text }) => text)
  );
}

function readDelimitedTable(text: string, lines: readonly TextLine[], delimiter: string): RosterTable {
  const records = parseDelimitedRecords(text, lines, delimiter);
  return stackColumnBlocks(createTable(records), records.at(0)?.cells.filter(isGroupLabel) ?? []);
}

/** A spreadsheet that expects semicolons opens a comma-separated file in one column, and may save empty ones. */
function removeEmptyColumns(text: string): string {
  return text.includes(",") && !/;[^;\n]/.test(text) ? text.replace(/;/g, "") : text;
}

/** Finds the header and the players' records in delimited text or in a typed list. */
export function readTable(sourceText: string): RosterTable {
  const text = removeEmptyColumns(sourceText.replace(DIRECTIVE_PATTERN, ""));
  const lines = listContentLines(text);
  // Refuses before parsing; titles and the header are not rows.
  assertRowCount(lines.length, HEADER_SEARCH_COUNT);
  if (lines.length === 1) assertRowCount(text.split(/[,;] /).length);

  const isInlineList = lines.length === 1 && separatePlayers(lines).length > 1;
  const delimiter = detectDelimiter(lines) ?? DIRECTIVE_PATTERN.exec(sourceText)?.[1];
  const table =
    delimiter && !isInlineList ? readDelimitedTable(text, lines, delimiter) : readTypedList(lines);
  assertRowCount(table.records.length);
  // Below a header, or the first of several headings, the leading records are players.
  const headings = new Set(table.records.map(({ heading }) => heading));
  if (table.headers.length > 0 || (headings.size > 1 && !headings.has(undefined))) return table;

  const sampleLines = lines
    .slice(0, HEADER_SEARCH_COUNT)
    .filter(({ lineNumber }) => !table.ignoredLineNumbers.includes(lineNumber));
  return {
    ...table,
    outlierLineNumbers: listLeadingOutliers(sampleLines).map(({ lineNumber }) => lineNumber)
  };
}

import { MAX_PLAYER_NAME_LENGTH } from "../common";
import { formatFullName, getNameKey } from "../roster/names";
import { DEFAULT_GENDER, DEFAULT_LEVEL, type Gender } from "../roster/schema";
import { createGenderParser, isMissingValue, parseLevel } from "./cellValues";
import { listColumns } from "./columns";
import { decodeRoster } from "./decodeRoster";
import { getDeclaredNameOrder, matchHeader } from "./headers";
import { listHeadingValues, type HeadingValues } from "./headings";
import { proposeMapping } from "./mapping";
import { readTable } from "./readTable";
import { findUnreadText, hasDamagedLetter, isUnlikelyName, listUnreadColumns } from "./rowWarnings";
import { hasSeveralNames, orderNamePair, splitFullName, type NameSplit } from "./splitFullName";
import type {
  ColumnMapping,
  ParsedRoster,
  ParseRosterOptions,
  RosterColumn,
  RosterRow,
  RosterTable,
  RowError,
  TableRecord
} from "./types";

type NameReader = (cells: readonly string[], isSwapped: boolean) => NameSplit;

function getCell(cells: readonly string[], columnIndex: number | undefined): string {
  return cells[columnIndex ?? -1] ?? "";
}

/** `isProposed` is false once the teacher has chosen the name columns, which settles their order. */
function createNameReader(
  headers: readonly string[],
  mapping: ColumnMapping,
  isProposed: boolean
): NameReader {
  if (mapping.fullName !== undefined) {
    const declaredOrder = getDeclaredNameOrder(getCell(headers, mapping.fullName));
    return (cells, isSwapped) => splitFullName(getCell(cells, mapping.fullName), isSwapped, declaredOrder);
  }
  const isOrderInferred = isProposed && !matchHeader(getCell(headers, mapping.firstName));
  return (cells, isSwapped) => {
    const firstName = getCell(cells, mapping.firstName);
    const lastName = getCell(cells, mapping.lastName);
    return isOrderInferred && firstName && lastName
      ? orderNamePair(lastName, firstName, isSwapped)
      : { firstName, lastName, isGuessed: false };
  };
}

interface RowContext {
  mapping: ColumnMapping;
  unreadColumns: readonly RosterColumn[];
  headingValues: HeadingValues;
  parseGender(cell: string): Gender | undefined;
}

function createRow(id: string, record: TableRecord, name: NameSplit, context: RowContext): RosterRow {
  const { mapping, unreadColumns, headingValues, parseGender } = context;
  const fullName = formatFullName(name);
  const { lineNumber, cells } = record;
  const { firstName, lastName } = name;
  const createInvalidRow = (reason: RowError["reason"], value: string): RosterRow => ({
    id,
    lineNumber,
    status: "invalid",
    name: reason === "severalNames" ? value : fullName,
    error: { reason, value }
  });
  const fullNameCell = getCell(cells, mapping.fullName);
  const genderCell = getCell(cells, mapping.gender);
  const levelCell = getCell(cells, mapping.level);
  const gender = parseGender(genderCell) ?? (isMissingValue(genderCell) ? headingValues.gender : undefined);
  const level = parseLevel(levelCell) ?? (isMissingValue(levelCell) ? headingValues.level : undefined);
  const longName = [firstName, lastName].find(({ length }) => length > MAX_PLAYER_NAME_LENGTH);

  if (record.hasQuoteError) return createInvalidRow("unbalancedQuote", cells[cells.length - 1]);
  if (!firstName) return createInvalidRow("missingFirstName", firstName);
  if (hasSeveralNames(fullNameCell)) return createInvalidRow("severalNames", fullNameCell);
  if (longName) return createInvalidRow("nameTooLong", longName);
  if (!gender && !isMissingValue(genderCell)) return createInvalidRow("unreadableGender", genderCell);
  if (!level && !isMissingValue(levelCell)) return createInvalidRow("unreadableLevel", levelCell);
  return {
    id,
    lineNumber,
    status: "valid",
    player: { firstName, lastName, gender: gender ?? DEFAULT_GENDER, level: level ?? DEFAULT_LEVEL },
    isNameOrderGuessed: name.isGuessed,
    hasDefaultGender: !gender,
    hasDefaultLevel: !level,
    hasDamagedLetter: hasDamagedLetter(fullName),
    unreadText: findUnreadText(
      unreadColumns.map(({ index }) => getCell(cells, index)),
      fullName
    )
  };
}

/** A header vouches for its rows, and so does a majority: "Player 1" is no exception in a list of such names. */
function flagDoubtfulRows(rows: RosterRow[], { headers, outlierLineNumbers = [] }: RosterTable): RosterRow[] {
  if (headers.length > 0) return rows;
  const unlikelyRows = new Set(rows.filter(({ player }) => player && isUnlikelyName(formatFullName(player))));
  if (unlikelyRows.size > Math.max(1, rows.length / 2)) unlikelyRows.clear();
  const isDoubtful = (row: RosterRow): boolean =>
    unlikelyRows.has(row) || outlierLineNumbers.includes(row.lineNumber);
  return rows.map((row) => (row.player && isDoubtful(row) ? { ...row, isDoubtful: true } : row));
}

function flagDuplicates(
  rows: readonly RosterRow[],
  existingPlayers: ParseRosterOptions["existingPlayers"] = []
): RosterRow[] {
  const lineNumbersByKey = new Map<string, number | undefined>(
    existingPlayers.map((player) => [getNameKey(player), undefined])
  );
  return rows.map((row) => {
    if (row.status === "invalid") return row;
    const key = getNameKey(row.player);
    if (lineNumbersByKey.has(key)) {
      return { ...row, status: "duplicate", originalLineNumber: lineNumbersByKey.get(key) };
    }
    lineNumbersByKey.set(key, row.lineNumber);
    return row;
  });
}

/**
 * Reads a class list from the bytes of a CSV file or from pasted text. A faulty row is returned as invalid;
 * only input that is past the limits, or is not text, throws a `DomainError`.
 */
export function parseRoster(input: Uint8Array | string, options: ParseRosterOptions = {}): ParsedRoster {
  const table = readTable(decodeRoster(input));
  const columns = listColumns(table);
  const proposedMapping = proposeMapping(table, columns);
  const { mapping = proposedMapping, existingPlayers, swappedRowIds = new Set() } = options;
  const readName = createNameReader(table.headers, mapping, mapping.firstName === proposedMapping.firstName);
  const genderCells = table.records.map(({ cells }) => getCell(cells, mapping.gender));
  const parseGender = createGenderParser(getCell(table.headers, mapping.gender), genderCells);
  const unreadColumns = listUnreadColumns(columns, mapping);
  const headingValues = listHeadingValues(table.records);
  let indexInLine = 0;
  const recordRows = table.records.map((record, index) => {
    indexInLine = record.lineNumber === table.records[index - 1]?.lineNumber ? indexInLine + 1 : 0;
    const id = `${record.lineNumber}:${indexInLine}`;
    const context = { mapping, parseGender, unreadColumns, headingValues: headingValues[index] };
    return createRow(id, record, readName(record.cells, swappedRowIds.has(id)), context);
  });
  const rows = flagDuplicates(flagDoubtfulRows(recordRows, table), existingPlayers);
  const { ignoredLineNumbers, isTypedList } = table;
  return { columns, mapping, rows, ignoredLineNumbers, isTypedList };
}

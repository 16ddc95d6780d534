import { MAX_PLAYER_NAME_LENGTH } from "../common";
import { formatFullName, getNameKey } from "../roster/names";
import { DEFAULT_GENDER, DEFAULT_LEVEL, type Gender } from "../roster/schema";
import { createGenderParser, isMissingValue, parseLevel } from "./cellValues";
import { decodeRoster } from "./decodeRoster";
import { getDeclaredNameOrder, matchHeader } from "./headers";
import { proposeMapping } from "./mapping";
import { listColumns, readTable } from "./readTable";
import { orderNamePair, splitFullName, type NameSplit } from "./splitFullName";
import type {
  ColumnMapping,
  ParsedRoster,
  ParseRosterOptions,
  PlayerName,
  RosterRow,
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

function createRow(
  record: TableRecord,
  mapping: ColumnMapping,
  name: NameSplit,
  parseGender: (cell: string) => Gender | undefined
): RosterRow {
  const { lineNumber, cells } = record;
  const { firstName, lastName } = name;
  const createInvalidRow = (reason: RowError["reason"], value: string): RosterRow => ({
    lineNumber,
    status: "invalid",
    name: formatFullName(name),
    error: { reason, value }
  });
  const genderCell = getCell(cells, mapping.gender);
  const levelCell = getCell(cells, mapping.level);
  const gender = parseGender(genderCell);
  const level = parseLevel(levelCell);
  const longName = [firstName, lastName].find(({ length }) => length > MAX_PLAYER_NAME_LENGTH);

  if (record.hasQuoteError) return createInvalidRow("unbalancedQuote", cells[cells.length - 1]);
  if (!firstName) return createInvalidRow("missingFirstName", firstName);
  if (longName) return createInvalidRow("nameTooLong", longName);
  if (!gender && !isMissingValue(genderCell)) return createInvalidRow("unreadableGender", genderCell);
  if (!level && !isMissingValue(levelCell)) return createInvalidRow("unreadableLevel", levelCell);
  return {
    lineNumber,
    status: "valid",
    player: { firstName, lastName, gender: gender ?? DEFAULT_GENDER, level: level ?? DEFAULT_LEVEL },
    isNameOrderGuessed: name.isGuessed,
    hasDefaultGender: !gender,
    hasDefaultLevel: !level
  };
}

function flagDuplicates(rows: readonly RosterRow[], existingPlayers: readonly PlayerName[]): RosterRow[] {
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
  const { mapping = proposedMapping, existingPlayers = [], swappedLineNumbers = new Set() } = options;
  const readName = createNameReader(table.headers, mapping, mapping.firstName === proposedMapping.firstName);
  const parseGender = createGenderParser(table.records.map(({ cells }) => getCell(cells, mapping.gender)));
  const rows = table.records.map((record) =>
    createRow(record, mapping, readName(record.cells, swappedLineNumbers.has(record.lineNumber)), parseGender)
  );
  const { ignoredLineNumbers, isTypedList } = table;
  return { columns, mapping, rows: flagDuplicates(rows, existingPlayers), ignoredLineNumbers, isTypedList };
}

import { hasRepeatedValues, isNameValue, LETTER_PATTERN } from "./cellKinds";
import { isMissingValue, parseGender, parseLevel, parseMasteryLabel } from "./cellValues";
import { isGuardianHeader, matchHeader, type HeaderKind } from "./headers";
import { countNameWords, isUpperCaseName, splitByLetterCase } from "./splitFullName";
import { TYPED_COLUMNS } from "./typedLines";
import {
  ROSTER_FIELDS,
  type ColumnMapping,
  type RosterColumn,
  type RosterField,
  type RosterTable
} from "./types";

/** The fraction of the column's values for which `read` returns a truthy result. */
function getMatchRatio({ values }: RosterColumn, read: (value: string) => unknown): number {
  const presentValues = values.filter((value) => !isMissingValue(value));
  return presentValues.filter((value) => read(value)).length / Math.max(1, presentValues.length);
}

function listHeaderColumns(columns: readonly RosterColumn[], ...kinds: HeaderKind[]): RosterColumn[] {
  return columns
    .flatMap((column) => {
      const match = matchHeader(column.header);
      return match && kinds.includes(match.kind) ? [{ column, priority: match.priority }] : [];
    })
    .sort((first, second) => first.priority - second.priority)
    .map(({ column }) => column);
}

/** A header merged over both name columns is saved above the one at `headerIndex`, and the next has none. */
function mapMergedHeader(columns: readonly RosterColumn[], headerIndex?: number): ColumnMapping | undefined {
  const leading = columns.find(({ index }) => index === headerIndex);
  const trailing = columns.find(({ index, header }) => index - 1 === headerIndex && header === "");
  if (!leading || !trailing || getMatchRatio(leading, (value) => countNameWords(value) > 1) > 0.5)
    return undefined;
  const mapping = mapNamesByValue([leading, trailing], leading.values.length);
  return mapping.firstName === undefined ? undefined : mapping;
}

function mapNamesByHeader(columns: readonly RosterColumn[]): ColumnMapping | undefined {
  function findIndex(...kinds: HeaderKind[]): number | undefined {
    const candidates = listHeaderColumns(columns, ...kinds);
    return (
      candidates.find(({ values }) => values.some((value) => LETTER_PATTERN.test(value))) ?? candidates[0]
    )?.index;
  }
  const firstName = findIndex("firstName");
  const lastName = findIndex("lastName", "name");
  if (firstName !== undefined && lastName !== undefined) return { firstName, lastName };

  // "Name" beside "Surname" is the first name.
  const name = findIndex("name");
  if (name !== undefined && name !== lastName) return { firstName: name, lastName };

  const fullName = findIndex("fullName", "name");
  const mergedMapping = mapMergedHeader(columns, fullName);
  if (mergedMapping) return mergedMapping;
  // A "Nom" column of single upper-case words lacks the first names.
  const hasLastNamesOnly = columns.some(
    (column) =>
      column.index === name &&
      getMatchRatio(column, (value) => !value.includes(" ") && isUpperCaseName(value)) > 0.5
  );
  if (fullName !== undefined && !(fullName === name && hasLastNamesOnly)) return { fullName };
  return (firstName ?? lastName) === undefined ? undefined : { firstName, lastName };
}

function mapNamesByValue(columns: readonly RosterColumn[], recordCount: number): ColumnMapping {
  const isClassColumn = (column: RosterColumn): boolean =>
    hasRepeatedValues(column.values) && /\d/.test(column.values[0]);
  const [leading, ...others] = columns.filter(
    (column) => getMatchRatio(column, isNameValue) >= 0.5 && !isClassColumn(column)
  );
  const trailing = others.find(
    (column) => !hasRepeatedValues(column.values) && column.values.length >= recordCount / 2
  );
  if (!trailing || getMatchRatio(leading, splitByLetterCase) > 0.5) return { fullName: leading?.index };
  return getMatchRatio(trailing, isUpperCaseName) - getMatchRatio(leading, isUpperCaseName) > 0.5
    ? { firstName: leading.index, lastName: trailing.index }
    : { firstName: trailing.index, lastName: leading.index };
}

function findGenderColumn(columns: readonly RosterColumn[]): RosterColumn | undefined {
  const hasGenders = (column: RosterColumn): boolean => getMatchRatio(column, parseGender) >= 0.5;
  // Under an unknown header, one repeated letter may be a class or a tick.
  const isMixed = ({ values }: RosterColumn): boolean =>
    ["F", "M"].every((gender) => values.some((value) => parseGender(value) === gender));
  const headerColumns = listHeaderColumns(columns, "gender");
  return (
    headerColumns.find(hasGenders) ??
    columns.find((column) => hasGenders(column) && (column.header === "" || isMixed(column))) ??
    headerColumns[0]
  );
}

function hasLevels(column: RosterColumn): boolean {
  const { values } = column;
  const hasSchoolYears =
    values.includes("5") && values.includes("6") && values.every((value) => /^[3-6]$/.test(value));
  return !hasSchoolYears && getMatchRatio(column, parseLevel) >= 0.5;
}

/** True when `column` is the first digit of a column of classes: "4" beside "4B". */
function isClassPrefix({ values }: RosterColumn, columns: readonly RosterColumn[]): boolean {
  return columns.some(
    (other) =>
      /^(?:class|division)/i.test(other.header) &&
      values.every((value, index) => value === other.values[index]?.[0])
  );
}

/** Numbers under another header, or before the names, are team or row numbers. */
function findLevelColumn(columns: readonly RosterColumn[], nameIndex: number): RosterColumn | undefined {
  return (
    listHeaderColumns(columns, "level").find(
      (column) => hasLevels(column) && !isClassPrefix(column, columns)
    ) ??
    columns.find((column) => getMatchRatio(column, parseMasteryLabel) > 0.5) ??
    columns.find((column) => column.header === "" && column.index > nameIndex && hasLevels(column))
  );
}

function pickFields(mapping: ColumnMapping, isKept: (field: RosterField) => boolean): ColumnMapping {
  const fields = ROSTER_FIELDS.filter((field) => mapping[field] !== undefined && isKept(field));
  return Object.fromEntries(fields.map((field) => [field, mapping[field]]));
}

export function proposeMapping(table: RosterTable, columns: readonly RosterColumn[]): ColumnMapping {
  const playerColumns = columns.filter(({ header }) => !isGuardianHeader(header));
  const names =
    mapNamesByHeader(playerColumns) ??
    (table.isTypedList
      ? { fullName: TYPED_COLUMNS.name }
      : mapNamesByValue(playerColumns, table.records.length));
  const otherColumns = playerColumns.filter(({ index }) => !Object.values(names).includes(index));
  const mapping: ColumnMapping = {
    ...names,
    gender: table.isTypedList ? TYPED_COLUMNS.gender : findGenderColumn(otherColumns)?.index,
    level: table.isTypedList
      ? TYPED_COLUMNS.level
      : findLevelColumn(otherColumns, names.fullName ?? names.firstName ?? 0)?.index
  };
  return pickFields(mapping, (field) => columns.some(({ index }) => index === mapping[field]));
}

/** Maps `field` to `columnIndex`, or unmaps it. A column has one field, and a full name excludes both parts. */
export function assignColumn(
  mapping: ColumnMapping,
  field: RosterField,
  columnIndex?: number
): ColumnMapping {
  if (columnIndex === undefined) return pickFields(mapping, (other) => other !== field);
  const isExcluded = (other: RosterField): boolean =>
    [field, other].includes("fullName") &&
    [field, other].some((name) => name === "firstName" || name === "lastName");
  return {
    ...pickFields(mapping, (other) => mapping[other] !== columnIndex && !isExcluded(other)),
    [field]: columnIndex
  };
}

import { foldText } from "../common";
import { getCellKind, hasRepeatedValues, isNameValue, type CellKind } from "./cellKinds";
import { countNameWords } from "./splitFullName";
import type { RosterColumn, RosterTable, TableRecord } from "./types";

const SAMPLE_COUNT = 40;

/** The columns that have a header or a value. */
export function listColumns({ headers, records }: RosterTable): RosterColumn[] {
  const columnCount = records.reduce((count, { cells }) => Math.max(count, cells.length), headers.length);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headers[index] ?? "",
    values: records.map(({ cells }) => cells[index]).filter(Boolean)
  })).filter(({ header, values }) => header !== "" || values.length > 0);
}

function getColumnKind({ values }: RosterColumn): CellKind {
  const sample = values.slice(0, SAMPLE_COUNT);
  const kinds = sample.map(getCellKind);
  const kind = kinds.find((first) => kinds.filter((second) => second === first).length > kinds.length / 2);
  if (!kind || (kind !== "gender" && hasRepeatedValues(sample))) return "other";
  const multiWordCount = sample.filter((value) => countNameWords(value) > 1).length;
  return kind === "name" && multiWordCount > Math.max(1, sample.length / 2) ? "fullName" : kind;
}

/** A player and a guardian usually share a last name. */
function hasRepeatedName({ cells }: TableRecord): boolean {
  const words = cells.join(" ").split(" ").filter(isNameValue);
  return new Set(words).size < words.length;
}

/** The number of columns per player when the columns repeat, by header or else by kind of value. */
function findBlockWidth(columns: readonly RosterColumn[], hasHeader: boolean): number | undefined {
  const keys = columns.map((column) => (hasHeader ? foldText(column.header) : getColumnKind(column)));
  const width = keys.findIndex(
    (_, period) => keys.length % period === 0 && keys.every((key, index) => key === keys[index % period])
  );
  const holdsPlayer = hasHeader || keys.includes("fullName") || (width > 1 && keys.includes("name"));
  return width > 0 && holdsPlayer ? width : undefined;
}

/**
 * Gives one record per player for lists laid out side by side, as in "Nom;Prénom;Nom;Prénom". `labels` are the
 * headings such as "Poule A" on the first line.
 */
export function stackColumnBlocks(table: RosterTable, labels: readonly string[]): RosterTable {
  const columns = listColumns(table);
  const hasHeader = table.headers.length > 0;
  const hasLabels = !hasHeader && labels.length > 1 && columns.length % labels.length === 0;
  const width = hasLabels ? columns.length / labels.length : findBlockWidth(columns, hasHeader);
  if (!width || table.records.filter(hasRepeatedName).length > table.records.length / 2) return table;
  const splitCells = (cells: readonly string[]): string[][] =>
    Array.from({ length: columns.length / width }, (_, blockIndex) =>
      columns.slice(blockIndex * width, (blockIndex + 1) * width).map(({ index }) => cells[index] ?? "")
    );
  return {
    ...table,
    headers: hasHeader ? splitCells(table.headers)[0] : [],
    records: table.records.flatMap((record) =>
      splitCells(record.cells)
        .map((cells, blockIndex) => ({
          ...record,
          cells,
          heading: hasLabels ? labels[blockIndex] : record.heading
        }))
        .filter(({ cells }) => cells.some(Boolean))
    )
  };
}

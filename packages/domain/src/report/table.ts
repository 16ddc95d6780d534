import type { Cell, ReportColumn, ReportFormat, TableSection } from "./types";

export interface ColumnDefinition<Item> extends ReportColumn {
  getCell(item: Item, index: number): Cell;
}

export function createTable<Item>(
  items: readonly Item[],
  definitions: readonly ColumnDefinition<NoInfer<Item>>[],
  options: Pick<TableSection, "title" | "startsPage"> = {}
): TableSection {
  return {
    ...options,
    kind: "table",
    columns: [...definitions],
    rows: items.map((item, index) => definitions.map(({ getCell }) => getCell(item, index)))
  };
}

/** `table` without the columns that are restricted to the other format. */
export function selectColumns(table: TableSection, format: ReportFormat): TableSection {
  const isSelected = (_: unknown, index: number): boolean =>
    (table.columns[index].format ?? format) === format;
  return {
    ...table,
    columns: table.columns.filter(isSelected),
    rows: table.rows.map((row) => row.filter(isSelected))
  };
}

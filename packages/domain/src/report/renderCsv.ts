import Papa from "papaparse";

import { FORMULA_PATTERN } from "../csv/formulaEscape";
import { selectColumns } from "./table";
import type { Cell, Report } from "./types";

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = "\uFEFF";

export interface CsvOptions {
  hasHeader: boolean;
  decimalSeparator: "," | ".";
}

export const DEFAULT_CSV_OPTIONS: CsvOptions = { hasHeader: true, decimalSeparator: "," };

export function formatCell(cell: Cell, decimalSeparator: CsvOptions["decimalSeparator"]): string {
  return typeof cell === "number" ? String(cell).replace(".", decimalSeparator) : (cell ?? "");
}

/** Only text is escaped: the `escapeFormulae` option of papaparse would also escape the number "-1,5". */
export function joinRows(
  rows: readonly Cell[][],
  decimalSeparator: CsvOptions["decimalSeparator"],
  dialect: { delimiter: string; newline: string }
): string {
  const encodeCell = (cell: Cell): string =>
    typeof cell === "string" && FORMULA_PATTERN.test(cell) ? `'${cell}` : formatCell(cell, decimalSeparator);
  return Papa.unparse(
    rows.map((row) => row.map(encodeCell)),
    dialect
  );
}

export function renderCsv(report: Report, { hasHeader, decimalSeparator } = DEFAULT_CSV_OPTIONS): string {
  const table = report.sections.find((section) => section.kind === "table");
  if (!table) throw new Error(`report "${report.title}" has no table section`);
  const { columns, rows } = selectColumns(table, "csv");
  const lines = hasHeader ? [columns.map(({ label }) => label), ...rows] : rows;
  return BYTE_ORDER_MARK + joinRows(lines, decimalSeparator, { delimiter: ";", newline: "\r\n" }) + "\r\n";
}

export * from "./builders/players";
export * from "./fileName";
export { DEFAULT_CSV_OPTIONS, formatCell, renderCsv, type CsvOptions } from "./renderCsv";
export type { Report, ReportFormat } from "./types";

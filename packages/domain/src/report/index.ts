export * from "./builders/brackets";
export { buildMatchResultsReport } from "./builders/matchResults";
export * from "./builders/players";
export * from "./builders/poolSheets";
export * from "./builders/ranking";
export * from "./fileName";
export * from "./html/renderPdfDocument";
export { DEFAULT_CSV_OPTIONS, formatCell, renderCsv, type CsvOptions } from "./renderCsv";
export type { Report, ReportFormat } from "./types";

export interface CsvErrorValues {
  rosterTooLarge: { byteCount: number };
  rosterTooManyRows: { rowCount: number };
  rosterNotText: { characterIndex: number };
}

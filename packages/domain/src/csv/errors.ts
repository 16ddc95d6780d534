export interface CsvErrorValues {
  rosterTooLarge: { byteCount: number };
}

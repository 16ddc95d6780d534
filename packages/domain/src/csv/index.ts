export { assertRosterSize } from "./decodeRoster";
export { assignColumn } from "./mapping";
export { parseRoster } from "./parseRoster";
export {
  ROSTER_FIELDS,
  type ColumnMapping,
  type InvalidRosterRow,
  type ParsedRoster,
  type ParseRosterOptions,
  type PlayerRosterRow,
  type RosterColumn,
  type RosterField,
  type RosterRow,
  type RowError
} from "./types";

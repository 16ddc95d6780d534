import { formatList, MAX_PLAYER_NAME_LENGTH } from "@classcourt/domain";
import type { PlayerRosterRow, RosterColumn, RosterField, RowError } from "@classcourt/domain/csv";

const SAMPLE_COUNT = 3;
const MAX_EXCERPT_LENGTH = 32;
const MAX_LISTED_LINE_COUNT = 8;

export const FIELD_LABELS: Record<RosterField, string> = {
  lastName: "Last name",
  firstName: "First name",
  fullName: "Full name",
  gender: "Gender",
  level: "Level"
};

export function formatExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${[...text].slice(0, MAX_EXCERPT_LENGTH - 1).join("")}…` : text;
}

export function getColumnLabel({ header, index }: RosterColumn): string {
  return header || `Column ${index + 1}`;
}

export function formatColumnSamples({ values }: RosterColumn): string {
  return [...new Set(values)].slice(0, SAMPLE_COUNT).map(formatExcerpt).join(", ") || "Empty";
}

/** "line 3", "lines 3 and 7", "lines 1, 2, … and 12 more". */
export function formatLineNumbers(lineNumbers: readonly number[]): string {
  const items = lineNumbers.slice(0, MAX_LISTED_LINE_COUNT).map(String);
  if (lineNumbers.length > items.length) items.push(`${lineNumbers.length - items.length} more`);
  return `${lineNumbers.length === 1 ? "line" : "lines"} ${formatList(items)}`;
}

/** "" for a row without a warning. */
export function describeRowWarning({
  status,
  originalLineNumber,
  isDoubtful,
  hasDamagedLetter,
  unreadText
}: PlayerRosterRow): string {
  return [
    status === "duplicate" &&
      (originalLineNumber ? `Duplicate of line ${originalLineNumber}` : "Duplicate: already in the group"),
    isDoubtful && "This does not look like one player's name. Tick it if it is",
    hasDamagedLetter &&
      "An accent is damaged in this list. Save it again as CSV UTF-8, or correct the name later",
    unreadText && `“${formatExcerpt(unreadText)}” is left out. If it is a player, give them their own line`
  ]
    .filter(Boolean)
    .join(". ");
}

export function describeRowError({ reason, value }: RowError): string {
  const excerpt = `“${formatExcerpt(value)}”`;
  switch (reason) {
    case "missingFirstName":
      return "No first name";
    case "severalNames":
      return "Several names together. Put each player on their own line";
    case "nameTooLong":
      return `A name is longer than ${MAX_PLAYER_NAME_LENGTH} characters`;
    case "unreadableGender":
      return `Gender ${excerpt} is not F, M or X`;
    case "unreadableLevel":
      return `Level ${excerpt} is not 1, 2, 3 or 4`;
    case "unbalancedQuote":
      return `A quotation mark is out of place near ${excerpt}`;
  }
}

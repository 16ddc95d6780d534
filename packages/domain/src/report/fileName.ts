import { getCalendarDate } from "../common";
import type { Report } from "./types";

/** Three segments of this size and a date stay under the 255 bytes that file systems allow. */
const MAX_SEGMENT_BYTES = 78;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, "_").length;
}

/** Keeps the letters and digits of any script, and joins the words with hyphens. */
function createSegment(text: string): string {
  const characters = [...text.normalize("NFC").replace(/[^\p{L}\p{M}\p{N}]+/gu, "-")];
  while (countUtf8Bytes(characters.join("")) > MAX_SEGMENT_BYTES) characters.pop();
  return characters.join("").replace(/^-|-$/g, "");
}

/** The file name without its extension: "5B_Autumn-cup_Final-ranking_2027-01-07". */
export function getReportFileStem(report: Report, exportedAt: string): string {
  const { groupName, subjectName = "", title, date = exportedAt } = report;
  const segments = [groupName, subjectName, title, getCalendarDate(date)].map(createSegment);
  return segments.filter(Boolean).join("_");
}

import { foldText } from "../common";
import { getCellKind, getRecordSignature } from "./cellKinds";
import type { NameOrder } from "./splitFullName";
import type { RosterField, TableRecord } from "./types";

/** "name" is a bare "Nom" or "Name", whose field depends on the other headers. */
export type HeaderKind = RosterField | "name";

export interface HeaderMatch {
  kind: HeaderKind;
  /** Among the headers of one kind, the lowest value wins. */
  priority: number;
}

/** The header is searched among this many leading records. */
export const HEADER_SEARCH_COUNT = 40;

const GUARDIAN_PATTERN =
  /resp|parent|pere|mere|tuteur|tutrice|guardian|father|mother|contact|urgence|prof|enseignant|teacher|rl\d/;
const PLAYER_PATTERN =
  /(?:del|des?|du|of)?(?:eleve|etudiant|joueur|joueuse|enfant|apprenant|student|pupil|player|participant|child)(?:e?s(?!urname|ex))?/;
const LAST_NAME_FIRST_PATTERN =
  /^(?:noms?|last(?:name)?|surname)(?:et|and)?(?:prenoms?|first(?:name)?|forename)$/;
const FIRST_NAME_FIRST_PATTERN =
  /^(?:prenoms?|first(?:name)?|forename)(?:et|and)?(?:noms?|last(?:name)?|surname)$/;

/** In priority order. Each applies to the header's key without the word for a player. */
const HEADER_PATTERNS: readonly [HeaderKind, RegExp][] = [
  ["fullName", LAST_NAME_FIRST_PATTERN],
  ["fullName", FIRST_NAME_FIRST_PATTERN],
  ["fullName", /^(?:nomcomplet|fullname|identite|)$/],
  ["firstName", /^(?:(?:premier|1er)?prenoms?1?|first|(?:legal)?(?:first|given|fore)names?)$/],
  ["lastName", /^(?:noms?(?:de)?famille|patronyme|last|(?:legal)?(?:last|family|sur)names?)$/],
  ["name", /^(?:noms?|names?)$/],
  ["firstName", /^(?:prenom|preferred(?:first|fore)?name)/],
  ["lastName", /^nom(?:d?usage|usuel|(?:de)?naissance|patronymique|legal)$/],
  [
    "gender",
    /^(?:(?:code|legal)?(?:sexe?|genre|gender)s?(?:code|identity|facultatif|optional|(?:[fghmx\d]|o[ru]|fille|garcon|masculin|feminin|e?male)*)|f[gmh]|[gmh]f|fillegarcon|garconfille|civilite)$/
  ],
  ["level", /maitrise|mastery/],
  ["level", /niveau|level|^(?:niv|lvl|skill|ability)$/]
];

/** Letters and digits only, so that case, accents, spacing and punctuation make no difference. */
function getHeaderKey(header: string): string {
  return foldText(header).replace(/[^a-z0-9]/g, "");
}

export function isGuardianHeader(header: string): boolean {
  return GUARDIAN_PATTERN.test(getHeaderKey(header));
}

export function matchHeader(header: string): HeaderMatch | undefined {
  const key = getHeaderKey(header);
  if (key === "" || GUARDIAN_PATTERN.test(key)) return undefined;
  const fieldKey = key.replace(PLAYER_PATTERN, "");
  const priority = HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(fieldKey));
  return priority < 0 ? undefined : { kind: HEADER_PATTERNS[priority][0], priority };
}

/** The order that a header such as "Nom Prénom" states. */
export function getDeclaredNameOrder(header: string): NameOrder | undefined {
  const fieldKey = getHeaderKey(header).replace(PLAYER_PATTERN, "");
  if (LAST_NAME_FIRST_PATTERN.test(fieldKey)) return "lastNameFirst";
  return FIRST_NAME_FIRST_PATTERN.test(fieldKey) ? "firstNameFirst" : undefined;
}

/** Whether a cell that matches a header is a value: "Élève" in a status column, or the last name "CHILD". */
function isColumnValue(records: readonly TableRecord[], recordIndex: number, columnIndex: number): boolean {
  const { cells } = records[recordIndex];
  const [previousCells, nextCells] = [records[recordIndex - 1]?.cells, records[recordIndex + 1]?.cells];
  if ([previousCells, nextCells].some((other) => other?.[columnIndex] === cells[columnIndex])) return true;
  if (cells.filter(Boolean).length === 1) return false;
  const kinds = cells.map(getCellKind);
  const resemblesPlayer =
    kinds.includes("gender") || (kinds[columnIndex] === "upperCaseName" && kinds.includes("name"));
  const signature = getRecordSignature(cells);
  const [matchesPrevious, matchesNext] = [previousCells, nextCells ?? previousCells].map(
    (other) => getRecordSignature(other) === signature
  );
  return resemblesPlayer ? matchesPrevious || matchesNext : matchesPrevious && matchesNext;
}

function countHeaderKinds(records: readonly TableRecord[], recordIndex: number): number {
  const matches = records[recordIndex].cells.flatMap((cell, columnIndex) => {
    const kind = matchHeader(cell)?.kind;
    return kind ? [{ kind, columnIndex }] : [];
  });
  if (matches.length === 1 && isColumnValue(records, recordIndex, matches[0].columnIndex)) return 0;
  const kinds = matches.map(({ kind }) => kind);
  return kinds.every((kind) => kind === "level") ? 0 : new Set(kinds).size;
}

/** The index of the earliest record that names the most fields. Undefined when none names any. */
export function findHeaderIndex(records: readonly TableRecord[]): number | undefined {
  const kindCounts = records
    .slice(0, HEADER_SEARCH_COUNT)
    .map((_, index) => countHeaderKinds(records, index));
  const maximumCount = Math.max(0, ...kindCounts);
  return maximumCount > 0 ? kindCounts.indexOf(maximumCount) : undefined;
}

import { foldText } from "../common";
import { getCellKind, getRecordSignature } from "./cellKinds";
import type { NameOrder } from "./splitFullName";
import type { RosterField, TableRecord } from "./types";

/** "name" is a bare "Nom" or "Name", whose field depends on the other headers. */
export type HeaderKind = RosterField | "name";

interface HeaderMatch {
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
/** An online form's question: "What is your first name?". */
const QUESTION_PATTERN = /^(?:what(?:is|s)|quel(?:le)?est)?(?:your|ton|votre)(?=.)/;
const LAST_NAME_FIRST_PATTERN =
  /^(?:noms?|last(?:name)?|surname)(?:et|and)?(?:prenoms?|first(?:name)?|forename)$/;
const FIRST_NAME_FIRST_PATTERN =
  /^(?:prenoms?|first(?:name)?|forename)(?:et|and)?(?:noms?|last(?:name)?|surname)$/;

/** In priority order. Each applies to the result of `getFieldKey`. */
const HEADER_PATTERNS: readonly [HeaderKind, RegExp][] = [
  ["fullName", LAST_NAME_FIRST_PATTERN],
  ["fullName", FIRST_NAME_FIRST_PATTERN],
  ["fullName", /^(?:nomcomplet|(?:full|display)name|identite|)$/],
  ["firstName", /^(?:(?:premier|1er)?prenoms?1?|first|(?:legal)?(?:first|given|fore|f)names?)$/],
  ["lastName", /^(?:noms?(?:de)?famille|patronyme|last|(?:legal)?(?:last|family|sur|l)names?)$/],
  ["name", /^(?:noms?|names?)$/],
  ["firstName", /^(?:prenom|preferred(?:first|fore)?name)/],
  // "Prénom" mistyped, or with its accent damaged by an earlier conversion.
  ["firstName", /^p(?:r[^o]?|er?)noms?$/],
  ["lastName", /^nom(?:d?usage|usuel|(?:de)?naissance|patronymique|legal)$/],
  [
    "gender",
    /^(?:(?:code|legal)?(?:sexe?|genre|gender)s?(?:code|identity|facultatif|optional|(?:[fghmx\d]|o[ru]|fille|garcon|masculin|feminin|e?male)*)|f[gmh]|[gmh]f|fillegarcon|garconfille|boy(?:or)?girl|girl(?:or)?boy|civilite)$/
  ],
  ["level", /maitrise|mastery/],
  ["level", /^(?!year|grade|niveau(?:de)?(?:classe|scolaire)).*(?:niveau|level)|^(?:niv|lvl|skill|ability)$/]
];

/** Letters and digits only, so that case, accents, spacing and punctuation make no difference. */
function getHeaderKey(header: string): string {
  return foldText(header).replace(/[^a-z0-9]/g, "");
}

function getFieldKey(headerKey: string): string {
  return headerKey.replace(QUESTION_PATTERN, "").replace(PLAYER_PATTERN, "");
}

export function isGuardianHeader(header: string): boolean {
  return GUARDIAN_PATTERN.test(getHeaderKey(header));
}

export function matchHeader(header: string): HeaderMatch | undefined {
  const key = getHeaderKey(header);
  if (key === "" || GUARDIAN_PATTERN.test(key)) return undefined;
  const fieldKey = getFieldKey(key);
  const priority = HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(fieldKey));
  return priority < 0 ? undefined : { kind: HEADER_PATTERNS[priority][0], priority };
}

/** The order that a header such as "Nom Prénom" states. */
export function getDeclaredNameOrder(header: string): NameOrder | undefined {
  const fieldKey = getFieldKey(getHeaderKey(header));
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

/** Merges a second header row, such as "Nom;Prénom;" below "Élève;;Sexe", into the one at `headerIndex`. */
export function mergeHeaderRows(
  records: readonly TableRecord[],
  headerIndex: number
): readonly TableRecord[] {
  const header = records[headerIndex];
  const nextCells = records.at(headerIndex + 1)?.cells ?? [];
  const matchIndexes = [...nextCells.keys()].filter((index) => matchHeader(nextCells[index]));
  if (matchIndexes.length < 2 || matchIndexes.every((index) => header.cells[index])) return records;
  const cells = Array.from(
    { length: Math.max(header.cells.length, nextCells.length) },
    (_, index) => nextCells[index] || header.cells[index] || ""
  );
  return [...records.slice(0, headerIndex), { ...header, cells }, ...records.slice(headerIndex + 2)];
}

import { foldText } from "../common";
import { normalizeText } from "../roster/normalizeText";
import { parseGender, parseLevel } from "./cellValues";
import { unescapeFormula } from "./formulaEscape";
import { isUpperCaseWord, splitByLetterCase } from "./splitFullName";
import type { TableRecord, TextLine } from "./types";

/** The cell index of each value in the records of `splitTypedLines`. */
export const TYPED_COLUMNS = { name: 0, gender: 1, level: 2 } as const;

const MIN_SERIES_LENGTH = 3;
const BULLET_PATTERN = /^\s*(?:[-–—*•◦▪■●○·‣⁃➢►→☐☑✓✔\uf0a7\uf0b7]+|[+>](?=\s))\s*(?:\[[ x]?\]\s*)?/i;
const NUMBERING_PATTERN = /^\s*(?:[(#]|n°\s?)?\d{1,4}(?:\s?[-–—.,):/]+(?!\d)\s*|°?\s+)/i;
const SEPARATOR_PATTERN = /^[-–—,/:]+$/;
const NUMBER_PATTERN = /^-?\d+(?:[./]\d+)?$/;
/** A date, a class such as "5B" or "4ème", or an e-mail address. */
const DETAIL_PATTERN = /^\d+[-/.]\d+[-/.]\d+$|^\d{1,2}[a-zè°]|^[^@]+@[^@.]+\./i;
const LETTER_PATTERN = /^[a-z?]$/i;
const LABEL_WORD_PATTERN = /^(?:tres|bonne|maitrise|niveau|niv\.?|level|sexe|genre|gender)$/;

export function removeListMarker(text: string): string {
  return text.replace(BULLET_PATTERN, "").replace(NUMBERING_PATTERN, "");
}

/** Words, with a "," token for each delimiter and a "(" token where a parenthesis opens a remark. */
function tokenizeLine(text: string): string[] {
  const unquotedText = text.replace(/^"(.*)"$/, (_, content: string) => content.replace(/""/g, '"'));
  const spacedText = unescapeFormula(removeListMarker(unquotedText).trim())
    .replace(/\s[([]([^()[\]]*)[)\]]/g, " ( $1 ")
    .replace(/"?[\t;,|] ?"?/g, " , ")
    .replace(/(\s[FGHMX])[-/]?(\d)\b/i, "$1 $2");
  return normalizeText(spacedText).split(" ");
}

function isAttributeWord(token: string): boolean {
  return (parseGender(token) ?? parseLevel(token)) !== undefined || LABEL_WORD_PATTERN.test(foldText(token));
}

/** Whether `tokens[index]`, the last remaining token of a name, is a separator, a gender or a level. */
function isTrailingAttribute(tokens: readonly string[], index: number, hasInitials: boolean): boolean {
  const token = tokens[index];
  if (SEPARATOR_PATTERN.test(token)) return true;
  if (index === 0) return tokens.length > 1 && token.length === 1 && parseGender(token) !== undefined;
  if (LETTER_PATTERN.test(token))
    return index !== 1 || token === "?" || (!hasInitials && isAttributeWord(token));
  // "Léa M.", "Léa GARÇON" and "NGUYEN Man" are whole names.
  const isNameWord = token.endsWith(".") || (index === 1 && tokens.slice(0, 2).some(isUpperCaseWord));
  return !isNameWord && isAttributeWord(token);
}

/** Whether `segment` is the first name of "Last, First", and not a gender, a level or a remark. */
function isSecondName(leadingName: string, segment: string): boolean {
  const isRemark = segment[0] !== segment[0].toUpperCase() && leadingName !== leadingName.toLowerCase();
  return !isRemark && !isAttributeWord(segment) && !splitByLetterCase(leadingName);
}

function countNameTokens(tokens: readonly string[], hasInitials: boolean): number {
  const boundaryIndex = tokens.findIndex(
    (token) => token === "(" || NUMBER_PATTERN.test(token) || DETAIL_PATTERN.test(token)
  );
  let tokenCount = boundaryIndex < 0 ? tokens.length : boundaryIndex;
  while (tokenCount > 0 && isTrailingAttribute(tokens, tokenCount - 1, hasInitials)) tokenCount--;

  const [leadingName, segment] = tokens.slice(0, tokenCount).join(" ").split(" , ");
  if (!segment) return tokenCount;
  return (isSecondName(leadingName, segment) ? `${leadingName} , ${segment}` : leadingName).split(" ").length;
}

function splitTokens(tokens: readonly string[], hasInitials: boolean): string[] {
  const nameTokenCount = countNameTokens(tokens, hasInitials);
  const attributes = tokens
    .slice(nameTokenCount)
    // The number in "5ème 2" belongs to the class.
    .filter(
      (token, index, tail) => !(NUMBER_PATTERN.test(token) && /^\d(?:e|[eè]me)$/.test(tail[index - 1] ?? ""))
    )
    .filter((token) => token !== "(" && !SEPARATOR_PATTERN.test(token) && !DETAIL_PATTERN.test(token));
  const gender =
    attributes.find(parseGender) ?? (LETTER_PATTERN.test(attributes[0] ?? "") ? attributes[0] : "");
  const levelPhrase = attributes.filter((token) => token !== gender).join(" ");
  const level = parseLevel(levelPhrase)
    ? levelPhrase
    : attributes.find((token) => NUMBER_PATTERN.test(token));
  return [tokens.slice(0, nameTokenCount).join(" ").replace(" , ", ", "), gender, level ?? ""];
}

/** In a series such as "Player 1", "Player 2", "Player 3", the number is part of the name and not a level. */
function mergeSerialNumbers(tokenLists: readonly string[][]): string[][] {
  const isNumbered = (tokens: readonly string[]): boolean => /^\d+$/.test(tokens[1] ?? "");
  const countsByWord = new Map<string, number>();
  for (const [word] of tokenLists.filter(isNumbered))
    countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
  return tokenLists.map((tokens) =>
    isNumbered(tokens) && !parseGender(tokens[0]) && (countsByWord.get(tokens[0]) ?? 0) >= MIN_SERIES_LENGTH
      ? [tokens.slice(0, 2).join(" "), ...tokens.slice(2)]
      : tokens
  );
}

/** Cuts free-text lines such as "3. MARTIN Léa F 2" into `TYPED_COLUMNS`. Other details are dropped. */
export function splitTypedLines(lines: readonly TextLine[]): TableRecord[] {
  const tokenLists = mergeSerialNumbers(lines.map(({ text }) => tokenizeLine(text)));
  // Beside "Tom B" and "Zoé D", the letter of "Léa M" is an initial.
  const letters = tokenLists.map((tokens) => tokens[1] ?? "").filter((token) => /^[a-z]$/i.test(token));
  const hasInitials = letters.filter(parseGender).length <= letters.length / 2;
  return lines.map(({ lineNumber }, index) => ({
    lineNumber,
    cells: splitTokens(tokenLists[index], hasInitials)
  }));
}

/** Puts each name of a lone line such as "Léa, Tom, Noé" on its own line. Other text is unchanged. */
export function expandInlineList(text: string): string {
  const line = text.trim();
  if (/[\n\t\d"]/.test(line)) return text;
  const names = line.split(/[,;] ?/);
  const isList =
    names.every(splitByLetterCase) || (line.split(/[,;] /).length > 2 && !names.some(isAttributeWord));
  return isList && names.length > 1 ? names.join("\n") : text;
}

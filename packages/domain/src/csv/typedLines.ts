import { foldText } from "../common";
import { normalizeText } from "../roster/normalizeText";
import { isRemark } from "./cellKinds";
import { parseGender, parseLevel } from "./cellValues";
import { unescapeFormula } from "./formulaEscape";
import { isUpperCaseName, isUpperCaseWord, splitByLetterCase } from "./splitFullName";
import type { TableRecord, TextLine } from "./types";

/** The cell index of each value in the records of `splitTypedLines`. A last cell holds the other words. */
export const TYPED_COLUMNS = { name: 0, gender: 1, level: 2 } as const;
/** The comma of a closing "2,5" is no delimiter. */
export const DECIMAL_COMMA_PATTERN = /( \d),(\d)$/;

const MIN_SERIES_LENGTH = 3;
const BULLET_PATTERN = /^\s*(?:[-–—*•◦▪■●○·‣⁃➢►→☐☑✓✔\uf0a7\uf0b7]+|[+>](?=\s))\s*(?:\[[ x]?\]\s*)?/i;
const NUMBERING_PATTERN = /^\s*(?:(?:[(#]|n°\s?)?\d{1,4}(?:\s?[-–—.,):/]+(?!\d)\s*|°?\s+)|[a-z]\) )/i;
/** Emoji, with the joiner and gender sign of a sequence, and asterisks. */
const DECORATION_PATTERN =
  /(?:[\ud83c-\ud83e][\udc00-\udfff]|[\u2643-\u27bf\u2b50]|\ufe0f)(?:\u200d[♀♂]?)?|\*/g;
const SEPARATOR_PATTERN = /^[-–—,/:]+$/;
const NUMBER_PATTERN = /^-?\d+(?:[./]\d+)?[+-]?$/;
/** A date, a class such as "5B" or "4ème", or an e-mail address. */
const DETAIL_PATTERN = /^\d+[-/.]\d+[-/.]\d+$|^\d{1,2}[a-zè°]|^[^@]+@[^@.]+\./i;
const SINGLE_LETTER_PATTERN = /^[a-z?]$/i;
const LABEL_WORD_PATTERN =
  /^(?:tres|bonne|maitrise|niveau|niv\.?|level|sexe|genre|gender|absente?|dispensee?|inapte)$/;
/** Names that, in another letter case, are a level or a gender. */
const HOMONYM_PATTERN = /^(?:Mi|Man)$/;

export function removeListMarker(text: string): string {
  return text.replace(BULLET_PATTERN, "").replace(NUMBERING_PATTERN, "");
}

/** Words, with a "," token for each delimiter and a "(" token where a parenthesis opens a remark. */
function tokenizeLine(text: string): string[] {
  const unquotedText = text.replace(/^"(.*)"$/, (_, content: string) => content.replace(/""/g, '"'));
  const spacedText = unescapeFormula(removeListMarker(unquotedText.replace(DECORATION_PATTERN, "")).trim())
    .replace(/([a-zß-ÿ]{2})\.$/, "$1")
    .replace(/([a-zß-ÿ])[:=](?=[\s\d])/gi, "$1 : ")
    .replace(DECIMAL_COMMA_PATTERN, "$1.$2")
    .replace(/\s[([]([^()[\]]*)[)\]]/g, " ( $1 ")
    .replace(/"?[\t;,|] ?"?/g, " , ")
    .replace(/(\s[FGHMX])[-/]?(\d)\b/i, "$1 $2");
  const tokens = normalizeText(spacedText).split(" ");
  return DETAIL_PATTERN.test(tokens[0]) && tokens[1]?.length > 1 ? tokens.slice(1) : tokens;
}

export function isAttributeWord(token: string): boolean {
  return (parseGender(token) ?? parseLevel(token)) !== undefined || LABEL_WORD_PATTERN.test(foldText(token));
}

/** Whether `tokens[index]`, the last remaining token of a name, is a separator, a gender or a level. */
function isTrailingAttribute(tokens: readonly string[], index: number, hasInitials: boolean): boolean {
  const token = tokens[index];
  if (SEPARATOR_PATTERN.test(token)) return true;
  if (index === 0) return tokens.length > 1 && token.length === 1 && parseGender(token) !== undefined;
  if (SINGLE_LETTER_PATTERN.test(token))
    return index !== 1 || token === "?" || (!hasInitials && isAttributeWord(token));
  // "Léa M.", "Léa GARÇON" and "NGUYEN Man" are whole names.
  const isNameWord =
    token.endsWith(".") ||
    HOMONYM_PATTERN.test(token) ||
    (index === 1 && tokens.slice(0, 2).some(isUpperCaseWord));
  return !isNameWord && isAttributeWord(token);
}

/** Whether `segment` is the first name of "Last, First", and not a gender, a level or a remark. */
function isSecondName(leadingName: string, segment: string): boolean {
  // In "de ROUVELZAC", the only candidate for a first name is a particle.
  const { firstName = "" } = splitByLetterCase(leadingName) ?? {};
  const lacksFirstName =
    firstName === "" || (isUpperCaseName(leadingName) && firstName === firstName.toLowerCase());
  return lacksFirstName && !isRemark(segment, leadingName) && !isAttributeWord(segment);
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
    attributes.find(parseGender) ?? (SINGLE_LETTER_PATTERN.test(attributes[0] ?? "") ? attributes[0] : "");
  const levelPhrase = attributes.filter((token) => token !== gender).join(" ");
  const level = parseLevel(levelPhrase)
    ? levelPhrase
    : attributes.find((token) => NUMBER_PATTERN.test(token));
  const otherWords = attributes.filter((token) => token !== gender && !isAttributeWord(token));
  return [
    tokens.slice(0, nameTokenCount).join(" ").replace(" , ", ", "),
    gender,
    level ?? "",
    otherWords.join(" ")
  ];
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

/** Cuts free-text lines such as "3. MARTIN Léa F 2" into `TYPED_COLUMNS`. */
export function splitTypedLines(lines: readonly TextLine[]): TableRecord[] {
  const tokenLists = mergeSerialNumbers(lines.map(({ text }) => tokenizeLine(text)));
  // Beside "Tom B" and "Zoé D", the letter of "Léa M" is an initial.
  const letters = tokenLists.map((tokens) => tokens[1] ?? "").filter((token) => /^[a-z]$/i.test(token));
  const hasInitials = letters.filter(parseGender).length <= letters.length / 2;
  return lines.map(({ lineNumber, heading }, index) => ({
    lineNumber,
    heading,
    cells: splitTokens(tokenLists[index], hasInitials)
  }));
}

/** The cells of one line, read without the context of the other lines. */
export function splitTypedLine(text: string): string[] {
  return splitTokens(tokenizeLine(text), false);
}

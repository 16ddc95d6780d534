import type { PlayerName } from "./types";

export type NameOrder = "lastNameFirst" | "firstNameFirst";

export interface NameSplit extends PlayerName {
  isGuessed: boolean;
}

const PARTICLE_PATTERN =
  /^(?:a[iï]t|al|ben|bin|da|das|de|del|della|den|der|des|di|do|dos|du|el|la|le|les|mac|mc|ould|saint|st|ten|ter|van|von)$/i;
/** The part of an upper-case last name that keeps lower-case letters: "McDONALD", "d'ORVANCEL". */
const LOWER_CASE_PREFIX_PATTERN = /^(?:Ma?c|[dl]['’]|[AaEe]l-)/;
const SUFFIX_PATTERN = /^(?:[JS]r\.?|III?|IV)$/;
/** "AJ", "TJ". */
const INITIALS_PATTERN = /^[A-Z]J$/;
const DASH_PATTERN = /^[-–—]+$/;

/** False for initials, for a suffix such as "III", and for scripts that have no letter case. */
export function isUpperCaseWord(word: string): boolean {
  if (SUFFIX_PATTERN.test(word) || INITIALS_PATTERN.test(word)) return false;
  const stem = word.replace(LOWER_CASE_PREFIX_PATTERN, "");
  return stem.length > 1 && !stem.endsWith(".") && stem === stem.toUpperCase() && stem !== stem.toLowerCase();
}

/** True when `name` has an upper-case word, and no other word except particles and dashes. */
export function isUpperCaseName(name: string): boolean {
  const words = name.split(" ");
  return (
    words.some(isUpperCaseWord) &&
    words.every((word) => isUpperCaseWord(word) || PARTICLE_PATTERN.test(word) || DASH_PATTERN.test(word))
  );
}

/** Particles and dashes do not count. */
export function countNameWords(name: string): number {
  return name.split(" ").filter((word) => !PARTICLE_PATTERN.test(word) && !DASH_PATTERN.test(word)).length;
}

/** True when upper-case and capitalized words alternate twice, as in "MARTIN Léa DURAND Tom". */
export function hasSeveralNames(fullName: string): boolean {
  const upperCaseFlags = fullName
    .split(" ")
    .filter((word) => word.length > 2 && word !== word.toLowerCase() && !PARTICLE_PATTERN.test(word))
    .map(isUpperCaseWord);
  return upperCaseFlags.filter((flag, index) => flag !== upperCaseFlags[index - 1]).length >= 4;
}

/** Joins `words` without a dash at either end, where it only separated the two names. */
function joinWords(words: readonly string[]): string {
  return words
    .filter((word, index) => (index > 0 && index < words.length - 1) || !DASH_PATTERN.test(word))
    .join(" ");
}

/** The upper-case words, with their particles, are the last name. Undefined when case does not decide. */
export function splitByLetterCase(fullName: string): PlayerName | undefined {
  const words = fullName.split(" ");
  const upperCaseFlags = words.map(isUpperCaseWord);
  const endIndex = upperCaseFlags.lastIndexOf(true) + 1;
  let startIndex = upperCaseFlags.indexOf(true);
  if (startIndex < 0) return undefined;

  // In "Ben MARTIN" the first word is the only candidate for the first name.
  const minimumIndex = endIndex === words.length ? 1 : 0;
  while (startIndex > minimumIndex && PARTICLE_PATTERN.test(words[startIndex - 1])) startIndex--;
  const firstName = joinWords([...words.slice(0, startIndex), ...words.slice(endIndex)]);
  return firstName ? { firstName, lastName: joinWords(words.slice(startIndex, endIndex)) } : undefined;
}

function countLeadingParticles(words: readonly string[]): number {
  const index = words.findIndex((word) => !PARTICLE_PATTERN.test(word));
  return index < 0 ? words.length : index;
}

function splitLastNameFirst(words: readonly string[]): PlayerName {
  let index = Math.min(countLeadingParticles(words) + 1, words.length - 1);
  while (index < words.length - 2 && DASH_PATTERN.test(words[index])) index += 2;
  return { lastName: joinWords(words.slice(0, index)), firstName: joinWords(words.slice(index)) };
}

function splitFirstNameFirst(words: readonly string[]): PlayerName {
  let index = words.length - 1;
  if (index > 1 && SUFFIX_PATTERN.test(words[index])) index--;
  while (index > 2 && DASH_PATTERN.test(words[index - 1])) index -= 2;
  while (index > 1 && PARTICLE_PATTERN.test(words[index - 1])) index--;
  return { firstName: joinWords(words.slice(0, index)), lastName: joinWords(words.slice(index)) };
}

/** School software writes "NOM PRÉNOM"; people write "Prénom Nom", which never starts with a particle. */
function guessNameOrder(words: readonly string[]): NameOrder {
  const particleCount = countLeadingParticles(words);
  const hasLeadingParticle = particleCount > 0 && particleCount < words.length - 1;
  return hasLeadingParticle || words.some(isUpperCaseWord) ? "lastNameFirst" : "firstNameFirst";
}

/** Orders two separate names. Unless one alone is upper-case, the guess is "Last, First". */
export function orderNamePair(leadingName: string, trailingName: string, isSwapped: boolean): NameSplit {
  const isTrailingUpperCase = isUpperCaseName(trailingName);
  const isGuessed = isUpperCaseName(leadingName) === isTrailingUpperCase;
  return (isGuessed ? isSwapped : isTrailingUpperCase)
    ? { firstName: leadingName, lastName: trailingName, isGuessed }
    : { firstName: trailingName, lastName: leadingName, isGuessed };
}

/** `isSwapped` reverses a guess, and `declaredOrder` informs it. Neither overrides letter case. */
export function splitFullName(fullName: string, isSwapped: boolean, declaredOrder?: NameOrder): NameSplit {
  const [leadingName, ...otherNames] = fullName.split(",").map((name) => name.trim());
  if (otherNames.length > 0) {
    const trailingName = otherNames.filter(Boolean).join(" ");
    return leadingName && trailingName
      ? orderNamePair(leadingName, trailingName, isSwapped !== (declaredOrder === "firstNameFirst"))
      : { firstName: trailingName, lastName: leadingName, isGuessed: false };
  }

  const words = fullName.split(" ");
  const decidedName =
    words.length === 1 ? { firstName: fullName, lastName: "" } : splitByLetterCase(fullName);
  if (decidedName) return { ...decidedName, isGuessed: false };

  const isLastNameFirst = ((declaredOrder ?? guessNameOrder(words)) === "lastNameFirst") !== isSwapped;
  return { ...(isLastNameFirst ? splitLastNameFirst(words) : splitFirstNameFirst(words)), isGuessed: true };
}

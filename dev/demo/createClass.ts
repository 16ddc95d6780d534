import { addPlayers, createGroup, LEVELS, type Group, type PlayerInput } from "@classcourt/domain";

const FIRST_NAMES = {
  F: [
    "Léa",
    "Inès",
    "Chloé",
    "Maya",
    "Jade",
    "Amira",
    "Zoé",
    "Lina",
    "Manon",
    "Sofia",
    "Aya",
    "Elsa",
    "Nora",
    "Yuna",
    "Rose",
    "Alba"
  ],
  M: [
    "Noé",
    "Hugo",
    "Adam",
    "Liam",
    "Malo",
    "Yanis",
    "Tom",
    "Enzo",
    "Sacha",
    "Idris",
    "Jules",
    "Kenji",
    "Omar",
    "Paul",
    "Theo",
    "Milan"
  ]
};
const LAST_NAMES = [
  "Martin",
  "Bernard",
  "Diallo",
  "Petit",
  "Garcia",
  "Nguyen",
  "Moreau",
  "Rossi",
  "Haddad",
  "Laurent",
  "Silva",
  "Keller",
  "Fontaine",
  "Okafor",
  "Vidal",
  "Costa",
  "Weber"
];

export interface ClassOptions {
  name?: string;
  activity?: string;
  playerCount?: number;
  /** Compound first and last names, to try a layout. */
  hasLongNames?: boolean;
}

function createPlayerInput(index: number, nameOffset: number, hasLongNames: boolean): PlayerInput {
  const gender = index % 2 === 0 ? "F" : "M";
  const pairIndex = Math.floor(index / 2);
  const getName = (names: string[], nameIndex: number): string =>
    (hasLongNames ? [nameIndex, nameIndex + 5] : [nameIndex])
      .map((part) => names[part % names.length])
      .join("-");
  return {
    firstName:
      getName(FIRST_NAMES[gender], pairIndex) + (hasLongNames && index % 3 === 0 ? " Dominique" : ""),
    lastName:
      getName(LAST_NAMES, index + nameOffset) + (hasLongNames && index % 4 === 0 ? " de Villeneuve" : ""),
    gender,
    level: LEVELS[LEVELS.length - 1 - (pairIndex % LEVELS.length)]
  };
}

/** A group of invented players: F and M alternate, and levels cycle from 4 down to 1. Ids derive from `groupIndex`. */
export function createClass(
  { name = "5B", activity = "Badminton", playerCount = 12, hasLongNames = false }: ClassOptions = {},
  groupIndex = 0
): Group {
  const idPrefix = `g${String(groupIndex).padStart(3, "0")}`;
  return addPlayers(
    createGroup(`${idPrefix}00000000`, "2026-09-01T08:00:00.000Z", { name, activity }),
    Array.from({ length: playerCount }, (_, index) => ({
      ...createPlayerInput(index, groupIndex * 3, hasLongNames),
      id: `${idPrefix}p${String(index).padStart(7, "0")}`
    }))
  );
}

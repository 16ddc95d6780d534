import { foldText } from "../common";
import { parseGender } from "./cellValues";
import { isUpperCaseWord } from "./splitFullName";

const PLAYER_WORDS = "eleve|student|pupil|player|joueur|fille|garcon|girl|boy";
const LIST_WORDS =
  "total|effectif|moyenne|average|classe?|groupe?|liste?|equipe|team|poule|pool|terrain|court|niveau|level|year|prenom|etc|" +
  "(?:ab|pre)sente?s|dispensee?s|arbitres|referees";
const ACTIVITY_WORDS =
  "eps|badminton|tennis|pingpong|squash|padel|pickleball|escrime|fencing|lutte|wrestling|judo|boxe|boxing|echecs|chess";
/** An annotation has one keyword at least, and no word other than keywords, numbers and fillers. */
const KEYWORD_PATTERN = new RegExp(
  `\\b(?:${LIST_WORDS}|${ACTIVITY_WORDS}|page \\d+|(?:${PLAYER_WORDS})\\(?s)\\b|^1 (?:${PLAYER_WORDS})$`
);
const FILLER_WORD_PATTERN = new RegExp(
  `^(?:\\d.*|c[em]\\d|${LIST_WORDS}|${ACTIVITY_WORDS}|(?:${PLAYER_WORDS})s?|page|table|nom|sexe|nombre|nb|number|count|grand|generale?|des?|du|la|et|dont|sur|and|of|[a-hs]|)$`
);
/** The opening words of a title, a date, a footer, a greeting or a gradebook's scale. */
const OPENING_PATTERNS = [
  /^(?:tournoi|tournament|cycle|seance|liste|college|lycee|ecole|etablissement|annee|matiere|prof|professeure?|enseignante?|teacher)[ :]/,
  /^(?:(?:lun|mar|mercre|jeu|vendre|same)di|(?:mon|tues|wednes|thurs|fri|satur)day),? \d\S* ?\S/,
  /^(?:edite|imprime|exporte|genere|envoye|mis a jour|printed|updated|exported|generated|created|sent) (?:le|par|de|depuis|on|by|from|at|\d+)\b/,
  /^(?:bonjour|cordialement|hello|regards|points possible)\W*$/
];
/** A comment, a Markdown heading, a heading that ends with a colon, or a code fence. */
const MARKUP_PATTERN = /^#+ \D|:$|^```/;
const HORIZONTAL_RULE_PATTERN = /^[-=_*:. ]{3,}$/;
const GROUP_LABEL_PATTERN =
  /^(?:filles|garcons|girls|boys|eleves|(?:ab|pre)sente?s?|(?:equipe|team|poule|pool|groupe?|terrain|court|niveau|level) \S+)$/;

/** Words of a title or a heading. None is a usual name, unlike "Court", "Page" or "Winter". */
const TITLE_WORDS = [
  ACTIVITY_WORDS,
  "(?:volley|basket|hand|foot)-?ball|volley|sports?|club|unss|cup|coupe|league|ladder|tournoi|tournament",
  "classe?|groupe?|equipe|team|liste?|register|roster|school|academy|term|trimestre|periode?",
  "(?:six|cinqu|quatr|trois)ieme|seconde|premiere|terminale|benjamine?s|minimes|cadet(?:te)?s|juniors",
  "debutante?s?|confirmee?s?|experte?s|beginners?|intermediates?|advanced",
  "(?:lun|mar|mercre|jeu|vendre|same)di|(?:tues|wednes|thurs)day"
];
const TITLE_WORD_PATTERN = new RegExp(`^(?:les|the) |\\b(?:${TITLE_WORDS.join("|")})\\b`);

/** True for "Badminton Club" or "Les Aigles". Weaker evidence than `isAnnotation`, so the row is kept. */
export function hasTitleWord(text: string): boolean {
  return TITLE_WORD_PATTERN.test(foldText(text));
}

/** True for the heading of some of the players: "Filles", "Poule A". */
export function isGroupLabel(text: string): boolean {
  return GROUP_LABEL_PATTERN.test(foldText(text));
}

/** True for a title, a heading, a total or a footer: a line that describes the list and names no player. */
export function isAnnotation(cells: readonly string[]): boolean {
  const values = cells.filter(Boolean);
  const text = values.join(" ").trim();
  const key = foldText(text).replace(/ping.pong/, "pingpong");
  if (HORIZONTAL_RULE_PATTERN.test(key) || (values.length === 1 && MARKUP_PATTERN.test(key))) return true;
  if (values.length <= 2 && OPENING_PATTERNS.some((pattern) => pattern.test(key))) {
    const [firstWord, secondWord = ""] = text.split(" ");
    const startsWithLastName = isUpperCaseWord(firstWord) && /^[A-ZÀ-Þ][a-zß-ÿ]/.test(secondWord);
    if (!startsWithLastName) return true;
  }
  return (
    KEYWORD_PATTERN.test(key) &&
    !values.some((value) => value.length === 1 && parseGender(value)) &&
    key.split(/[-–—\s:;,.=/()'’]+/).every((word) => FILLER_WORD_PATTERN.test(word))
  );
}

import { foldText } from "../common";

const KEYWORD_PATTERN =
  /\b(?:total|effectif|moyenne|average|classe?|groupe?|liste?|page \d+|(?:eleve|student|pupil|player|joueur|fille|garcon|girl|boy|row)(?:s|\(s))\b|^1 (?:eleve|student|pupil|player)$/;
const FILLER_WORD_PATTERN =
  /^(?:\d.*|total|effectif|moyenne|average|classe?|groupe?|liste?|page|(?:eleve|student|pupil|player|joueur|fille|garcon|girl|boy|row)s?|nombre|nb|number|count|grand|general|generale|des?|du|la|et|dont|sur|and|of|[a-es]|)$/;
const FOOTER_PATTERN =
  /^(?:edite|imprime|exporte|genere|printed|exported|generated|created) (?:le|par|depuis|on|by|from|at|\d+)\b/;
/** A comment, a heading that ends with a colon, or a code fence. */
const MARKUP_PATTERN = /^# \D|:$|^```/;
const HORIZONTAL_RULE_PATTERN = /^[-=_*: ]{3,}$/;

/** True for a title, a heading, a total or a footer: a line that describes the list and names no pupil. */
export function isAnnotation(cells: readonly string[]): boolean {
  const values = cells.filter(Boolean);
  const key = foldText(values.join(" "));
  if (HORIZONTAL_RULE_PATTERN.test(key)) return true;
  if (values.length === 1 && (FOOTER_PATTERN.test(key) || MARKUP_PATTERN.test(key))) return true;
  return (
    KEYWORD_PATTERN.test(key) &&
    key.split(/[-–—\s:;,.=/()'’]+/).every((word) => FILLER_WORD_PATTERN.test(word))
  );
}

import { sumBy } from "@classcourt/domain";

export interface Size {
  width: number;
  height: number;
}

export const LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SIZE = 10;

/** An upper estimate of the advance of `character` in a bold system font, in em. */
function getCharacterWidth(character: string): number {
  if (/[ .,:·'’ijlI]/.test(character)) return 0.33;
  if (/[-frt()]/.test(character)) return 0.46;
  if (/[mwMW%]/.test(character) || character >= "\u2e80") return 1;
  return character === character.toUpperCase() ? 0.74 : 0.61;
}

function getTextWidth(text: string): number {
  return sumBy([...text], getCharacterWidth);
}

/** Lines break after a space or a hyphen. Infinity when a word is wider than `lineWidth`. */
function countLines(wordWidths: readonly number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > lineWidth) return Infinity;
    usedWidth += wordWidth;
    if (usedWidth > lineWidth) [lineCount, usedWidth] = [lineCount + 1, wordWidth];
  }
  return lineCount;
}

/**
 * The largest font size, up to `maxFontSize`, at which all of `text` fits `box`. `adjustsFontSizeToFit` cannot
 * give two texts the same size, and a browser ignores it.
 */
export function fitFontSize(text: string, box: Size, maxFontSize = Infinity): number {
  const wordWidths = (text.match(/[^ -]*[ -]?/g) ?? []).map(getTextWidth);
  let fontSize = Math.floor(Math.min(maxFontSize, box.height / LINE_HEIGHT_RATIO));
  while (fontSize > MIN_FONT_SIZE) {
    if (countLines(wordWidths, box.width / fontSize) * fontSize * LINE_HEIGHT_RATIO <= box.height) break;
    fontSize--;
  }
  return Math.max(MIN_FONT_SIZE, fontSize);
}

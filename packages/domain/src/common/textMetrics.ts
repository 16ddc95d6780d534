export interface Size {
  width: number;
  height: number;
}

export interface FontRange {
  minFontSize: number;
  maxFontSize: number;
  /** The line height divided by the font size. */
  lineHeightRatio: number;
}

/** The text up to the next possible line break, which follows a space or a hyphen. Widths are in em. */
interface Word {
  width: number;
  /** `width` plus that of a trailing space, which takes none at the end of a line. */
  advance: number;
}

const SPACE_WIDTH = 0.33;
const FIRST_FULL_WIDTH_CHARACTER = "\u2e80";

/** An upper estimate for a bold system font, in em. */
function getCharacterWidth(character: string): number {
  if (" \u00a0.,:·'’ijlI".includes(character)) return SPACE_WIDTH;
  if ("-frt()/".includes(character)) return 0.46;
  if ("mwM".includes(character)) return 0.93;
  if ("W%…æœÆŒ".includes(character) || character >= FIRST_FULL_WIDTH_CHARACTER) return 1;
  if (character >= "0" && character <= "9") return 0.7;
  return character === character.toUpperCase() ? 0.76 : 0.61;
}

/** An upper estimate of the width of `text` on one line, for a layout that is decided before the text is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize;
}

function listWords(text: string): Word[] {
  return (text.match(/[^ -]*[ -]|[^ -]+/g) ?? []).map((word) => {
    const advance = estimateTextWidth(word, 1);
    return { advance, width: word.endsWith(" ") ? advance - SPACE_WIDTH : advance };
  });
}

/** The narrowest width at which `text` takes at most two lines and no word breaks. */
export function estimateTwoLineWidth(text: string, fontSize: number): number {
  const textWidth = estimateTextWidth(text, 1);
  let minWidth = textWidth;
  let offset = 0;
  for (const { width, advance } of listWords(text)) {
    minWidth = Math.min(minWidth, Math.max(offset + width, textWidth - offset - advance));
    offset += advance;
  }
  return minWidth * fontSize;
}

/** A word wider than `lineWidth` starts a line, and each break inside it leaves up to 1 em unused. */
function countLines(words: readonly Word[], lineWidth: number): number {
  let lineCount = 1;
  let offset = 0;
  for (const { width, advance } of words) {
    if (offset > 0 && offset + width > lineWidth) [lineCount, offset] = [lineCount + 1, 0];
    for (; offset + width > lineWidth; offset -= Math.max(1, lineWidth - 1)) lineCount++;
    offset += advance;
  }
  return lineCount;
}

/** An upper estimate of the number of lines that `text` wraps to. */
export function estimateLineCount(text: string, lineWidth: number, fontSize: number): number {
  return countLines(listWords(text), lineWidth / fontSize);
}

/** The largest integer size of `range` at which `text` fits `box` and no word breaks, or else `minFontSize`. */
export function findFontSize(text: string, box: Size, range: FontRange): number {
  const { minFontSize, maxFontSize, lineHeightRatio } = range;
  const words = listWords(text);
  const maxWordWidth = Math.max(SPACE_WIDTH, ...words.map(({ width }) => width));
  let fontSize = Math.floor(Math.min(maxFontSize, box.height / lineHeightRatio, box.width / maxWordWidth));
  for (; fontSize > minFontSize; fontSize--)
    if (countLines(words, box.width / fontSize) * fontSize * lineHeightRatio <= box.height) return fontSize;
  return minFontSize;
}

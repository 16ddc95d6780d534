import { markup, type Markup } from "./markup";
import type { Size } from "./page";

export const LINE_HEIGHT = 1.15;
/** Android's WebView draws no smaller text. */
const MIN_FONT_SIZE = 8;
/** The share of its lines that wrapped text fills. */
const WRAPPED_FILL_RATIO = 0.8;

/** An upper estimate for bold system fonts. */
function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    if (character >= "\u1100" || "MWmw".includes(character)) widthEm += 1;
    else if (" -.,'iIljft".includes(character)) widthEm += 0.36;
    else widthEm += character === character.toLowerCase() ? 0.61 : 0.76;
  }
  return widthEm;
}

function findFontSize(text: string, { width, height }: Size, maxFontSize: number): number {
  const widthEm = estimateWidthEm(text);
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize--) {
    const lineCount = Math.floor(height / (fontSize * LINE_HEIGHT));
    if (widthEm * fontSize <= width * lineCount * (lineCount > 1 ? WRAPPED_FILL_RATIO : 1)) return fontSize;
  }
  return MIN_FONT_SIZE;
}

/** `text` at the largest font size at which it fits in `box`, wrapped if necessary. */
export function renderFittedText(text: string, box: Size, maxFontSize: number): Markup {
  return markup`<span style="font-size:${findFontSize(text, box, maxFontSize)}px">${text}</span>`;
}

import { estimateLineCount, findFontSize, type Size } from "../../common";
import { markup, type Markup } from "./markup";

export const LINE_HEIGHT = 1.15;
/** Android's WebView draws no smaller text. */
const MIN_FONT_SIZE = 8;

/** `text`, cut to what `box` holds at `MIN_FONT_SIZE`. */
function truncateText(text: string, { width, height }: Size): string {
  const maxLineCount = Math.max(1, Math.floor(height / (MIN_FONT_SIZE * LINE_HEIGHT)));
  const characters = [...text];
  let fittedText = text;
  while (characters.length > 1 && estimateLineCount(fittedText, width, MIN_FONT_SIZE) > maxLineCount) {
    characters.pop();
    fittedText = `${characters.join("")}…`;
  }
  return fittedText;
}

/** `text` at the largest font size at which it fits in `box`, wrapped if necessary; failing that, truncated. */
export function renderFittedText(text: string, box: Size, maxFontSize: number): Markup {
  const fontSize = findFontSize(text, box, {
    minFontSize: MIN_FONT_SIZE,
    maxFontSize,
    lineHeightRatio: LINE_HEIGHT
  });
  const fittedText = fontSize > MIN_FONT_SIZE ? text : truncateText(text, box);
  return markup`<span style="font-size:${fontSize}px">${fittedText}</span>`;
}

import { markup, type Markup } from "./markup";
import type { Size } from "./page";

export const LINE_HEIGHT = 1.15;
/** Android's WebView draws no smaller text. */
const MIN_FONT_SIZE = 8;
/** The fraction of its lines that wrapped text fills. */
const WRAPPED_FILL_RATIO = 0.8;
const FIRST_FULL_WIDTH_CHARACTER = "\u2e80";

/** An upper estimate for bold system fonts. */
function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    if (character >= FIRST_FULL_WIDTH_CHARACTER || "MWmw".includes(character)) widthEm += 1;
    else if (" -.,'iIljft".includes(character)) widthEm += 0.36;
    else widthEm += character === character.toLowerCase() ? 0.61 : 0.76;
  }
  return widthEm;
}

function getCapacityEm({ width, height }: Size, fontSize: number): number {
  const lineCount = Math.floor(height / (fontSize * LINE_HEIGHT));
  return (width * lineCount * (lineCount > 1 ? WRAPPED_FILL_RATIO : 1)) / fontSize;
}

function truncateText(text: string, capacityEm: number): string {
  const characters = [...text];
  while (characters.length > 1 && estimateWidthEm(`${characters.join("")}…`) > capacityEm) characters.pop();
  return `${characters.join("")}…`;
}

/** `text` at the largest font size at which it fits in `box`, wrapped if necessary; failing that, truncated. */
export function renderFittedText(text: string, box: Size, maxFontSize: number): Markup {
  const widthEm = estimateWidthEm(text);
  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && widthEm > getCapacityEm(box, fontSize)) fontSize--;
  const capacityEm = getCapacityEm(box, fontSize);
  const fittedText = widthEm > capacityEm ? truncateText(text, capacityEm) : text;
  return markup`<span style="font-size:${fontSize}px">${fittedText}</span>`;
}

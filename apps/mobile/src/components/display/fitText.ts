import { findFontSize, type Size } from "@classcourt/domain";

export const LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SIZE = 10;

/** Replaces `adjustsFontSizeToFit`, which cannot give two texts the same size and which a browser ignores. */
export function fitFontSize(text: string, box: Size, maxFontSize = Infinity): number {
  return findFontSize(text, box, {
    minFontSize: MIN_FONT_SIZE,
    maxFontSize,
    lineHeightRatio: LINE_HEIGHT_RATIO
  });
}

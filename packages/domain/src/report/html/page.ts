import type { Size } from "../../common";

export type PageOrientation = "portrait" | "landscape";

/**
 * In CSS pixels, like every length of this directory. A4 less 8 px of height, so that a print engine's rounding
 * never adds an empty page.
 */
export const PAGE_SIZES: Record<PageOrientation, Size> = {
  portrait: { width: 793, height: 1114 },
  landscape: { width: 1122, height: 785 }
};

export const PAGE_PADDING = { top: 36, side: 41, bottom: 24 };
export const HEADER_HEIGHT = 84;
export const FOOTER_HEIGHT = 36;
export const SECTION_TITLE_HEIGHT = 32;
export const COLUMN_HEADER_HEIGHT = 24;
export const SECTION_GAP = 20;

export function getContentSize(orientation: PageOrientation): Size {
  const { width, height } = PAGE_SIZES[orientation];
  return {
    width: width - 2 * PAGE_PADDING.side,
    height: height - PAGE_PADDING.top - PAGE_PADDING.bottom - HEADER_HEIGHT - FOOTER_HEIGHT
  };
}

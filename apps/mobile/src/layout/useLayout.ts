import { useWindowDimensions } from "react-native";

import { BROWSER_FONT_SCALE } from "../theme/browserFontScale";
import { MAX_FONT_SCALE } from "../theme/tokens";

const TABLET_MIN_WIDTH = 768;
const WIDE_MIN_WIDTH = 1024;
const TALL_MIN_HEIGHT = 480;
const LARGE_TEXT_MIN_SCALE = 1.25;

export interface Layout {
  width: number;
  height: number;
  /** List and detail sit side by side, and a sheet is a centred dialog. */
  isTablet: boolean;
  isWide: boolean;
  /** A phone in landscape, which can also be `isTablet`. */
  isShort: boolean;
  /** The user's text size; multiply any fixed dimension that holds text by it. */
  fontScale: number;
  /** A dense row should stack its parts. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE) * BROWSER_FONT_SCALE;
  return {
    width,
    height,
    isTablet: width >= TABLET_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isShort: height < TALL_MIN_HEIGHT,
    fontScale,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE
  };
}

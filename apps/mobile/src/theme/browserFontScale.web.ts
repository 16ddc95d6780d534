const DEFAULT_ROOT_FONT_SIZE = 16;

/** react-native-web emits pixel sizes, which ignore the browser's text size setting unless they are scaled. */
export const BROWSER_FONT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

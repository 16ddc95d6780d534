/** iOS and Android scale text by themselves. */
export const BROWSER_FONT_SCALE: number = 1;

const DEFAULT_FONT_SIZE = 16;

/** Sizes are in pixels, which ignore the browser's font-size setting unless we apply it. */
export const textScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

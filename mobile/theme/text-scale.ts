/** A phone scales text by itself. */
export const textScale: number = 1;

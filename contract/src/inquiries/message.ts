export const MESSAGE_LIMIT = 2000;

const BLANK = /^[\s\u200B-\u200D\u2060\u3164]*$/;

/** A message stays as it was written, but for line endings, split Hangul and blank ends. */
export function tidyMessage(text: string): string {
  return BLANK.test(text) ? '' : text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** What the counter shows and the limit counts: a Hangul syllable or a plain emoji is one. */
export function messageLength(text: string): number {
  return Array.from(tidyMessage(text)).length;
}

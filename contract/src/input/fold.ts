/**
 * Text as it is searched: letters and digits, in lower case. NFKC would turn a lone ㅋ into a
 * joining letter, so Hangul is only composed.
 */
export function fold(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\uFF01-\uFF5E]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

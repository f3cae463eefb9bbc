import { wordOf } from '../cells/text';

/** Banksalad gives no numbers, so a product is known by its name, and by its place among namesakes. */
export function keyMaker(kind: string): (name: string) => string {
  const seen = new Map<string, number>();
  return (name) => {
    const word = wordOf(name);
    const nth = (seen.get(word) ?? 0) + 1;
    seen.set(word, nth);
    return `banksalad:${kind}:${word}:${nth}`;
  };
}

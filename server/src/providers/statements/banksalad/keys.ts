import { twinCounter } from '@csf/contract/ledger/pair-rows';
import { wordOf } from '../cells/text';

/** Banksalad gives no numbers, so a product is known by its name, and by its place among namesakes. */
export function keyMaker(kind: string): (name: string) => string {
  const twinOf = twinCounter();
  return (name) => {
    const word = wordOf(name);
    return `banksalad:${kind}:${word}:${twinOf(word) + 1}`;
  };
}

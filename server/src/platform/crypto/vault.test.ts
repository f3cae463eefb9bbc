import { z } from 'zod';
import { expect, test } from 'vitest';
import { members, summaries } from '../tables';
import { UnreadableValue, Vault } from './vault';

const vault = new Vault(Buffer.alloc(32, 1));
const otherVault = new Vault(Buffer.alloc(32, 2));
const sealed = vault.seal({ name: '홍길동' }, members, 'row-1');

test('a sealed value opens in its own row', () => {
  expect(vault.open(sealed, members, 'row-1')).toEqual({ name: '홍길동' });
  expect(Buffer.from(sealed).includes('홍길동')).toBe(false);
});

test('it opens in no other row or table, under no other key, and not once altered', () => {
  const altered = Uint8Array.from(sealed, (byte, index) => (index === 14 ? byte ^ 1 : byte));
  expect(() => vault.open(sealed, members, 'row-2')).toThrow(UnreadableValue);
  expect(() => vault.open(sealed, summaries, 'row-1')).toThrow(UnreadableValue);
  expect(() => otherVault.open(sealed, members, 'row-1')).toThrow(UnreadableValue);
  expect(() => vault.open(altered, members, 'row-1')).toThrow(UnreadableValue);
});

test('the same value never seals to the same bytes', () => {
  expect(vault.seal({ name: '홍길동' }, members, 'row-1')).not.toEqual(sealed);
});

test('a stable id is a UUID that depends on the key, the purpose and the text', () => {
  const id = vault.stableId('loan', 'a');
  expect(z.uuid().parse(id)).toBe(vault.stableId('loan', 'a'));
  expect(
    new Set([
      id,
      vault.stableId('loan', 'b'),
      vault.stableId('card', 'a'),
      otherVault.stableId('loan', 'a'),
    ]).size,
  ).toBe(4);
});

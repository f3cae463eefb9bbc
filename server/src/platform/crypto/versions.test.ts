import { pgTable } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { bytes } from '../db/columns';
import { UnreadableValue, Vault } from './vault';
import { withUpgrades } from './versions';

const vault = new Vault(Buffer.alloc(32, 1));
const things = () => pgTable('things', { sealed: bytes(), sealedMore: bytes() });
const inWon = ({ thousands }) => ({ won: thousands * 1000 });
const withMemo = (old) => ({ ...old, memo: null });
const [first, second, third] = [
  things(),
  withUpgrades(things(), [inWon]),
  withUpgrades(things(), [inWon, withMemo]),
];

test('a value takes only the upgrades that came after it was sealed', () => {
  const opened = [
    vault.seal({ thousands: 5 }, first, 'row'),
    vault.seal({ won: 5000 }, second, 'row'),
    vault.seal({ won: 5000, memo: null }, third, 'row'),
  ].map((sealed) => vault.open(sealed, third, 'row'));
  expect(opened).toEqual(Array(3).fill({ won: 5000, memo: null }));
});

test("a table's second sealed column has versions of its own", () => {
  const sealed = vault.seal('v2:text', first.sealedMore, 'row');
  expect(vault.open(sealed, third.sealedMore, 'row')).toBe('v2:text');
});

test('a value from a later release is refused, by its table and row', () => {
  const open = () => vault.open(vault.seal({ won: 5000, memo: null }, third, 'row'), second, 'row');
  expect(open).toThrow(UnreadableValue);
  expect(open).toThrow(
    'The sealed value in things, row row, cannot be opened. A later release wrote it as version 3, and this one reads up to 2.',
  );
});

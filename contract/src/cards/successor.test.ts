import { expect, it } from 'vitest';
import { type IssuedCard, successorOf } from './successor';

const card = (id: string, changes: Partial<IssuedCard>): IssuedCard => ({
  id,
  name: '다른 카드',
  kind: 'credit',
  isNew: false,
  ...changes,
});
const closed = { name: '생활 카드', kind: 'credit' } as const;

it.each<[string, IssuedCard[], string | undefined]>([
  ['its namesake before a new card', [card('a', { isNew: true }), card('b', closed)], 'b'],
  ['the new one of two namesakes', [card('a', closed), card('b', { ...closed, isNew: true })], 'b'],
  ['the only new card', [card('a', {}), card('b', { isNew: true })], 'b'],
  ['neither of two new cards', [card('a', { isNew: true }), card('b', { isNew: true })], undefined],
  ['no card that was held all along', [card('a', {})], undefined],
  ['no card of another kind', [card('a', { kind: 'debit', isNew: true })], undefined],
])('a closed card is followed by %s', (_, open, id) => {
  expect(successorOf(closed, open)?.id).toBe(id);
});

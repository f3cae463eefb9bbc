import { findInstitution } from '@csf/contract/institutions/directory';
import { describe, expect, test } from 'vitest';
import { readHeader } from '../tables/header';
import { LAYOUTS } from '../tables/layouts';

// A heading that `columns.ts` lacks is passed over, so a file would lose that column in silence.
const NEEDED = { bank: ['memo', 'balance', 'channel'], card: ['memo', 'amount'] };

describe.each(LAYOUTS)('$id', (layout) => {
  test('is of an institution in the directory', () => {
    expect(findInstitution(layout.institutionId)).toBeDefined();
  });

  test.each(layout.headers)('is known by %s', (line) => {
    const header = readHeader(line.split('|'));
    expect(header, 'columns.ts needs its headings for the date and the amounts').not.toBeNull();
    expect(header.layout, 'too few headings, or the same as another layout').toBe(layout);
    const unread = NEEDED[layout.holds].filter((field) => header.columns[field] === undefined);
    expect(unread, 'columns.ts has none of its headings for these').toEqual([]);
  });
});

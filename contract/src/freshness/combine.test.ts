import { expect, test } from 'vitest';
import { combineFreshness } from './combine';

const expired = { kind: 'expired', linkId: null, institutionId: 'kakaobank' };

test('a total is as old as its oldest part, and names each gap once', () => {
  expect(
    combineFreshness([
      { sources: ['link'], asOf: '2027-03-10T03:00:00.000Z', gaps: [expired] },
      { sources: ['file'], asOf: '2027-01-05T14:59:59.000Z', gaps: [] },
      { sources: ['link'], asOf: null, gaps: [expired] },
    ]),
  ).toMatchObject({ sources: ['file', 'link'], asOf: '2027-01-05T14:59:59.000Z', gaps: [expired] });
});

test('a total of nothing has no date', () => {
  expect(combineFreshness([])).toEqual({ sources: [], asOf: null, gaps: [] });
});

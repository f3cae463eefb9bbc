import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { INSTITUTIONS } from '../institutions/directory';
import { searchInstitutions } from './search';

const idsFor = (typed: string) => searchInstitutions(INSTITUTIONS, typed).map(({ id }) => id);

describe('searchInstitutions', () => {
  it('puts the three internet-only banks first when nothing is typed', () => {
    expect(idsFor(' ').slice(0, 4)).toEqual([
      'kakaobank',
      'k-bank',
      'toss-bank',
      'kb-kookmin-bank',
    ]);
  });

  it.each([
    ['카카오', 'kakaobank'],
    ['카뱅', 'kakaobank'],
    ['ㅋㅋㅇ', 'kakaobank'],
    ['kakao', 'kakaobank'],
    [' Kakao Bank ', 'kakaobank'],
    ['ｋａｋａｏ', 'kakaobank'],
    ['카카오'.normalize('NFD'), 'kakaobank'],
    ['카캉', 'kakaobank'],
    ['zkzkdh', 'kakaobank'],
    ['kbank', 'k-bank'],
    ['k뱅크', 'k-bank'],
    ['ㅌㅅ', 'toss-bank'],
    ['국민', 'kb-kookmin-bank'],
    ['신한카드', 'shinhan-card'],
  ])('finds %s', (typed, id) => {
    expect(idsFor(typed)[0]).toBe(id);
  });

  it.each(['없는은행', '.*', '%'])('finds nothing for %s', (typed) => {
    expect(idsFor(typed)).toEqual([]);
  });

  it('takes any text without failing', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 12 }), (typed) => {
        expect(idsFor(typed).length).toBeLessThanOrEqual(INSTITUTIONS.length);
      }),
      { seed: 4, numRuns: 50 },
    );
  });
});

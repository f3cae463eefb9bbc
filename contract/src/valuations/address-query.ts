import type { Reading } from '../input/reading';
import { cleanText } from '../input/text';

const LONGEST_QUERY = 40;
/** A block, floor or unit, which people paste with an address and the search does not know. */
const UNIT =
  /(?<=^| )(지하 ?|제|B)?\d+(동|층|호)+(\d+호)?(?= |$)|(?<= )[A-Z가나다라]동(\d+호)?(?= |$)/gi;
/** In a postal address, what follows the building's number and a comma is inside the building. */
const DETAIL = /(?<=[로길] ?\d+(-\d+)?)( ?,.*| \d+-\d+호?(?= |$))/;
const POSTCODE = /^\[?\d{5}\b/;

/** Reads what was typed into the address search, down to the words that can find a building. */
export function readAddressQuery(text: string): Reading<string> {
  const query = cleanText(
    cleanText(text)
      .replace(/\(.*?\)/g, ' ')
      .replace(POSTCODE, ' ')
      .replace(DETAIL, ' ')
      .replace(/[^\p{L}\p{N}.·-]/gu, ' ')
      .replace(UNIT, ' '),
  );
  if (query.length < 2 || !/\p{L}/u.test(query)) {
    return { ok: false, problem: 'address_query_short' };
  }
  if (query.length > LONGEST_QUERY || /\d{11}/.test(query)) {
    return { ok: false, problem: 'address_query_long' };
  }
  return { ok: true, value: query };
}

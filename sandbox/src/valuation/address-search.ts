import { z } from 'zod';
import { lotAddressOf, roadAddressOf, searchBuildings, type Building } from './buildings';
import { ROADS } from './roads';

export const searchQuery = z.object({
  keyword: z.string().max(1000).default(''),
  currentPage: z.coerce.number().int().min(1).default(1),
  countPerPage: z.coerce.number().int().min(1).max(100).default(10),
  // The real service answers in XML unless told otherwise; this one speaks only JSON.
  resultType: z.literal('json'),
});
type SearchQuery = z.output<typeof searchQuery>;

const DEEPEST_RESULT = 9000;
const FORBIDDEN =
  /[%=><[\]]|\b(or|select|insert|delete|update|create|drop|exec|union|fetch|declare|truncate)\b/i;

function problemWith({ keyword, currentPage, countPerPage }: SearchQuery): [string, string] | null {
  const text = keyword.trim();
  if (text === '') return ['E0005', '검색어가 입력되지 않았습니다.'];
  if (text.length < 2) return ['E0008', '검색어는 두글자 이상 입력되어야 합니다.'];
  if (FORBIDDEN.test(text)) return ['E0013', '검색할 수 없는 문자가 있습니다.'];
  if (/^[\d ]+$/.test(text)) return ['E0009', '검색어는 문자와 숫자 같이 입력되어야 합니다.'];
  if (text.length > 40) return ['E0010', '검색어가 너무 깁니다.'];
  if (ROADS.some(({ region }) => region.startsWith(text))) {
    return ['E0006', '주소를 상세히 입력해 주시기 바랍니다.'];
  }
  const isTooDeep = currentPage * countPerPage > DEEPEST_RESULT;
  return isTooDeep ? ['E0015', '검색 범위를 초과하였습니다.'] : null;
}

function rowOf(building: Building): Record<string, string> {
  const { road, name, use } = building;
  const bracket =
    use === 'flats' ? ` (${road.neighbourhood}, ${name})` : ` (${road.neighbourhood})`;
  return {
    roadAddr: roadAddressOf(building) + bracket,
    roadAddrPart1: roadAddressOf(building),
    roadAddrPart2: bracket,
    jibunAddr: lotAddressOf(building),
    zipNo: building.postcode,
    bdMgtSn: building.code,
    bdNm: name,
    bdKdcd: use === 'offices' ? '0' : '1',
    siNm: road.region,
    sggNm: road.district,
    emdNm: road.neighbourhood,
    rn: road.name,
    buldMnnm: String(building.number),
    buldSlno: '0',
  };
}

/** The road-name address format: every value is text, and errors come with HTTP 200. */
export function searchReply(query: SearchQuery): object {
  const problem = problemWith(query);
  const [errorCode, errorMessage] = problem ?? ['0', '정상'];
  const found = problem ? [] : searchBuildings(query.keyword);
  const start = (query.currentPage - 1) * query.countPerPage;
  return {
    results: {
      common: {
        totalCount: String(found.length),
        currentPage: String(query.currentPage),
        countPerPage: String(query.countPerPage),
        errorCode,
        errorMessage,
      },
      juso: problem ? null : found.slice(start, start + query.countPerPage).map(rowOf),
    },
  };
}

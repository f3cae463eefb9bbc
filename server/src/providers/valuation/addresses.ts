import type { Address } from '@csf/contract/valuations/schemas';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { askProvider, ProviderError } from '../../platform/provider-client';
import { defineSettings } from '../../platform/settings-group';

export const addressSearchSettings = defineSettings({
  ADDRESS_SEARCH_KEY: z
    .string()
    .optional()
    .describe("The address service's key, unless `VALUATION_URL` adds it"),
});

/** The service gives no result beyond this one. */
export const DEEPEST_RESULT = 9000;
/** Its firewall blocks a caller who sends these. */
const SQL_WORDS =
  /\b(or|select|insert|delete|update|create|drop|exec|union|fetch|declare|truncate)\b/gi;
const TOO_BROAD = ['E0006', 'E0015'];
const UNSEARCHABLE = ['E0005', 'E0008', 'E0009', 'E0010', 'E0011', 'E0012', 'E0013'];

const searchReply = z.object({
  results: z.object({
    common: z.object({ errorCode: z.string(), totalCount: z.coerce.number().int().min(0) }),
    juso: z
      .array(
        z.object({
          bdMgtSn: z.string().regex(/^\d{25}$/),
          roadAddrPart1: z.string(),
          jibunAddr: z.string(),
          bdNm: z.string().nullish(),
          zipNo: z.string(),
        }),
      )
      .nullish(),
  }),
});

export interface AddressSearch {
  keyword: string;
  /** From 1. */
  page: number;
  pageSize: number;
}

export async function searchAddresses(
  context: Context,
  { keyword, page, pageSize }: AddressSearch,
  signal: AbortSignal,
): Promise<{ addresses: Address[]; total: number } | 'too_broad'> {
  const query = {
    confmKey: context.read(addressSearchSettings).ADDRESS_SEARCH_KEY,
    keyword: keyword.replace(SQL_WORDS, '').trim(),
    currentPage: String(page),
    countPerPage: String(pageSize),
    resultType: 'json',
  };
  const call = { path: '/addrlink/addrLinkApi.do', query, signal };
  const { common, juso } = (await askProvider(context, 'valuation', call, searchReply)).results;
  if (TOO_BROAD.includes(common.errorCode)) return 'too_broad';
  if (UNSEARCHABLE.includes(common.errorCode)) return { addresses: [], total: 0 };
  if (common.errorCode !== '0') throw new ProviderError('valuation', 'refused');

  const addresses = (juso ?? []).map((row) => ({
    id: row.bdMgtSn,
    road: row.roadAddrPart1.trim(),
    lot: row.jibunAddr.trim(),
    building: row.bdNm?.trim() || null,
    postcode: row.zipNo,
  }));
  return { addresses, total: common.totalCount };
}

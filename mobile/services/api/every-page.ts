import type { Page } from '@csf/contract/route';

/** Follows `nextCursor` to the end of a short list, and returns it as one page. */
export async function everyPage<Reply extends Page<unknown>>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Reply>,
): Promise<Reply> {
  const limit = 100;
  let all = await fetchPage({ limit });
  while (all.nextCursor) {
    const next = await fetchPage({ limit, cursor: all.nextCursor });
    all = { ...next, items: [...all.items, ...next.items] };
  }
  return all;
}

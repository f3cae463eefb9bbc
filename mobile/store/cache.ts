import type { Home } from '@csf/contract/home/schemas';
import type { User } from '@csf/contract/members/schemas';
import { QueryStatus } from '@reduxjs/toolkit/query';
import type { ApiState } from '@/services/api/api';
import type { Vault } from '@/services/storage/types';
import { type Dates, FROM_VERSION_1 } from './cache-upgrades';

/** When a released reply changes its shape, raise this and add upgrades from the version before. */
const CACHE_VERSION = 2;
const NAME = 'cache';

// In characters. At three bytes each and in base64, the total stays under Android's 2 MB a value.
const REPLY_LIMIT = 100_000;
const TOTAL_LIMIT = 400_000;

type Entry = NonNullable<ApiState['queries'][string]>;
type CacheKey = keyof ApiState['provided']['keys'];
type Tags = ApiState['provided']['keys'][CacheKey];
export type Replies = Record<string, { entry: Entry; tags: Tags }>;

export interface Cache {
  version: number;
  user: User;
  replies: Replies;
}

export function isTransient(tags: Tags = []): boolean {
  return tags.some(({ type }) => type === 'Transient');
}

/** The most recent replies that fit. */
export function pickReplies({
  queries,
  provided,
}: Pick<ApiState, 'queries' | 'provided'>): Replies {
  const tagsByKey = new Map(Object.entries(provided.keys));
  const newestFirst = Object.entries(queries).sort(
    ([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const replies: Replies = {};
  let room = TOTAL_LIMIT;
  for (const [key, entry] of newestFirst) {
    const tags = tagsByKey.get(key) ?? [];
    if (!entry?.fulfilledTimeStamp || isTransient(tags)) continue;
    const { length } = JSON.stringify([key, entry, tags]);
    if (length > Math.min(REPLY_LIMIT, room)) continue;
    room -= length;
    const settled = Object.assign({}, entry, { status: QueryStatus.fulfilled, error: undefined });
    replies[key] = { entry: settled, tags };
  }
  return replies;
}

/** Puts stored replies back in the shape from which RTK Query rehydrates. It indexes the tags itself. */
export function withReplies(state: ApiState, replies: Replies): ApiState {
  const queries: ApiState['queries'] = {};
  const keys: Record<string, Tags> = {};
  for (const [key, reply] of Object.entries(replies)) {
    queries[key] = reply.entry;
    keys[key] = reply.tags;
  }
  return { ...state, queries, provided: { ...state.provided, keys } };
}

export function saveCache(vault: Vault, user: User, replies: Replies): Promise<void> {
  const cache: Cache = { version: CACHE_VERSION, user, replies };
  return vault.write(NAME, JSON.stringify(cache));
}

function upgraded(replies: Replies): Replies {
  // Each endpoint's name decides the type of its data, which the stored entries cannot say.
  const home = replies['home(undefined)']?.entry.data as Home | undefined;
  const entries = Object.entries(replies).map(([key, { entry, tags }]) => {
    const repliedAt = new Date(entry.fulfilledTimeStamp ?? 0).toISOString();
    const dates: Dates = {
      bureau: home?.credit.latest?.fetchedAt ?? repliedAt,
      link: home?.assets?.lastSyncAt ?? repliedAt,
    };
    const upgrade = FROM_VERSION_1[entry.endpointName ?? ''];
    const data = upgrade ? upgrade(entry.data as never, dates) : entry.data;
    return [key, { entry: { ...entry, data }, tags }];
  });
  return Object.fromEntries(entries);
}

/** An earlier release's replies are upgraded. A later one's cannot be read, and the member stays. */
export async function loadCache(vault: Vault): Promise<Cache | null> {
  const cache: Cache | null = JSON.parse((await vault.read(NAME)) ?? 'null');
  if (!cache || cache.version === CACHE_VERSION) return cache;
  return { ...cache, replies: cache.version === 1 ? upgraded(cache.replies) : {} };
}

import type { ApiClient, CallOptions, ReplyOf, RequestOf } from '@csf/contract/client';
import type { Gap, PageOfRows } from '@csf/contract/freshness/schemas';
import type { Page } from '@csf/contract/route';
import type { RouteKey } from '@csf/contract/routes';
import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import type { BaseQuery } from './base-query';

type Builder<Tag extends string> = EndpointBuilder<BaseQuery, Tag, 'api'>;

/** A route that needs nothing is called with nothing. */
type ArgOf<Key extends RouteKey> =
  object extends RequestOf<Key> ? RequestOf<Key> | void : RequestOf<Key>;

type RouteQuery<Key extends RouteKey, Tag extends string> = QueryDefinition<
  ArgOf<Key>,
  BaseQuery,
  Tag,
  ReplyOf<Key>,
  'api'
>;
type RouteMutation<Key extends RouteKey, Tag extends string> = MutationDefinition<
  ArgOf<Key>,
  BaseQuery,
  Tag,
  ReplyOf<Key>,
  'api'
>;
type RoutePages<Key extends RouteKey, Tag extends string> = InfiniteQueryDefinition<
  ArgOf<Key>,
  string | null,
  BaseQuery,
  Tag,
  ReplyOf<Key>,
  'api'
>;

type PagedRoute = {
  [Key in RouteKey]: ReplyOf<Key> extends Page<unknown> ? Key : never;
}[RouteKey];

function callOf<Key extends RouteKey>(route: Key, arg: ArgOf<Key>, cursor?: string | null) {
  // `ArgOf` allows nothing only where an empty request is valid, which the checker cannot follow.
  const given = (arg ?? {}) as RequestOf<Key>;
  const request = cursor ? { ...given, query: { ...given.query, cursor } } : given;
  return (client: ApiClient, options: CallOptions) => client.call(route, request, options);
}

/** A cached read of one route. Its hook takes the route's `{ params, query }`. */
export function routeQuery<Key extends RouteKey, Tag extends string>(
  build: Builder<Tag>,
  route: Key,
  options: NoInfer<
    Pick<RouteQuery<Key, Tag>, 'providesTags' | 'keepUnusedDataFor' | 'onQueryStarted'>
  > = {},
): RouteQuery<Key, Tag> {
  return build.query<ReplyOf<Key>, ArgOf<Key>>({ ...options, query: (arg) => callOf(route, arg) });
}

/** No notice, approval or device shows among a stored reply's figures. */
const ERASING = /^(DELETE (?!\/notices|\/approvals|\/devices)|PUT \/consents)/;

/** A write. Its trigger takes the route's `{ params, body }`. */
export function routeMutation<Key extends RouteKey, Tag extends string>(
  build: Builder<Tag>,
  route: Key,
  options: NoInfer<Pick<RouteMutation<Key, Tag>, 'invalidatesTags' | 'onQueryStarted'>> = {},
): RouteMutation<Key, Tag> {
  return build.mutation<ReplyOf<Key>, ArgOf<Key>>({
    ...options,
    extraOptions: { erases: ERASING.test(route) },
    query: (arg) => callOf(route, arg),
  });
}

/** A list that follows `nextCursor`. */
export function routePages<Key extends PagedRoute, Tag extends string>(
  build: Builder<Tag>,
  route: Key,
  options: NoInfer<Pick<RoutePages<Key, Tag>, 'providesTags' | 'keepUnusedDataFor'>> = {},
): RoutePages<Key, Tag> {
  return build.infiniteQuery<ReplyOf<Key>, ArgOf<Key>, string | null>({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    },
    query: ({ queryArg, pageParam }) => callOf(route, queryArg, pageParam),
  });
}

/** What the rows fetched so far lack. */
export function gapsOf(data: { pages: PageOfRows<unknown>[] } | undefined): Gap[] {
  return data?.pages.flatMap(({ gaps = [] }) => gaps) ?? [];
}

/** Every row fetched so far by a `routePages` hook. */
export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

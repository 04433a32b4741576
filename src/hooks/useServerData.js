import {
  keepPreviousData,
  QueryClientProvider,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, SERVER_URL } from '../services/api';
import { keyOf, queryClient } from '../services/queryClient';
import { useIsInView } from './useIsInView';

export function ServerDataProvider({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

// A covered screen stays mounted. It stops fetching, and catches up when it is back in view.
function useQueryOptions({
  keepOffline = false,
  keepPrevious = false,
  enabled = true,
  ...options
}) {
  return {
    ...(keepOffline && { meta: { keepOffline }, gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    enabled: useIsInView() && enabled,
    ...options,
  };
}

/**
 * One thing from the API, for `QueryView`. `keepOffline` stores it on the device, `keepPrevious`
 * shows the last result while the next loads, and other options are TanStack Query's.
 */
export function useResource(path, { params, ...options } = {}) {
  return useQuery({
    queryKey: params ? [...keyOf(path), params] : keyOf(path),
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...useQueryOptions(options),
  });
}

/**
 * A list from the API, for `PagedList`, with its loaded pages joined in `items`. `params` go in
 * the address; `search` goes in a body, which keeps typed words out of proxy logs.
 */
export function useList(path, { params, search, ...options } = {}) {
  const query = useInfiniteQuery({
    queryKey: [...keyOf(path), { list: params ?? search ?? null }],
    queryFn: ({ pageParam: page, signal }) =>
      search
        ? api.post(`${path}/query`, { ...search, page }, { signal })
        : api.get(path, { params: { ...params, page }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    ...useQueryOptions(options),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** Options that start a resource from its copy in a loaded list, so that it opens at once and offline. */
export function copyFromLists(path, id) {
  const itemIn = ({ data }) =>
    data?.pages?.flatMap(({ items }) => items).find((item) => item.id === id);
  const list = () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: keyOf(path) })
      .map(({ state }) => state)
      .find(itemIn) ?? {};
  return { initialData: () => itemIn(list()), initialDataUpdatedAt: () => list().dataUpdatedAt };
}

/** Marks everything at or under these paths as outdated, and refetches what is on screen. */
export const refresh = (...paths) =>
  Promise.all(paths.map((path) => queryClient.invalidateQueries({ queryKey: keyOf(path) })));

/** Puts a reply in place of what `useResource(path)` holds. */
export const replaceResource = (path, data) => queryClient.setQueryData(keyOf(path), data);

/** The full address of a path that the API gave, such as a `photoUrl`. */
export const serverAddress = (path) => SERVER_URL + path;

import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { editionOf } from './answers.js';
import { answersOf, saveReadsSoon } from './runtime.js';
import { useAccount, useFocused } from './watching.js';

const FIRST_PAGE = 50;
const LATER_PAGES = 200;
const TYPING_PAUSE = 250;

/** Screens draw once more while they close after a sign-out. */
const nobodysClient = new QueryClient();

/** A query without its empty parameters, which keeps its identity while its content stands. */
export function useParams(query) {
  const given = Object.entries(query ?? {}).filter(([, value]) => (value ?? '') !== '');
  const text = JSON.stringify(Object.fromEntries(given));
  return useMemo(() => JSON.parse(text), [text]);
}

/** Whether the search text has stood still, so that the server is not asked for every letter. */
function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return !text || settled === text;
}

function useReading(params, enabled) {
  const account = useAccount();
  const subscribed = useFocused();
  const settled = useSettled(params?.q);
  const options = {
    enabled: Boolean(account && enabled && settled),
    subscribed,
    ...(params?.q && { gcTime: 60_000 }),
  };
  return [account, options, account ? answersOf(account).client : nobodysClient];
}

/** Runs `read(account)` through the cache; `data` is `{edition, value}`. */
export function useServerValue(queryKey, read, { params, enabled, ...extra }) {
  const [account, options, client] = useReading(params, enabled);
  async function queryFn() {
    const edition = editionOf(account);
    const value = await read(account);
    saveReadsSoon();
    return { edition, value };
  }
  return useQuery({ ...options, ...extra, queryKey, queryFn }, client);
}

/** The pages of a server list, whose rows also go to the store. Each page says at which `revision` it was asked. */
export function useServerPages(resource, path, params, enabled) {
  const [account, options, client] = useReading(params, enabled);
  async function queryFn({ pageParam: cursor }) {
    const edition = editionOf(account);
    const { revision } = account.store.state();
    const limit = params.limit ?? (cursor || resource === 'history' ? LATER_PAGES : FIRST_PAGE);
    const page = await account.call({ url: path, params: { ...params, limit, cursor } });
    account.store.put(
      resource,
      page.items.map(({ reason, ...record }) => record),
      revision,
    );
    saveReadsSoon();
    return { ...page, edition, revision };
  }
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      ...options,
      queryKey: ['list', path, params],
      queryFn,
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      structuralSharing: false,
    },
    client,
  );
  const hasMore = enabled && hasNextPage;
  const loadMore = useCallback(async () => {
    if (hasMore)
      await fetchNextPage({
        cancelRefetch: client.getQueryState(['list', path, params])?.fetchMeta === null,
      });
  }, [hasMore, fetchNextPage, client, path, params]);
  return {
    pages: enabled ? data?.pages : undefined,
    error: enabled ? error : null,
    hasMore,
    loadMore,
    refetch,
  };
}

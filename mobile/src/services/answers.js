import { DAY, dayOf } from '@bilty/domain/days.js';
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { KEYS } from './core/disk.js';
import { within } from './core/stored-records.js';

const FRESH_FOR = 30_000;
const STORED_CHARACTERS = 600_000;
const LARGEST_STORED = 200_000;
/** The record store keeps the first; the second are too large. */
const UNSTORED = ['record', 'picture'];

/** What the server's answers depend on: the business's revision and the IST day. */
export const editionOf = (account) => `${account.store.state().revision}:${dayOf(Date.now())}`;

/** Each cached answer, or a list's first page, says in which edition it was asked for. */
const isCurrent = (account, { state: { data } }) =>
  (data?.pages?.[0] ?? data)?.edition === editionOf(account);

const firstPageOnly = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** One member's cache of server reads. The latest are stored, so that they open with no signal. */
export function createAnswers(account, disk) {
  const key = `${KEYS.cache(account.memberId)}answers`;
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: DAY,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        staleTime: (query) => (isCurrent(account, query) ? FRESH_FOR : 0),
      },
    },
  });
  let lastEdition = editionOf(account);

  return {
    client,

    async restore() {
      hydrate(client, { queries: (await disk.read(key)) ?? [] });
    },

    async save() {
      const latest = dehydrate(client, {
        shouldDehydrateQuery: ({ state, queryKey }) =>
          state.data !== undefined && !UNSTORED.includes(queryKey[0]),
        serializeData: firstPageOnly,
      })
        .queries.map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
        .sort((a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(0, 150)
        .filter((query) => JSON.stringify(query).length <= LARGEST_STORED);
      await disk.cache(account.memberId, [[key, within(STORED_CHARACTERS, latest)]]);
    },

    /** Asks again for what is on screen and either out of date or unanswered. */
    refetchBehind(queryKey) {
      const moved = lastEdition !== editionOf(account);
      if (!queryKey) lastEdition = editionOf(account);
      const predicate = (query) =>
        query.state.error ? query.state.error.temporary || moved : !isCurrent(account, query);
      return client.refetchQueries({ queryKey, type: 'active', predicate }, { cancelRefetch: false });
    },
  };
}

// However much else is read, the last dashboard stays.
const rank = ({ queryKey }) => (queryKey[1] === '/dashboard' ? 1 : 0);

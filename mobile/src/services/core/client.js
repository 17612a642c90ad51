import { jwtDecode } from 'jwt-decode';
import { KEYS } from './disk.js';
import { errorFor, noAnswer, signedOut, storageFull } from './errors.js';
import { createSignal } from './signal.js';

export const TIMEOUTS = { check: 8_000, usual: 20_000, file: 180_000 };
const GATEWAY_DOWN = [502, 503, 504];

const isType = (response, type) => String(response.headers['content-type']).includes(type);

/**
 * The API over an axios instance. Tokens are read from storage for each call, because another tab
 * may have rotated them. `onRefused` runs when the server itself ends the session.
 */
export function createClient({ http, disk, lock, now, serverUrl, onRefused }) {
  const online = createSignal(true);

  async function exchange(config, tokens) {
    const response = await http
      .request({
        baseURL: serverUrl(),
        timeout: TIMEOUTS.usual,
        validateStatus: null,
        ...config,
        headers: { ...config.headers, ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }) },
      })
      .catch(() => null);
    // A hotspot's sign-in page answers 200 to anything; taking it for the server would lose the change.
    const answered = response !== null && !(response.status < 400 && isType(response, 'text/html'));
    online.set(answered && !GATEWAY_DOWN.includes(response.status));
    if (!answered) throw noAnswer();
    if (response.status < 400) return response;
    const encoded = config.responseType === 'arraybuffer' && isType(response, 'json');
    throw errorFor(
      response.status,
      encoded ? JSON.parse(new TextDecoder().decode(response.data)) : response.data,
    );
  }

  // A token that looks expired on arrival shows a wrong clock; then only a 401 prompts a refresh.
  async function store({ accessToken, refreshToken }) {
    const { sub: userId, memberId, exp } = jwtDecode(accessToken);
    const expiresAt = exp * 1000 > now() ? exp * 1000 : null;
    const tokens = { accessToken, refreshToken, userId, memberId, expiresAt };
    // This is no refusal of the call that needed the tokens: an earlier try of it may have been applied.
    await disk.keep(KEYS.tokens, tokens).catch(() => Promise.reject(storageFull({ temporary: true })));
    return tokens;
  }

  async function tokensOf(memberId) {
    const tokens = await disk.read(KEYS.tokens);
    if (!tokens || (memberId && tokens.memberId !== memberId)) throw signedOut();
    return tokens;
  }

  const refresh = (used, memberId) =>
    lock('tokens', async () => {
      const tokens = await tokensOf(memberId);
      if (tokens.refreshToken !== used.refreshToken) return tokens;
      try {
        const data = { refreshToken: tokens.refreshToken };
        return await store((await exchange({ method: 'POST', url: '/auth/refresh', data })).data);
      } catch (error) {
        if (error.status !== 401 || error.code === 'unavailable') throw error;
        await disk.remove([KEYS.tokens]);
        await onRefused();
        throw signedOut();
      }
    });

  /** The whole response. With `memberId`, the call is made under that member's token or not at all. */
  async function request(config, memberId) {
    const tokens = await tokensOf(memberId);
    const expired = tokens.expiresAt !== null && tokens.expiresAt <= now();
    if (!expired) {
      try {
        return await exchange(config, tokens);
      } catch (error) {
        if (error.status !== 401) throw error;
      }
    }
    return exchange(config, await refresh(tokens, memberId));
  }

  return {
    online,
    request,
    requestPublic: (config) => exchange(config, null),
    adopt: (pair) => lock('tokens', () => store(pair)),

    /** Forgets the tokens at once; the server is told if it can be reached. */
    signOut: () =>
      lock('tokens', async () => {
        const tokens = await disk.read(KEYS.tokens);
        await disk.remove([KEYS.tokens]);
        if (!tokens) return;
        const data = { refreshToken: tokens.refreshToken };
        exchange({ method: 'POST', url: '/auth/sign-out', data }).catch(() => {});
      }),
  };
}

import { randomUUID } from 'node:crypto';

/** Requests into an app that is not listening. Resolves to `{status, headers, bytes}`. */
export const injecting = (app) => async (method, url, headers, payload) => {
  const response = await app.inject({ method, url, headers, payload });
  return { status: response.statusCode, headers: response.headers, bytes: response.rawPayload };
};

/** The same over HTTP. */
export const fetching = (origin) => async (method, path, headers, body) => {
  const response = await fetch(origin + path, { method, headers, body });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
};

/**
 * One person's use of the API. `request` resolves to `{status, headers, bytes, body}` whatever the
 * answer; `get`, `post`, `patch`, `delete` and `add` resolve to the body and throw on a refusal.
 * An expired access token is refreshed once, as the app does.
 */
export function apiClient(transport, tokens = {}) {
  async function attempt(method, path, body, headers) {
    const sent = {
      ...(client.tokens.accessToken && { authorization: `Bearer ${client.tokens.accessToken}` }),
    };
    let payload;
    if (body instanceof FormData) {
      const encoded = new Response(body);
      sent['content-type'] = encoded.headers.get('content-type');
      payload = Buffer.from(await encoded.arrayBuffer());
    } else if (body !== undefined) {
      sent['content-type'] = 'application/json';
      payload = JSON.stringify(body);
    }
    const response = await transport(method, path, { ...sent, ...headers }, payload);
    const isJson = response.headers['content-type']?.includes('json');
    return { ...response, body: isJson ? JSON.parse(response.bytes) : response.bytes.toString() };
  }

  async function request(method, path, body, headers) {
    const response = await attempt(method, path, body, headers);
    if (response.status !== 401 || !client.tokens.refreshToken) return response;
    const refreshed = await attempt('POST', '/auth/refresh', { refreshToken: client.tokens.refreshToken });
    if (refreshed.status !== 200) return response;
    client.tokens = refreshed.body;
    return attempt(method, path, body, headers);
  }

  const succeeding = (method) => async (path, body, headers) => {
    const response = await request(method, path, body, headers);
    if (response.status >= 300)
      throw new Error(`${method} ${path} answered ${response.status}: ${response.bytes}`);
    return response.body;
  };

  const client = {
    tokens,
    request,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
    /** A create with a fresh id. */
    add: (path, fields) => client.post(path, { id: randomUUID(), ...fields }),
  };
  return client;
}

/** A multipart body with one file. */
export function fileForm(content, name = 'file') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

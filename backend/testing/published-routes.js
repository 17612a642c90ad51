import { randomUUID } from 'node:crypto';
import { REPORTS } from '#domain/reports/catalogue.js';
import { fileForm, TINY_PNG } from './client.js';
import { newIdentity } from './people.js';

/** A schema without the null that an optional field also takes. */
export const withoutNull = (schema) => schema.anyOf?.find(({ type }) => type !== 'null') ?? schema;

function toRoute(method, path, pattern, operation) {
  const parameters = (place) =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter((parameter) => parameter.in === place)
        .map(({ name, schema }) => [name, schema]),
    );
  const body = operation.requestBody?.content['application/json'].schema;
  return {
    name: `${method} ${path}`,
    method,
    path,
    pattern,
    access: operation['x-access'],
    takesFile: operation.summary?.includes('multipart'),
    required: body ? (withoutNull(body).required ?? []) : null,
    fields: {
      params: parameters('path'),
      query: parameters('query'),
      body: (body && withoutNull(body).properties) ?? {},
    },
  };
}

// What removes a record or the caller goes last, so that the other routes still find them.
const turnOf = ({ method, path }) =>
  Number(method === 'DELETE') + 2 * Number(method !== 'GET' && path.startsWith('/deletion-requests'));

/** Every route of /openapi.json, with each report as a route of its own. */
export async function publishedRoutes(backend) {
  const { paths } = await backend.anonymous.get('/openapi.json');
  const spelledOut = (path) =>
    path === '/reports/{type}' ? Object.keys(REPORTS).map((type) => `/reports/${type}`) : [path];
  return Object.entries(paths)
    .flatMap(([pattern, operations]) =>
      spelledOut(pattern).flatMap((path) =>
        Object.entries(operations).map(([method, operation]) =>
          toRoute(method.toUpperCase(), path, pattern, operation),
        ),
      ),
    )
    .sort((a, b) => turnOf(a) - turnOf(b));
}

const isId = (schema) => withoutNull(schema.items ?? schema).format === 'uuid';

const UNLIKE_THEIR_NAMES = {
  assigneeId: 'member',
  handOverTo: 'member',
  otherId: 'otherEnquiry',
  key: 'media',
  logoKey: 'media',
  photoKeys: 'media',
  signatureKey: 'media',
};

/** Which of `stockedBusiness`'s ids a field names; null for the id of the record being made. */
function kindOf({ method, path, fields }, place, name) {
  if (method === 'POST' && place === 'query') return null;
  if (name !== 'id') return UNLIKE_THEIR_NAMES[name] ?? name.replace(/Id$/, '');
  const [, first, second] = path.split('/');
  if (place === 'params') return first.replace(/ies$/, 'y').replace(/s$/, '');
  const issuesDraft = first === 'documents' && !(fields.body.invoiceId ?? fields.body.jobId);
  return issuesDraft ? second : null;
}

/** The places where a route takes an id: `{place, name, kind}`. */
export const idSlots = (route) =>
  Object.entries(route.fields).flatMap(([place, fields]) =>
    Object.keys(fields)
      .filter((name) => isId(fields[name]))
      .map((name) => ({ place, name, kind: kindOf(route, place, name) })),
  );

// Rules that a JSON schema does not carry.
const BY_NAME = { phone: '9000000555', stateCode: '27', code: '123456', month: '2027-01' };
const BY_FORMAT = { date: '2027-01-06', 'date-time': '2027-01-06T04:00:00Z' };

function sample(name, given) {
  const schema = withoutNull(given);
  if (name === 'identity') return newIdentity();
  if (schema.enum) return schema.enum[0];
  const byType = { integer: schema.minimum || 1, number: 1, boolean: true, array: [], object: {} };
  return BY_NAME[name] ?? BY_FORMAT[schema.format] ?? byType[schema.type] ?? 'Sample';
}

/** The same request with one id put in. */
export function withId(route, request, { place, name }, id) {
  const value = route.fields[place][name].type === 'array' ? [id] : id;
  return { ...request, [place]: { ...request[place], [name]: value } };
}

/** `{params, query, body}` that pass the route's schemas and name the records in `ids`. */
export function validRequest(route, ids) {
  const body = route.required?.map((name) => [name, sample(name, route.fields.body[name])]);
  const bare = { params: {}, query: {}, body: body && Object.fromEntries(body) };
  if (route.takesFile) bare.body = fileForm(TINY_PNG);
  return idSlots(route)
    .filter(({ place, name }) => place === 'params' || (place === 'body' && route.required.includes(name)))
    .reduce((request, slot) => withId(route, request, slot, ids[slot.kind] ?? randomUUID()), bare);
}

export function urlOf(route, { params, query }) {
  const search = String(new URLSearchParams(query));
  return route.path.replace(/\{(\w+)\}/g, (_whole, name) => params[name]) + (search && `?${search}`);
}

export const send = (client, route, request, headers) =>
  client.request(route.method, urlOf(route, request), request.body, headers);

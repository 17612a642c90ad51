import { randomBytes } from 'node:crypto';
import { apiClient } from './client.js';

export const newIdentity = () => `person-${randomBytes(6).toString('hex')}@example.com`;

const PROFILE = {
  name: 'Sahyadri Movers',
  ownerName: 'Asha Owner',
  gstin: '27AAPFU0939F1ZV',
  stateCode: '27',
  address: '12 Market Yard, Pune 411037',
  phone: '9000000001',
};

/**
 * Made-up people on a server, each an API client with `identity`, `member` and `business`.
 * `codeFor(identity)` gives, or resolves to, the last code sent.
 */
export function peopleOn(transport, codeFor) {
  async function signIn(identity = newIdentity()) {
    const client = apiClient(transport);
    await client.post('/auth/otp/request', { identity });
    client.tokens = await client.post('/auth/otp/verify', { identity, code: await codeFor(identity) });
    return Object.assign(client, { identity });
  }

  async function join(client, path, body) {
    const { accessToken, refreshToken } = await client.post(path, body);
    client.tokens = { accessToken, refreshToken };
    const { member, business } = await client.get('/me');
    return Object.assign(client, { member, business });
  }

  return {
    anonymous: apiClient(transport),
    signIn,
    /** The owner of a new business in Maharashtra, registered for GST at 18%. */
    newOwner: async (profile, identity) =>
      join(await signIn(identity), '/business', { ...PROFILE, ...profile }),
    async newStaff(owner, name = 'Imran Staff', identity = newIdentity()) {
      const invite = await owner.add('/invites', { name, identity });
      return join(await signIn(identity), `/invites/${invite.id}/accept`, {});
    },
  };
}

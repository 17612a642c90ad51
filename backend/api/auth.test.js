import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/days.js';
import { apiClient } from '../testing/client.js';
import { onEachEngine, refused } from '../testing/harness.js';
import { newIdentity } from '../testing/people.js';

const [REQUEST, VERIFY, REFRESH] = ['/auth/otp/request', '/auth/otp/verify', '/auth/refresh'];

onEachEngine('Signing in', (backend) => {
  const post = (path, body) => backend.anonymous.post(path, body);
  const refuses = (status, path, body) => refused(status, backend.anonymous, 'POST', path, body);
  const refresh = ({ refreshToken }) => post(REFRESH, { refreshToken });
  const statusWith = async ({ accessToken }) =>
    (await apiClient(backend.transport, { accessToken }).request('GET', '/me')).status;
  async function sendCode(identity = newIdentity()) {
    await post(REQUEST, { identity });
    return { identity, code: backend.codes.get(identity) };
  }
  const mistyped = (sent) => ({ ...sent, code: sent.code === '000000' ? '000001' : '000000' });

  it('knows a phone or an e-mail however it is typed', async () => {
    for (const [identity, typed] of [
      ['9000000777', '+91 90000-00777'],
      ['meera@example.com', ' Meera@Example.com '],
    ]) {
      const owner = await backend.newOwner({}, identity);
      await post(REQUEST, { identity: typed });
      const tokens = await post(VERIFY, { identity: typed, code: backend.codes.get(identity) });
      assert.equal((await apiClient(backend.transport, tokens).get('/me')).member.id, owner.member.id);
    }
    assert.ok((await refuses(422, REQUEST, { identity: '12345' })).fields.identity);
  });

  it('gives known and unknown people the same reply, without the code', async () => {
    const { identity } = await backend.newOwner();
    for (const asking of [identity, newIdentity()])
      assert.deepEqual(await post(REQUEST, { identity: asking }), { resendAfterSeconds: 30 });
  });

  it('stores a six-digit code only as a hash, and takes it once', async () => {
    const sent = await sendCode();
    assert.match(sent.code, /^\d{6}$/);
    const row = await backend.db
      .selectFrom('signInCodes')
      .selectAll()
      .where('identity', '=', sent.identity)
      .executeTakeFirst();
    assert.ok(row.hash.length >= 32 && !Object.values(row).map(String).includes(sent.code));
    const answers = await Promise.all([1, 2].map(() => backend.anonymous.request('POST', VERIFY, sent)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
  });

  it('takes a code for ten minutes', async () => {
    const [first, second] = [await sendCode(), await sendCode()];
    backend.clock.advance(10 * MINUTE - 1);
    assert.equal(await statusWith(await post(VERIFY, first)), 200);
    backend.clock.advance(1);
    await refuses(422, VERIFY, second);
  });

  it('allows five tries at a code', async () => {
    const [first, second] = [await sendCode(), await sendCode()];
    for (let tries = 0; tries < 4; tries++) await refuses(422, VERIFY, mistyped(first));
    assert.equal(await statusWith(await post(VERIFY, first)), 200);
    for (let tries = 0; tries < 5; tries++) await refuses(422, VERIFY, mistyped(second));
    assert.match((await refuses(422, VERIFY, second)).fields.code, /Ask for a new one/);
  });

  it('resends after 30 seconds, ten times an hour and thirty times a day', async () => {
    const { identity } = await sendCode();
    backend.clock.advance(29_999);
    await refuses(429, REQUEST, { identity });
    for (let sent = 1; sent < 30; sent++) {
      backend.clock.advance(30_000);
      if (sent % 10 === 0) {
        assert.match((await refuses(429, REQUEST, { identity })).message, /in an hour/);
        backend.clock.advance(HOUR);
      }
      await sendCode(identity);
    }
    backend.clock.advance(HOUR);
    assert.match((await refuses(429, REQUEST, { identity })).message, /tomorrow/);
    backend.clock.advance(DAY);
    assert.equal(await statusWith(await post(VERIFY, await sendCode(identity))), 200);
  });

  it('sends 500 codes an hour to the office behind one address, and no more', async () => {
    backend.clock.advance(HOUR);
    await sendCode();
    await backend.db.updateTable('attempts').set({ count: 499 }).execute();
    await sendCode();
    await refuses(429, REQUEST, { identity: newIdentity() });
    backend.clock.advance(HOUR);
    await sendCode();
  });

  it('takes 2,000 tries an hour from one address, whoever they are for, and still serves another', async () => {
    backend.clock.advance(HOUR);
    await refuses(422, VERIFY, { identity: newIdentity(), code: '000000' });
    const sent = await sendCode();
    await backend.db.updateTable('attempts').set({ count: 1999 }).execute();
    await refuses(422, VERIFY, mistyped(sent));
    assert.match((await refuses(429, VERIFY, sent)).message, /in an hour/);

    const elsewhere = { method: 'POST', url: VERIFY, payload: sent, remoteAddress: '192.0.2.7' };
    assert.equal((await backend.app.inject(elsewhere)).statusCode, 200);
    backend.clock.advance(HOUR);
    assert.equal(await statusWith(await post(VERIFY, await sendCode())), 200);
  });

  it('ends an access token after 15 minutes, and a session 30 days after its last use', async () => {
    let { tokens } = await backend.signIn();
    backend.clock.advance(15 * MINUTE - 2000);
    assert.equal(await statusWith(tokens), 200);
    backend.clock.advance(3000);
    assert.equal(await statusWith(tokens), 401);
    for (const days of [29, 29]) {
      backend.clock.advance(days * DAY);
      tokens = await refresh(tokens);
    }
    assert.equal(await statusWith(tokens), 200);
    backend.clock.advance(30 * DAY);
    await refuses(401, REFRESH, tokens);
  });

  it('stays signed in when a refresh reply is lost and the old token comes again', async () => {
    const { tokens } = await backend.signIn();
    assert.notEqual((await refresh(tokens)).refreshToken, tokens.refreshToken);
    backend.clock.advance(10 * MINUTE);
    assert.equal(await statusWith(await refresh(await refresh(tokens))), 200);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const { tokens } = await backend.signIn();
    const newest = await refresh(await refresh(tokens));
    await refuses(401, REFRESH, tokens);
    await refuses(401, REFRESH, newest);
    assert.equal(await statusWith(newest), 401);
  });

  it('signs out one phone and leaves the other signed in', async () => {
    const first = await backend.signIn();
    const second = await backend.signIn(first.identity);
    await post('/auth/sign-out', first.tokens);
    assert.deepEqual([await statusWith(first.tokens), await statusWith(second.tokens)], [401, 200]);
    await refuses(401, REFRESH, first.tokens);
  });

  it('refuses a damaged token without ending the session', async () => {
    const { tokens } = await backend.signIn();
    for (const refreshToken of ['', 'a.b.c', tokens.refreshToken.slice(0, -2)])
      await refuses(401, REFRESH, { refreshToken });
    assert.equal(await statusWith({ accessToken: tokens.accessToken.slice(0, -2) }), 401);
    assert.equal(await statusWith(await refresh(tokens)), 200);
  });

  it('shows no records before set-up, and makes one business of a repeated set-up', async () => {
    const person = await backend.signIn();
    assert.deepEqual(await person.get('/me'), { member: null, business: null, invites: [] });
    assert.equal((await refused(403, person, 'GET', '/enquiries')).code, 'no_business');
    const profile = { name: 'Konkan Carriers', stateCode: '27', address: 'Ratnagiri', phone: '9000000001' };
    const { business } = await person.post('/business', profile);
    assert.equal((await person.post('/business', profile)).business.id, business.id);
    await refused(409, person, 'POST', '/business', { ...profile, name: 'Another' });
  });
});

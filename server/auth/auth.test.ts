import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { zone } from '../../test/records';
import { dump, onEachDatabase, PASSWORD } from '../testing/backend';
import { openMailbox } from '../testing/mailbox';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const later = ms => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });
async function repeat(count, work) {
  const results = [];
  while (results.length < count) {
    results.push(await work(results.length));
  }
  return results;
}
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

onEachDatabase(backend => {
  const signIn = (email, password = PASSWORD) =>
    backend.call('POST', '/auth/signin', { email, password });
  const from = (remoteAddress, route, body, client = backend) =>
    client.call('POST', route, body, undefined, { remoteAddress }).then(({ status }) => status);
  const guess = (caller, email, password = 'guess') =>
    from(caller, '/auth/signin', { email, password });
  const statusOf = async user => (await user.call('GET', '/sync')).status;

  test('addresses are trimmed and case-blind', async () => {
    const { userId, profile } = await backend.signUp(' Mixed.Case@Example.com ');
    expect(profile).toBeNull();
    expect((await signIn('mixed.case@example.COM')).body.userId).toBe(userId);
    expect(
      (
        await backend.call('POST', '/auth/signup', {
          email: 'MIXED.case@example.com',
          password: PASSWORD,
        })
      ).status,
    ).toBe(409);
  });

  test('a refusal names the field', async () => {
    const { status, body } = await backend.call('POST', '/auth/signup', {
      email: 'a@b.c\nBcc: d@e.f',
      password: 'short',
    });
    expect([status, Object.keys(body.fields).sort()]).toEqual([400, ['email', 'password']]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await backend.signUp();
    const wrong = await signIn(email, 'not the password');
    expect(wrong.status).toBe(401);
    expect(await signIn('nobody@example.com')).toEqual(wrong);
  });

  test('passwords are argon2id and tokens are stored hashed', async () => {
    const { token, userId } = await backend.signUp();
    const tables = await dump(backend.db);
    expect(tables.users.find(user => user.id === userId).password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(tables)).not.toContain(token);
  });

  test('ten wrong passwords close an address for a while, and right ones don’t count', async () => {
    const { email } = await backend.signUp();
    const statuses = [];
    for (const password of [PASSWORD, PASSWORD, ...Array(10).fill('guess'), PASSWORD]) {
      statuses.push((await signIn(email, password)).status);
    }
    expect(statuses).toEqual([200, 200, ...Array(10).fill(401), 429]);
    later(16 * MINUTE);
    expect((await signIn(email)).status).toBe(200);
  });

  test('a stranger’s guesses, from anywhere in one IPv6 network, don’t lock the owner out', async () => {
    const { email } = await backend.signUp();
    const statuses = await repeat(11, count => guess(`2001:db8::${count + 1}`, email));
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
    expect(await guess('2001:db8:0:1::1', email, PASSWORD)).toBe(200);
  });

  test('after a crowd’s guesses each caller gets one try, which lets the owner in', async () => {
    const { email } = await backend.signUp();
    await repeat(100, count => guess(`198.51.100.${count}`, email));
    expect(await repeat(2, () => guess('198.51.100.200', email))).toEqual([401, 429]);
    expect(await repeat(2, () => guess('198.51.100.201', email, PASSWORD))).toEqual([200, 200]);
  });

  test('a new password ends the wait after wrong ones', async () => {
    const user = await backend.signUp();
    expect((await repeat(11, () => guess('192.0.2.1', user.email))).at(-1)).toBe(429);
    await user.call('PUT', '/auth/password', { password: 'another long password' });
    expect(await guess('192.0.2.1', user.email, 'another long password')).toBe(200);
  });

  test('signing in doesn’t count against a caller', async () => {
    const { email } = await backend.signUp();
    await repeat(59, () => from('192.0.2.2', '/auth/signin', {}));
    expect(await repeat(3, () => guess('192.0.2.2', email, PASSWORD))).toEqual([200, 200, 200]);
    expect(await repeat(2, () => guess('192.0.2.2', email))).toEqual([401, 429]);
  });

  test('one caller is limited across addresses', async () => {
    const attempt = () =>
      backend.call('POST', '/auth/signin', {}, undefined, { remoteAddress: '192.0.2.7' });
    const replies = await Promise.all(Array.from({ length: 61 }, attempt));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test.each([
    'GET /sync',
    'PUT /records',
    'PUT /records/zone/a',
    'GET /weather?zip=11772',
    'GET /places/11772',
    'POST /trees/identify',
    'DELETE /account',
    'PUT /auth/password',
  ])('%s needs the token', async route =>
    expect((await backend.call(...route.split(' '), undefined, 'made-up')).status).toBe(401),
  );

  test('a token lasts while it is used, and expires when long unused', async () => {
    const user = await backend.signUp();
    const statuses = [];
    for (const days of [179, 179, 181]) {
      later(days * DAY);
      statuses.push(await statusOf(user));
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('signing out ends one session, and a new password ends the others', async () => {
    const first = await backend.signUp();
    const [second, third] = [
      backend.session((await signIn(first.email)).body),
      backend.session((await signIn(first.email)).body),
    ];
    await third.call('POST', '/auth/signout');
    expect([await statusOf(second), await statusOf(third)]).toEqual([200, 401]);
    await first.call('PUT', '/auth/password', { password: 'another long password' });
    expect([await statusOf(first), await statusOf(second)]).toEqual([200, 401]);
    expect([
      (await signIn(first.email)).status,
      (await signIn(first.email, 'another long password')).status,
    ]).toEqual([401, 200]);
  });

  test('a signed-out token learns that its account was deleted, and nothing else', async () => {
    const left = await backend.signUp();
    const other = backend.session((await signIn(left.email)).body);
    const signOut = async () => (await left.call('POST', '/auth/signout')).status;
    expect(await repeat(2, signOut)).toEqual([204, 401]);
    await other.call('DELETE', '/account');
    expect(await signOut()).toBe(410);
  });

  test('deletion leaves nothing but the token hashes that answer 410', async () => {
    vi.spyOn(console, 'log').mockImplementation(() => {});
    const before = await dump(backend.db);
    const user = await backend.signUp();
    await user.put('zone', 'front', zone('front').data);
    await backend.db
      .insertInto('magic_links')
      .values({ token_hash: 'waiting', email: user.email, expires_at: new Date() })
      .execute();
    expect((await user.call('DELETE', '/account')).status).toBe(204);
    expect(await statusOf(user)).toBe(410);
    const after = await dump(backend.db);
    expect({
      ...after,
      sessions: after.sessions.filter(session => session.user_id !== null),
    }).toEqual({
      ...before,
      sessions: before.sessions.filter(session => session.user_id !== null),
    });
    expect(after.sessions).toHaveLength(before.sessions.length + 1);
  });

  describe('magic links', () => {
    let mailbox;
    let mailing;
    beforeAll(async () => {
      mailbox = await openMailbox();
      mailing = await backend.with({ SMTP_URL: mailbox.url, PUBLIC_URL: 'https://lawn.example' });
    });
    afterAll(() => mailbox.close());

    const ask = email => mailing.call('POST', '/auth/magic-link', { email });
    const tokenIn = link => link.split('#token=')[1];
    const open = (link, heldToken, password) =>
      mailing.call(
        'POST',
        '/auth/magic-link/verify',
        { token: tokenIn(link), password },
        heldToken,
      );
    const check = async (link, heldToken) =>
      (await mailing.call('POST', '/auth/magic-link/check', { token: tokenIn(link) }, heldToken))
        .body;
    const linkFor = async email => (await ask(email)) && mailbox.linksTo(email).at(-1);
    const verifyingLink = email =>
      vi.waitUntil(() => mailbox.linksTo(email)[0], { timeout: 10_000 });

    test('a link signs in once', async () => {
      const link = await linkFor('once@example.com');
      expect(link).toMatch(/^https:\/\/lawn\.example\/sign-in#token=/);
      expect(
        (await Promise.all([open(link), open(link)])).map(({ status }) => status).sort(),
      ).toEqual([200, 400]);
    });

    test('a link lasts 15 minutes', async () => {
      const [first, second] = [
        await linkFor('slow@example.com'),
        await linkFor('slow@example.com'),
      ];
      later(14 * MINUTE);
      expect((await open(first)).status).toBe(200);
      later(2 * MINUTE);
      expect((await open(second)).status).toBe(400);
    });

    test('the reply is the same for any address, and links are rate-limited', async () => {
      const { email } = await backend.signUp();
      expect(await ask(email)).toEqual(await ask('stranger@example.com'));
      const replies = await Promise.all(Array.from({ length: 5 }, () => ask(email)));
      expect(replies.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 429]);
    });

    test('a stranger’s requests for links don’t lock the owner out', async () => {
      const askFrom = caller =>
        from(caller, '/auth/magic-link', { email: 'pestered@example.com' }, mailing);
      expect((await repeat(6, () => askFrom('192.0.2.3'))).at(-1)).toBe(429);
      expect(await askFrom('192.0.2.4')).toBe(202);
    });

    test('failed sends count against neither the address nor the caller', async () => {
      let failure = new Error('Out of order');
      const flaky = await openMailbox({ onMailFrom: (_, __, done) => done(failure) });
      const client = await backend.with({
        SMTP_URL: flaky.url,
        PUBLIC_URL: 'https://lawn.example',
      });
      const askFor = email => from('192.0.2.5', '/auth/magic-link', { email }, client);
      await repeat(59, () => askFor('no address'));
      expect(await repeat(6, () => askFor('a@example.com'))).toEqual(Array(6).fill(502));
      failure = undefined;
      expect(await askFor('a@example.com')).toBe(202);
      await flaky.close();
    });

    test('confirmed elsewhere with its password, an account keeps that and its sessions', async () => {
      const phone = await mailing.signUp();
      const link = await verifyingLink(phone.email);
      expect(await check(link)).toEqual({ email: phone.email, needsPassword: true });
      expect((await check(link, phone.token)).needsPassword).toBe(false);
      expect(await open(link, undefined, 'a slip')).toMatchObject({
        status: 400,
        body: { error: 'wrongPassword' },
      });
      expect((await open(link, undefined, PASSWORD)).body.userId).toBe(phone.userId);

      const next = await linkFor(phone.email);
      expect((await check(next)).needsPassword).toBe(false);
      await open(next);
      expect([await statusOf(phone), (await signIn(phone.email)).status]).toEqual([200, 200]);
    });

    test('a link allows no more guesses at the password than Sign in does', async () => {
      const link = await verifyingLink((await mailing.signUp()).email);
      const statuses = await repeat(11, async () => (await open(link, undefined, 'guess')).status);
      expect(statuses).toEqual([...Array(10).fill(400), 429]);
    });

    test('a signed-out token is no proof of having signed up', async () => {
      const user = await mailing.signUp();
      await user.call('POST', '/auth/signout');
      expect((await check(await verifyingLink(user.email), user.token)).needsPassword).toBe(true);
    });

    test('the address’s owner takes it back from whoever signed up with it', async () => {
      const squatter = await mailing.signUp();
      expect((await open(await verifyingLink(squatter.email))).body.userId).toBe(squatter.userId);
      expect([await statusOf(squatter), (await signIn(squatter.email)).status]).toEqual([401, 401]);
    });

    test('verified on the device that signed up, the account keeps its password from then on', async () => {
      const user = await mailing.signUp();
      await open(await verifyingLink(user.email), user.token);
      await open(await linkFor(user.email));
      expect([await statusOf(user), (await signIn(user.email)).status]).toEqual([200, 200]);
    });

    test.each([{ HOST: '0.0.0.0' }, { PUBLIC_URL: 'https://lawn.example' }])(
      'with %j and no mail, they are refused',
      async env => {
        const { status, body } = await (
          await backend.with(env)
        ).call('POST', '/auth/magic-link', { email: 'a@example.com' });
        expect([status, body.error]).toEqual([503, 'noMail']);
      },
    );
  });
});

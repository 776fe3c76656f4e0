import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { zone } from '../../test/records';
import { dump, onEachDatabase, PASSWORD } from '../testing/backend';
import { openMailbox } from '../testing/mailbox';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const later = ms => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

onEachDatabase(backend => {
  const signIn = (email, password = PASSWORD) =>
    backend.call('POST', '/auth/signin', { email, password });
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
    }).toEqual(before);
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
    const open = (link, heldToken) =>
      mailing.call(
        'POST',
        '/auth/magic-link/verify',
        { token: link.split('#token=')[1] },
        heldToken,
      );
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

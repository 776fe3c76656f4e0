import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a long enough password';

/** A new account past Onboarding, made through the server's own routes. Its first season is 2027. */
export async function newAccount(url, { units = 'imperial' } = {}) {
  let token;
  const call = async (method, path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    }
    return response.json();
  };
  const { profile, ...credentials } = await call('POST', '/auth/signup', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  });
  token = credentials.token;

  async function seed(changes) {
    for (let start = 0; start < changes.length; start += 500) {
      const writes = changes
        .slice(start, start + 500)
        .map(change => ({ ...change, id: change.data.id, writeId: randomUUID() }));
      const refused = (await call('PUT', '/records', { writes })).results.find(
        result => result.error,
      );
      if (refused) {
        throw new Error(refused.message);
      }
    }
  }
  const place = { zip: '11772', lat: 40.77, lon: -72.99 };
  await seed([
    {
      type: 'profile',
      data: {
        ...profile,
        ...place,
        id: credentials.userId,
        units,
        createdAt: '2027-01-01T17:00:00Z',
      },
    },
  ]);

  return {
    ...credentials,
    seed,
    makePro: (proUntil = '2999-01-01T00:00:00Z') =>
      seed([{ type: 'entitlement', data: { id: 'entitlement', proUntil, planId: 'yearly' } }]),
    /** What the server holds of that type, without deleted records. */
    held: async type =>
      (await call('GET', '/sync?since=0')).records
        .filter(record => record.type === type && !record.deleted)
        .map(record => record.data),
  };
}

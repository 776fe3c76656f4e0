import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import fastify from 'fastify';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { replyWithError } from '../errors';
import { readSettings } from '../settings';
import { treeRoutes } from './routes';

const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');
const result = (score, name, commonNames) => ({
  score,
  species: { scientificNameWithoutAuthor: name, scientificName: `${name} L.`, commonNames },
});

let provider;
beforeEach(async () => {
  provider = createServer(async (request, response) => {
    const form = await new Response(await buffer(request), { headers: request.headers }).formData();
    provider.calls.push({
      url: request.url,
      organs: form.get('organs'),
      image: Buffer.from(await form.get('images').arrayBuffer()),
    });
    const [status, body, headers] = provider.reply;
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  Object.assign(provider, { calls: [], reply: [200, { results: [] }] });
  await once(provider.listen(0, '127.0.0.1'), 'listening');
});
afterEach(() => provider.close());

function serve(PLANTNET_KEY = 'secret') {
  const settings = readSettings({
    PLANTNET_KEY,
    PLANTNET_URL: `http://127.0.0.1:${provider.address().port}`,
  });
  const app = fastify()
    .setErrorHandler(replyWithError)
    .decorateRequest('userId', 'one')
    .register(treeRoutes, settings);
  return async (bytes = JPEG) => {
    const payload = new FormData();
    payload.append('photo', new Blob([bytes]), 'photo.jpg');
    const reply = await app.inject({ method: 'POST', url: '/trees/identify', payload });
    return { status: reply.statusCode, ...reply.json() };
  };
}

test('the photo goes to Pl@ntNet as its API asks, and the top three come back', async () => {
  provider.reply = [
    200,
    {
      results: [
        result(0.8, 'Acer rubrum', ['Red maple', 'Swamp maple']),
        result(0.1, 'Acer × freemanii', []),
        result(0.05, 'A', ['a']),
        result(0.01, 'B', ['b']),
      ],
    },
  ];
  const { suggestions } = await serve()();
  expect(provider.calls).toEqual([
    { url: '/v2/identify/all?api-key=secret&lang=en&nb-results=3', organs: 'auto', image: JPEG },
  ]);
  expect(suggestions).toEqual([
    { species: 'Acer rubrum', commonName: 'Red maple', confidence: 0.8 },
    { species: 'Acer × freemanii', commonName: 'Acer × freemanii', confidence: 0.1 },
    { species: 'A', commonName: 'a', confidence: 0.05 },
  ]);
});

test.each([
  [[404, { message: 'Species not found' }], { status: 200, suggestions: [] }],
  [[404, { message: 'Project not found' }], { status: 502 }],
  [[401, { message: 'Bad token' }], { status: 502 }],
  [[429, {}], { status: 503 }],
  [[200, { results: 'none' }], { status: 502 }],
])('the provider’s %j becomes %j', async (reply, expected) => {
  provider.reply = reply;
  expect(await serve()()).toMatchObject(expected);
});

test('with no provider, a file that is no photo, or one over 10 MB, nothing is sent', async () => {
  const replies = [
    await serve('')(),
    await serve()(Buffer.from('text')),
    await serve()(Buffer.concat([JPEG, Buffer.alloc(10 * 2 ** 20)])),
  ];
  expect([replies.map(({ status }) => status), provider.calls]).toEqual([[503, 400, 413], []]);
});

test('a reply far larger than any real one is refused', async () => {
  provider.reply = [200, { results: [], padding: ' '.repeat(3_000_000) }];
  expect((await serve()()).status).toBe(502);
});

test('once the quota is spent, nothing is sent until Retry-After, and no try counts', async () => {
  provider.reply = [429, {}, { 'retry-after': '10800' }];
  const send = serve();
  for (let count = 0; count < 21; count += 1) {
    expect(await send()).toMatchObject({ status: 503, message: expect.stringMatching(/3 hours/) });
  }
  expect(provider.calls).toHaveLength(1);
});

test('one user can’t spend everyone’s quota', async () => {
  const send = serve();
  const replies = await Promise.all(Array.from({ length: 21 }, () => send()));
  expect([replies.filter(({ status }) => status === 429).length, provider.calls.length]).toEqual([
    1, 20,
  ]);
});

import fastify from 'fastify';
import { expect, test } from 'vitest';
import { replyWithError } from '../errors';
import { placeRoutes } from './routes';

const app = fastify().setErrorHandler(replyWithError).register(placeRoutes);

test.each([
  ['11772', 'Patchogue', 'NY', 40.8, -73.0],
  ['02134', 'Allston', 'MA', 42.4, -71.1],
  ['00601', 'Adjuntas', 'PR', 18.2, -66.7],
  ['96910', 'Hagatna', 'GU', 13.5, 144.7],
  ['96799', 'Pago Pago', 'AS', -14.3, -170.7],
])('%s is %s, %s', async (zip, city, state, lat, lon) => {
  expect((await app.inject(`/places/${zip}`)).json()).toEqual({
    zip,
    city,
    state,
    lat: expect.closeTo(lat, 0),
    lon: expect.closeTo(lon, 0),
  });
});

test.each([
  ['00000', 404],
  ['34001', 404],
  ['09001', 404],
  ['1177', 400],
  ['K1A0B1', 400],
  ['__proto__', 400],
])('%s is refused with %i and a message for its field', async (zip, status) => {
  const reply = await app.inject(`/places/${zip}`);
  expect(reply.statusCode).toBe(status);
  expect(reply.json().fields.zip).toMatch(/ZIP code/);
});

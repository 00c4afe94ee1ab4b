import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { testBackend } from '../test/backend';
import { makeCafe, SHIBUYA } from '../test/cafes';

test('no value for any documented parameter gets a 500', async () => {
  const { api } = testBackend({ cafes: [makeCafe()] });
  const { paths } = (await api.get('/api/docs/openapi.json').expect(200)).body;
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/cafes', '/cafes/{id}', '/health']));
  const odd = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('', '-1', '0', '1e999', '90', '__proto__', '1,2,3,4', '%'),
  );
  const good = { ...SHIBUYA, q: '渋谷' };
  for (const [path, { get }] of Object.entries(paths)) {
    for (const { name } of get.parameters ?? []) {
      for (const value of fc.sample(odd, 12)) {
        const address = `/api${path.replace(/\{\w+\}/g, () => encodeURIComponent(value))}`;
        const { status } = await api.get(address).query({ ...good, [name]: value });
        expect(status, `${address} ${name}=${value}`).toBeLessThan(500);
      }
    }
  }
});

test('Swagger UI is at /api/docs', async () => {
  expect((await testBackend().api.get('/api/docs/').expect(200)).text).toContain('swagger-ui');
});

test('an unknown route and a broken address fail in the usual shape', async () => {
  const { api } = testBackend();
  expect((await api.get('/api/nothing').expect(404)).body.error.code).toBe('not_found');
  expect((await api.get('/api/cafes/%E0%A4%A').expect(400)).body.error.code).toBe('invalid_request');
});

test('the log holds no position, search word or token, even of a request that fails', async () => {
  const { api, context } = testBackend({ cafes: [makeCafe()], env: { LOG_LEVEL: 'http' } });
  const logged = [];
  vi.spyOn(context.logger.transports[0], 'log').mockImplementation(
    (line, next) => (logged.push(line), next()),
  );
  vi.spyOn(context.catalogue, 'find').mockImplementation((id) => {
    throw new Error(`Could not read ${id}`);
  });
  await api
    .get('/api/cafes?lat=35.123456&lng=139.654321&q=secret')
    .set('Authorization', 'Bearer secret')
    .expect(200);
  await api.get('/api/cafes/secret').expect(500);
  expect(logged.map(({ route }) => route)).toEqual(expect.arrayContaining(['/api/cafes', '/api/cafes/:id']));
  expect(JSON.stringify(logged)).not.toMatch(/35\.123456|139\.654321|secret/);
});

test('requests past the rate limit get a 429, whatever address they claim', async () => {
  const { api } = testBackend({ env: { RATE_LIMIT_PER_MIN: '2' } });
  const statuses = [];
  for (const host of [1, 2, 3])
    statuses.push((await api.get('/api/health').set('X-Forwarded-For', `127.0.0.${host}`)).status);
  expect(statuses).toEqual([200, 200, 429]);
});

test('only listed origins may call from a browser', async () => {
  const { api } = testBackend({ env: { CORS_ORIGINS: 'http://localhost:8081' } });
  const allowed = async (origin) =>
    (await api.get('/api/health').set('Origin', origin)).headers['access-control-allow-origin'];
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost:9999')).toBeUndefined();
});

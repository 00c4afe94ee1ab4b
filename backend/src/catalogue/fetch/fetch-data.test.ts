import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type IncomingHttpHeaders, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import type { Part } from './downloads';
import { fetchData } from './fetch-data';
import { writableDataDir } from './writable-data-dir';

type Reply = (response: ServerResponse, headers: IncomingHttpHeaders) => void;

const PERMITS = 'cafes/permits.csv';
const CSV = `name,lat,lng\n${'Kissa Example,35.1,139.1\n'.repeat(40)}`;
const CUT_AT = 300;
const CAFES = JSON.stringify({
  elements: [{ type: 'node', id: 1, lat: 35, lon: 139, tags: { name: '例' } }],
});

let root: string;
let server: Server;
let replies: Reply[];
let requests: { headers: IncomingHttpHeaders; body: string }[];
let waits: number[];
let onBytes: () => void;
let shown: [done: number, total: number | null][];

const send =
  (body: string, status = 200, headers = {}): Reply =>
  (response) =>
    response.writeHead(status, { 'Content-Length': Buffer.byteLength(body), ...headers }).end(body);

/** Drops the connection once the first bytes have been stored. */
const cutShort =
  (headers: object = { ETag: '"v1"' }): Reply =>
  (response) => {
    onBytes = () => response.destroy();
    response.writeHead(200, { 'Content-Length': CSV.length, ...headers }).write(CSV.slice(0, CUT_AT));
  };

const theRest = (from = CUT_AT) =>
  send(CSV.slice(from), 206, {
    'Content-Range': `bytes ${from}-${CSV.length - 1}/${CSV.length}`,
    ETag: '"v1"',
  });

/** Fetches from the stand-in, which gives these replies in turn and then repeats the last. */
function fetchWith(part: Part, script: Reply[], force = false) {
  replies = script;
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const downloads = [
    { part: 'permits' as const, file: PERMITS, url },
    { part: 'areas' as const, file: 'areas/municipalities.json', url },
    { part: 'areas' as const, file: 'areas/towns.csv', url },
  ];
  return fetchData(
    { dataDir: root, parts: [part], downloads, overpassUrl: url, force },
    {
      say() {},
      bytes(_file, done, total) {
        shown.push([done, total]);
        onBytes();
      },
      wait: async (seconds) => void waits.push(seconds),
    },
  );
}

const stored = (file: string) => readFileSync(join(root, file), 'utf8');

function storeOld(file: string, content: string): void {
  mkdirSync(dirname(join(root, file)), { recursive: true });
  writeFileSync(join(root, file), content);
  utimesSync(join(root, file), 1, 1);
}

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'cafe-fetch-'));
  [requests, waits, shown, onBytes] = [[], [], [], () => {}];
  server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await text(request) });
    onBytes = () => {};
    (replies.length > 1 ? replies.shift() : replies[0])!(response, request.headers);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(root, { recursive: true });
});

describe('downloading a file', () => {
  it('stores it, shows progress, and leaves it alone for a day unless forced', async () => {
    expect((await fetchWith('permits', [send(CSV)])).fetched).toEqual([PERMITS]);
    expect(stored(PERMITS)).toBe(CSV);
    expect(shown.at(-1)).toEqual([CSV.length, CSV.length]);
    expect((await fetchWith('permits', [send(CSV)])).fresh).toEqual([PERMITS]);
    expect((await fetchWith('permits', [send(CSV)], true)).fetched).toEqual([PERMITS]);
    expect(requests).toHaveLength(2);
  });

  it('continues in a later run where the connection broke, and keeps the old file meanwhile', async () => {
    storeOld(PERMITS, 'old');
    expect((await fetchWith('permits', [cutShort(), send('', 503)])).failed).toHaveLength(1);
    expect(stored(PERMITS)).toBe('old');
    expect(readdirSync(join(root, 'cafes'))).toEqual(['permits.csv']);

    await fetchWith('permits', [theRest()]);
    expect(requests.at(-1)?.headers).toMatchObject({ range: `bytes=${CUT_AT}-`, 'if-range': '"v1"' });
    expect(stored(PERMITS)).toBe(CSV);
  });

  it.each([
    ['the host has a new version', [cutShort(), send(CSV, 200, { ETag: '"v2"' })]],
    ['the host refuses the range', [cutShort(), send('', 416), send(CSV)]],
    ['the host sends another range', [cutShort(), theRest(100), send(CSV)]],
  ])('starts again when %s', async (_case, script) => {
    await fetchWith('permits', script);
    expect(stored(PERMITS)).toBe(CSV);
  });

  it('does not continue a file whose version it cannot name', async () => {
    await fetchWith('permits', [cutShort({ ETag: 'W/"weak"' }), send(CSV)]);
    expect(requests.map(({ headers }) => headers.range)).toEqual([undefined, undefined]);
    expect(stored(PERMITS)).toBe(CSV);
  });

  it.each([
    ['an error page', send('<html>Sorry, closed\nfor maintenance</html>'), /expected format/],
    ['an empty reply', send(''), /expected format/],
    ['a missing file', send('', 404), /HTTP 404/],
  ])('keeps the old file after %s, and goes on to the next', async (_case, reply, reason) => {
    storeOld('areas/municipalities.json', '[]');
    const summary = await fetchWith('areas', [reply, send(CSV)]);
    expect(summary.failed).toEqual([
      { file: 'areas/municipalities.json', reason: expect.stringMatching(reason) },
    ]);
    expect(summary.fetched).toEqual(['areas/towns.csv']);
    expect(stored('areas/municipalities.json')).toBe('[]');
    expect((await fetchWith('permits', [reply])).failed).toHaveLength(1);
    expect(waits).toEqual([]);
  });

  it('creates nothing when the host gives nothing', async () => {
    await fetchWith('permits', [(response) => response.destroy()]);
    expect(waits).toEqual([30, 60, 120]);
    expect(readdirSync(root)).toEqual([]);
  });
});

describe('asking Overpass', () => {
  it('asks for each prefecture with a pause between, and names the project', async () => {
    expect((await fetchWith('osm', [send(CAFES)])).fetched).toHaveLength(47);
    expect(waits).toEqual(Array(46).fill(5));
    expect(requests[0]?.headers['user-agent']).toMatch(/^cafe-finder\//);
    expect(new URLSearchParams(requests[0]?.body).get('data')).toContain('"ISO3166-2"="JP-01"');
    expect(stored('cafes/osm-JP-47.json')).toBe(CAFES);
  });

  it('backs off after 429 and 504, for as long as it is told', async () => {
    const busy = [
      send('', 429, { 'Retry-After': '2' }),
      send('', 504),
      send('', 429, { 'Retry-After': '200' }),
    ];
    expect((await fetchWith('osm', [...busy, send(CAFES)])).failed).toEqual([]);
    expect(waits.slice(0, 3)).toEqual([30, 60, 200]);
  });

  it.each([
    [
      'a timeout with some elements',
      JSON.stringify({ ...JSON.parse(CAFES), remark: 'runtime error: Query timed out' }),
    ],
    ['no elements', '{"elements":[]}'],
    ['broken JSON', CAFES.slice(0, 30)],
  ])('takes %s for a failure, despite status 200', async (_case, body) => {
    storeOld('cafes/osm-JP-01.json', CAFES);
    expect((await fetchWith('osm', [send(body)])).failed).toHaveLength(1);
    expect(stored('cafes/osm-JP-01.json')).toBe(CAFES);
  });

  it.each([
    ['a refusal', send('', 406)],
    ['a wait of hours', send('', 429, { 'Retry-After': '7200' })],
  ])('stops at %s, and the next run takes up the remaining prefectures', async (_case, reply) => {
    expect((await fetchWith('osm', [send(CAFES), send(CAFES), reply])).untried).toHaveLength(44);
    expect(requests).toHaveLength(3);
    expect(existsSync(join(root, 'cafes/osm-JP-03.json'))).toBe(false);
    const { fetched, fresh } = await fetchWith('osm', [send(CAFES)]);
    expect([fresh.length, fetched.length]).toEqual([2, 45]);
  });
});

describe('the folder to write to', () => {
  let project: string;
  beforeEach(() => {
    project = join(root, 'project');
    for (const dir of [project, join(root, 'shared/data')]) mkdirSync(dir, { recursive: true });
  });

  it('is the data folder, but `data` in place of any folder in ../shared', () => {
    symlinkSync(join(root, 'shared'), join(root, 'link'));
    expect(writableDataDir(join(root, 'shared-not'), project)).toBe(join(root, 'shared-not'));
    for (const dir of ['shared/data', 'shared/new/folder', 'link/data'])
      expect(writableDataDir(join(root, dir), project)).toBe(join(project, 'data'));
  });

  it('is refused when `data` is itself a link into ../shared', () => {
    symlinkSync(join(root, 'shared/data'), join(project, 'data'));
    expect(() => writableDataDir(join(project, 'data'), project)).toThrow(/CAFE_DATA_DIR/);
  });
});

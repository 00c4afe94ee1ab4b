import { createReadStream } from 'node:fs';
import { basename, extname } from 'node:path';
import { text } from 'node:stream/consumers';
import { CsvError } from 'csv-parse';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { OperatorError } from '../../errors';
import type { Geography } from '../geography';
import type { LeftOutReason, Reading } from '../source-record';
import { readOsm } from './osm';
import { readOwnFile } from './own-file';
import { isPermitsHeader, readPermits } from './permits';

interface Options {
  geography: Geography;
  leaveOut(reason: LeftOutReason): void;
  onBytes(count: number): void;
}

async function readOwn(path: string, geography: Geography): Promise<Reading> {
  const cafes = await readOwnFile(path, geography);
  return {
    records: cafes.map((cafe) => ({
      key: `own:${cafe.id ?? `${foldText(cafe.name)}:${cafe.lat},${cafe.lng}`}`,
      sourceId: 'own',
      cafe,
    })),
  };
}

async function readerFor(path: string) {
  const type = extname(path).toLowerCase();
  if (type === '.json' || type === '.geojson') return readOsm;
  if (type !== '.csv') return undefined;
  const [header = ''] = (await text(createReadStream(path, { end: 1000 }))).split('\n');
  return isPermitsHeader(header) ? readPermits : undefined;
}

/** Reads one cafe file of any kind, or throws an error that names the file and its fault. */
export async function readCafeFile(
  path: string,
  { geography, leaveOut, onBytes }: Options,
): Promise<Reading> {
  const read = await readerFor(path);
  if (!read) return readOwn(path, geography);
  const input = createReadStream(path).map((chunk: Buffer) => {
    onBytes(chunk.length);
    return chunk;
  });
  try {
    return await read(
      input,
      { leaveOut, prefectureAt: (point) => geography.place(point)?.prefectureCode },
      basename(path),
    );
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof CsvError)) throw error;
    throw new OperatorError(`${path}: ${error.message}. Nothing was imported.`);
  } finally {
    input.destroy();
  }
}

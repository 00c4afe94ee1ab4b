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

const SNIFFED_BYTES = 65_536;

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

/** The reader of a public source, by the start of the file. Any other file is the project's own. */
async function readerFor(path: string) {
  const start = await text(createReadStream(path, { end: SNIFFED_BYTES }));
  const type = extname(path).toLowerCase();
  if (type === '.csv') return isPermitsHeader(start.split('\n')[0]!) ? readPermits : undefined;
  const isExport = type === '.geojson' && start.includes('"prefectureCode"');
  return type.endsWith('json') && !isExport ? readOsm : undefined;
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

import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { OperatorError } from '../../errors';
import type { Geography } from '../geography';
import { completeRow, type OwnCafe } from './own-cafe';
import { readCsvRows } from './own-csv';
import { checkRow, RowError, type RawRow } from './own-fields';

const MESSAGES_SHOWN = 10;

const utf8 = (bytes: Buffer) => new TextDecoder('utf-8', { fatal: true }).decode(bytes);

const readLineRows = (bytes: Buffer): RawRow[] =>
  utf8(bytes)
    .split(/\r\n?|\n/)
    .flatMap((line, at) => (line.trim() ? [{ where: `line ${at + 1}`, read: () => JSON.parse(line) }] : []));

function readFeatureRows(bytes: Buffer): RawRow[] {
  const { features }: { features: { properties?: object; geometry?: { coordinates?: unknown[] } }[] } =
    JSON.parse(utf8(bytes));
  return features.map(({ properties, geometry }, at) => ({
    where: `feature ${at + 1}`,
    read: () => ({ ...properties, lng: geometry?.coordinates?.[0], lat: geometry?.coordinates?.[1] }),
  }));
}

function readRows(path: string, bytes: Buffer, warn: (message: string) => void): RawRow[] {
  const extension = extname(path).toLowerCase();
  try {
    if (extension === '.jsonl') return readLineRows(bytes);
    return extension === '.geojson' ? readFeatureRows(bytes) : readCsvRows(bytes, warn);
  } catch (cause) {
    throw new OperatorError(`Cannot read ${path}: ${(cause as Error).message}`, { cause });
  }
}

function listed(messages: string[]): string {
  const more = messages.length - MESSAGES_SHOWN;
  return [...messages.slice(0, MESSAGES_SHOWN), ...(more > 0 ? [`and ${more} more`] : [])]
    .map((message) => `\n  ${message}`)
    .join('');
}

/** Reads the project's own cafe file. One bad row refuses the whole file, with each fault's row and cause. */
export async function readOwnFile(path: string, geography: Geography): Promise<OwnCafe[]> {
  const cafes: OwnCafe[] = [];
  const faults: string[] = [];
  const warnings: string[] = [];
  const firstWithId = new Map<string, string>();

  for (const { where, read } of readRows(path, await readFile(path), (message) => warnings.push(message))) {
    try {
      const row = checkRow(read());
      if (row.id && firstWithId.has(row.id)) {
        throw new RowError(`the id "${row.id}" is also that of ${firstWithId.get(row.id)}`);
      }
      if (row.id) firstWithId.set(row.id, where);
      cafes.push(completeRow(row, geography, (message) => warnings.push(`${where}: ${message}`)));
    } catch (error) {
      if (error instanceof SyntaxError) faults.push(`${where}: not valid JSON (${error.message})`);
      else if (error instanceof RowError) faults.push(`${where}: ${error.message}`);
      else throw error;
    }
  }

  if (faults.length > 0) throw new OperatorError(`Cannot read ${path}:${listed(faults)}`);
  if (warnings.length > 0) console.warn(`In ${path}:${listed(warnings)}`);
  return cafes;
}

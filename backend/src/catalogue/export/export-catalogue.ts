import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { readCafesSince } from '../../database/cafe-rows';
import { readCredits } from '../../database/credit-rows';
import type { Database } from '../../database/open';
import { OperatorError } from '../../errors';
import { FORMATS_BY_EXTENSION } from './formats';

/** Writes every cafe with its edits, in order of id. A failure leaves an earlier file at `path` whole. */
export async function exportCatalogue(db: Database, path: string) {
  const format = FORMATS_BY_EXTENSION[extname(path).toLowerCase()];
  if (!format) {
    const endings = Object.keys(FORMATS_BY_EXTENSION).join(', ');
    throw new OperatorError(`Cannot export to ${path}: its name must end in one of ${endings}.`);
  }
  if (!existsSync(dirname(path))) throw new OperatorError(`The folder ${dirname(path)} does not exist.`);
  const cafes = readCafesSince(db, 0).cafes.sort((a, b) => (a.id < b.id ? -1 : 1));
  if (cafes.length === 0) {
    throw new OperatorError(
      'There are no cafes to export. Run `import` first, or add --practice for the catalogue of `npm start`.',
    );
  }

  const credits = readCredits(db);
  const draft = `${path}.${process.pid}.part`;
  try {
    await pipeline(format(cafes, credits), createWriteStream(draft, { highWaterMark: 2 ** 20 }));
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  return { count: cafes.length, credits };
}

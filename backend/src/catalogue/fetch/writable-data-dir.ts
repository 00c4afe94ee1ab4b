import { existsSync, realpathSync } from 'node:fs';
import { basename, dirname, join, resolve, sep } from 'node:path';
import { OperatorError } from '../../errors';
import { SHARED_DATA_DIR } from '../../settings';

/** Follows links, also in a path whose end does not exist yet. */
const realPath = (path: string): string =>
  existsSync(path) || path === dirname(path)
    ? realpathSync(path)
    : join(realPath(dirname(path)), basename(path));

/** The folder to download into: the data folder, or `data` in place of the shared one, which is only read. */
export function writableDataDir(dataDir: string, cwd = process.cwd()): string {
  const sharedData = resolve(cwd, SHARED_DATA_DIR);
  const readOnly = [sharedData, dirname(sharedData)].map((path) => realPath(path) + sep);
  const isShared = (dir: string) =>
    ['', 'areas', 'cafes'].some((part) =>
      readOnly.some((root) => (realPath(join(dir, part)) + sep).startsWith(root)),
    );
  const found = [dataDir, resolve(cwd, 'data')].find((dir) => !isShared(dir));
  if (found) return found;
  throw new OperatorError(
    'The data folder leads into ../shared, which is only read. Set CAFE_DATA_DIR to another folder.',
  );
}

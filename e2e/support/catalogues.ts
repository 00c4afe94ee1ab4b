import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { readSettings } from '../../backend/src/settings';
import { launchBackend } from '../../backend/test/launch';
import { buildIfStale } from '../../scripts/builds/if-stale';

const { dataDir } = readSettings({ CAFE_DATA_DIR: process.env.CAFE_DATA_DIR });

export const hasRealData = existsSync(join(dataDir, 'cafes'));

export const loadedState = (kind: 'real' | 'sample') => join('.state/test', kind);
export const catalogueArgs = (kind: 'real' | 'sample') => (kind === 'sample' ? ['--sample'] : []);

/** Loads each catalogue once, by a first start. Tests then serve copies of it. */
export default async function loadCatalogues(): Promise<void> {
  if (!hasRealData)
    console.warn('CAFE_DATA_DIR has no cafe files: the tests of the real catalogue are skipped.');
  for (const kind of hasRealData ? (['real', 'sample'] as const) : (['sample'] as const)) {
    await buildIfStale({
      inputs: ['backend/src/catalogue', 'backend/src/areas', 'backend/migrations'],
      settings: dataDir,
      output: loadedState(kind),
      async make(folder) {
        const backend = await launchBackend({ args: catalogueArgs(kind) });
        await cp(backend.stateDir, folder, { recursive: true });
        await backend.stop();
      },
    });
  }
}

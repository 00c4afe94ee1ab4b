import { hasCafeFiles } from '../catalogue/cafe-files';
import { saveBaseCafes } from '../database/cafe-rows';
import type { Database } from '../database/open';
import { cafes } from '../database/schema/cafes';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import { openState, type State } from '../state';
import type { CommonOptions } from './options';

const HOW_TO_GET_CAFES =
  'To get the real cafes, run `npm run cli -- data fetch`, or put cafe files in the cafes folder of CAFE_DATA_DIR, and start again.';

const isEmpty = (db: Database) => db.select({ id: cafes.id }).from(cafes).limit(1).get() === undefined;

/** Built with the first load, so that the first area search does not wait for it. */
async function prepareAreaTable({ dataDir }: Settings, { filesDir }: State): Promise<void> {
  const { prepareAreas } = await import('../areas/area-table');
  await prepareAreas(dataDir, filesDir);
}

async function openSample(settings: Settings): Promise<State> {
  const state = openState(settings, 'sample');
  if (isEmpty(state.db)) {
    const { generateSampleCafes } = await import('../catalogue/sample/generate');
    saveBaseCafes(state.db, generateSampleCafes());
    await prepareAreaTable(settings, state);
  }
  console.log(`This is the sample catalogue: its cafes are not real.\n${HOW_TO_GET_CAFES}`);
  return state;
}

/** Opens the catalogue to serve, and fills it on the first start. Only practice falls back to the sample. */
export async function prepareCatalogue(
  settings: Settings,
  { sample, practice }: CommonOptions,
): Promise<State> {
  if (sample) return openSample(settings);
  const state = openState(settings, 'real');
  if (!isEmpty(state.db)) return state;
  if (hasCafeFiles(settings.dataDir)) {
    const { importCatalogue } = await import('../catalogue/import');
    await importCatalogue({ db: state.db, dataDir: settings.dataDir });
    await prepareAreaTable(settings, state);
    return state;
  }
  state.db.$client.close();
  if (practice) return openSample(settings);
  throw new OperatorError(
    `There are no cafes to serve, and no cafe files in ${settings.dataDir}.\n${HOW_TO_GET_CAFES}`,
  );
}

import { areaListSchema, areaQuerySchema } from '@cafe-finder/domain/schemas/area';
import { isQuickToLoad, loadAreaTable, type AreaTable } from '../areas/area-table';
import { findAreas } from '../areas/find-areas';
import { prepareNames } from '../search/name-match';
import { route, type Feature } from './route';

/** The server gets its first requests out of the way before it prepares for searches. */
const QUIET_START_MS = 3000;

export const areasFeature: Feature = ({ settings, filesDir, catalogue, logger, now }) => {
  const startedMs = now();
  let table: Promise<AreaTable> | undefined;
  let preparedVersion = -1;

  const loadTable = () =>
    (table ??= loadAreaTable(settings.dataDir, filesDir, (message) => logger.warn(message)));

  async function prepare() {
    if (now() - startedMs < QUIET_START_MS || preparedVersion === catalogue.version) return;
    preparedVersion = catalogue.version;
    await prepareNames(catalogue);
    if (isQuickToLoad(settings.dataDir, filesDir)) await loadTable();
  }

  return {
    routes: [
      route({
        method: 'get',
        path: '/areas',
        summary: 'The places that a name or a postal code may mean, best first',
        access: 'anyone',
        query: areaQuerySchema,
        reply: areaListSchema,
        handle: async ({ query }) => ({
          areas: findAreas(await loadTable(), catalogue.tree.listings, query),
        }),
      }),
    ],
    chores: [{ name: 'prepare searches', everyMs: 1000, run: prepare }],
  };
};

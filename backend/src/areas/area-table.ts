import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { addStations, listLandmarks, type Landmarks } from './landmarks';
import { listMunicipalities, readTownHalls, type Municipality } from './municipalities';
import { cacheTowns, isCached, noTowns, openTowns, type Towns } from './towns';

export interface AreaTable {
  municipalities: Map<string, Municipality>;
  landmarks: Landmarks;
  towns: Towns;
}

type Warn = (message: string) => void;

const townList = (dataDir: string) => join(dataDir, 'areas/towns.csv');

/** Each area file only adds to the table, so search goes on without one that is missing or damaged. */
async function readOptional<Result>(path: string, warn: Warn, read: (path: string) => Promise<Result>) {
  try {
    return existsSync(path) ? await read(path) : undefined;
  } catch (error) {
    warn(`Area search cannot use ${path}: ${(error as Error).message}`);
  }
}

/** Does the slow part of loading ahead, so that the first search need not wait for it. */
export async function prepareAreas(dataDir: string, cacheDir: string): Promise<void> {
  await readOptional(townList(dataDir), console.warn, (path) => cacheTowns(path, cacheDir));
}

export const isQuickToLoad = (dataDir: string, cacheDir: string): boolean =>
  !existsSync(townList(dataDir)) || isCached(townList(dataDir), cacheDir);

/** Works in short steps, so that a server keeps answering meanwhile. */
export async function loadAreaTable(dataDir: string, cacheDir: string, warn: Warn): Promise<AreaTable> {
  const townHalls = await readOptional(join(dataDir, 'areas/municipalities.json'), warn, readTownHalls);
  const municipalities = await listMunicipalities(townHalls ?? []);
  const listed = [...municipalities.values()];
  const landmarks = await listLandmarks(listed);
  await readOptional(join(dataDir, 'areas/stations.csv'), warn, (path) =>
    addStations(landmarks, path, listed),
  );
  const towns = await readOptional(townList(dataDir), warn, async (path) =>
    openTowns(await cacheTowns(path, cacheDir)),
  );
  return { municipalities, landmarks, towns: towns ?? noTowns() };
}

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';

const JAPAN_ISO_NUMBER = '392';

/** Japan's outline as GeoJSON text, from Natural Earth (public domain). */
export async function readCoast(): Promise<string> {
  const file = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const world = JSON.parse(await readFile(file, 'utf8'));
  const japan = world.objects.countries.geometries.find(({ id }: { id?: string }) => id === JAPAN_ISO_NUMBER);
  return JSON.stringify(feature(world, japan), (_key, value) =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value,
  );
}

import { copyFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo } from './expo';
import type { Build } from './if-stale';
import { precompress } from './precompress';

export const web: Build = {
  inputs: ['frontend', 'frontend/.env', 'domain/src', 'package-lock.json', 'scripts/builds/web.ts'],
  settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  output: 'frontend/dist',
  async make(output) {
    console.error('Building the web app. This takes a minute or two.');
    expo('export', '--platform', 'web', '--output-dir', resolve(output));
    for (const name of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
      copyFileSync(join('node_modules/maplibre-gl/dist', name), join(output, name));
    }
    await precompress(output);
  },
};

import { backend } from './builds/backend';
import { buildIfStale } from './builds/if-stale';
import { web } from './builds/web';

const named = process.argv.slice(2);
for (const [name, build] of Object.entries({ backend, web })) {
  if (named.length === 0 || named.includes(name)) await buildIfStale(build);
}

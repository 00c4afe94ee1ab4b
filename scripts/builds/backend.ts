import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import type { Build } from './if-stale';

/** One bundle starts far quicker than thousands of modules. The root's `dependencies` stay outside it. */
export const backend: Build = {
  inputs: ['backend/src', 'domain/src', 'package-lock.json', 'scripts/builds/backend.ts'],
  output: 'backend/dist',
  make: (outdir) =>
    build({
      entryPoints: { cli: 'backend/src/cli/main.ts' },
      outdir,
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(dependencies),
      banner: {
        js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
      },
      logLevel: 'warning',
    }),
};

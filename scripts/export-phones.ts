import { readdirSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo } from './builds/expo';

// Bundling for both phones catches imports that only the web accepts.
const output = resolve('frontend/.expo/phone-bundles');
// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode);

for (const platform of ['ios', 'android']) {
  const folder = join(output, '_expo/static/js', platform);
  for (const file of readdirSync(folder)) {
    console.log(`${platform} bundle: ${(statSync(join(folder, file)).size / 1e6).toFixed(1)} MB`);
  }
}
rmSync(output, { recursive: true });

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchDir } from '../../test/backend';

const CLI = 'backend/dist/cli.js';

function withNoData(extra = {}) {
  const dir = scratchDir();
  return { ...process.env, PORT: '0', CAFE_STATE_DIR: dir, CAFE_DATA_DIR: join(dir, 'none'), ...extra };
}

test('a wrong setting is named', () => {
  const { status, stderr } = spawnSync(process.execPath, [CLI, 'serve'], {
    env: withNoData({ PORT: 'eighty' }),
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('Setting PORT is wrong')]);
});

test('with no cafe files, production refuses to start and says what to do', () => {
  const { status, stderr } = spawnSync(process.execPath, [CLI, 'serve'], {
    env: withNoData(),
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('data fetch')]);
});

test('with no cafe files, practice serves the sample, says so, and stops cleanly on SIGTERM', async () => {
  const child = spawn(process.execPath, [CLI, 'serve', '--practice'], { env: withNoData() });
  let printed = '';
  child.stdout.on('data', (chunk) => (printed += chunk));
  try {
    await expect.poll(() => printed, { timeout: 90_000 }).toMatch(/is at http\S+ /);
    const { catalogue } = await (await fetch(`${/is at (\S+)/.exec(printed)[1]}/api/health`)).json();
    expect(catalogue.kind).toBe('sample');
    expect(catalogue.cafes).toBeGreaterThanOrEqual(35_000);
    expect(printed).toMatch(/not real[^]*data fetch/);
  } finally {
    child.kill('SIGTERM');
  }
  expect(await once(child, 'exit')).toEqual([0, null]);
});

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';

// Jest, Vitest and Playwright all load this file, and all run from the project's root.
const CLI = resolve('backend/dist/cli.js');

export interface Launch {
  /** The whole catalogue. */
  cafes?: Cafe[];
  /** Or a state folder to start from a copy of. */
  copyOf?: string;
  args?: string[];
  env?: Record<string, string>;
}

export type LaunchedBackend = Awaited<ReturnType<typeof launchBackend>>;

/** The built server in a process of its own, on a free port and a scratch folder. */
export async function launchBackend({ cafes, copyOf, args = [], env: extra }: Launch) {
  if (!existsSync(CLI)) throw new Error('The backend is not built. Run: npm run build -- backend');
  const stateDir = mkdtempSync(join(tmpdir(), 'cafe-finder-'));
  const env = {
    ...process.env,
    PORT: '0',
    RATE_LIMIT_PER_MIN: '0',
    LOG_LEVEL: 'error',
    CAFE_STATE_DIR: stateDir,
    ...extra,
  };
  if (copyOf) cpSync(copyOf, stateDir, { recursive: true });
  if (cafes) {
    execFileSync(process.execPath, ['--import', 'tsx', 'backend/test/store-cafes.ts'], {
      env,
      input: JSON.stringify(cafes),
    });
  }

  const child = spawn(process.execPath, [CLI, 'serve', '--practice', ...args], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((ready, fail) => {
    let printed = '';
    child.stdout.on('data', (chunk) => {
      const address = /Cafe Finder is at (http:\S+)\s/.exec((printed += chunk))?.[1];
      if (address) ready(address);
    });
    void exited.then(() => fail(new Error(`The backend ended before it was ready:\n${printed}`)));
  });

  return {
    url,
    stateDir,
    /** Runs the operator's tool on the same folder, and returns what it printed. */
    cli: (...command: string[]) =>
      execFileSync(process.execPath, [CLI, ...command, '--practice', ...args], { env, encoding: 'utf8' }),
    async stop() {
      child.kill();
      await exited;
      rmSync(stateDir, { recursive: true, force: true });
    },
  };
}

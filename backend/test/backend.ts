import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { createApp } from '../src/app';
import { saveBaseCafes } from '../src/database/cafe-rows';
import { openDatabase } from '../src/database/open';
import { createLogger } from '../src/logger';
import { Catalogue } from '../src/search/catalogue';
import { readSettings, type Env } from '../src/settings';

/** A folder that is removed when the test ends. */
export function scratchDir(): string {
  const dir = mkdtempSync(join(tmpdir(), 'cafe-finder-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** The real backend on an in-memory database, for one test. Set `clock.nowMs` to move its time. */
export function testBackend({ cafes = [], env = {} }: { cafes?: Cafe[]; env?: Env } = {}) {
  const filesDir = scratchDir();
  const settings = readSettings({
    CAFE_STATE_DIR: filesDir,
    CAFE_DATA_DIR: join(filesDir, 'no-data'),
    RATE_LIMIT_PER_MIN: '0',
    LOG_LEVEL: 'error',
    ...env,
  });
  const db = openDatabase(':memory:');
  saveBaseCafes(db, cafes);
  const clock = { nowMs: Date.now() };
  const logger = createLogger(settings.logLevel);
  const context = {
    settings,
    db,
    filesDir,
    logger,
    catalogue: new Catalogue(db, 'real'),
    now: () => clock.nowMs,
  };
  const { app, chores } = createApp(context);
  return { context, clock, chores, app, api: supertest(app) };
}

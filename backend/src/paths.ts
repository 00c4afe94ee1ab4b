import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** This file and the bundle built from it (backend/dist) lie equally deep. */
export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const MIGRATIONS_DIR = join(PACKAGE_ROOT, 'backend/migrations');
export const WEB_APP_DIR = join(PACKAGE_ROOT, 'frontend/dist');

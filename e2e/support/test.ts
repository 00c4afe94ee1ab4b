import { test as base } from '@playwright/test';
import { launchBackend, type Launch, type LaunchedBackend } from '../../backend/test/launch';
import { catalogueArgs, hasRealData, loadedState } from './catalogues';

export { expect } from '@playwright/test';

interface Options {
  /** `test.use({ catalogue })`: the real one, the sample, or `{ cafes }` of the test's own. */
  catalogue: 'real' | 'sample' | Launch;
}

/** Each test has a backend of its own, at which `page.goto('/')` opens the app. */
export const test = base.extend<Options & { backend: LaunchedBackend }>({
  catalogue: ['real', { option: true }],
  backend: async ({ catalogue }, use) => {
    base.skip(catalogue === 'real' && !hasRealData, 'It needs the real catalogue in CAFE_DATA_DIR');
    const backend = await launchBackend(
      typeof catalogue === 'string'
        ? { copyOf: loadedState(catalogue), args: catalogueArgs(catalogue) }
        : catalogue,
    );
    await use(backend);
    await backend.stop();
  },
  baseURL: ({ backend }, use) => use(backend.url),
});

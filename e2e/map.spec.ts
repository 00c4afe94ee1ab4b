import type { Page } from '@playwright/test';
import { makeCafe, SHIBUYA } from '../backend/test/cafes';
import { worldSize, worldX, worldY } from '../domain/src/mercator';
import { expect, test } from './support/test';

const NAHA = { lat: 26.2124, lng: 127.6792 };
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Drags slowly at the end, so that nothing glides on. */
async function drag(page: Page, from: { x: number; y: number }, right: number, down: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + right, from.y + down, { steps: 4 });
  await page.waitForTimeout(250);
  await page.mouse.up();
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Acceptance check 5: pan to Naha and search this area, asking no other host', async ({
  page,
  backend,
}) => {
  const origins = new Set<string>();
  page
    .context()
    .on(
      'request',
      (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
    );
  await page.goto('/map');
  await expect(button(page, /cafes, zoom in/).first()).toBeVisible();

  // Nine levels out from the opening zoom of 15.5, Naha is a few drags away.
  for (let level = 0; level < 9; level++) await button(page, 'Zoom out').click();
  const area = (await page.getByTestId('map-area').boundingBox())!;
  const start = { x: area.x + 20, y: area.y + area.height - 120 };
  const right = (worldX(SHIBUYA.lng) - worldX(NAHA.lng)) * worldSize(6.5);
  const down = (worldY(SHIBUYA.lat) - worldY(NAHA.lat)) * worldSize(6.5);
  for (let pull = 0; pull < 3; pull++) await drag(page, start, right / 3, down / 3);

  const reply = page.waitForResponse(/bbox=12/);
  await button(page, 'Search this area').click();
  const { total } = await (await reply).json();
  expect(total).toBeGreaterThan(50);
  await expect(page.getByText(`${total} cafes in view`)).toBeVisible();
  await expect(button(page, /cafes, zoom in/).first()).toBeInViewport();
  await button(page, 'List these').click();
  await expect(page.getByTestId('cafe-distance').first()).toHaveText(/\d m|^\D*\d\.\d km/);
  expect([...origins]).toEqual([backend.url]);
});

test.describe('with no street map', () => {
  const cafes = [
    makeCafe({ id: 'hoshi', name: 'Hoshi', lat: SHIBUYA.lat - 0.0015 }),
    makeCafe({ name: 'Tsuki', lat: SHIBUYA.lat + 0.002 }),
  ];
  test.use({ catalogue: { cafes, env: { CAFE_DATA_DIR: '/no-data' } } });
  const pin = (page: Page, name: string) => button(page, `${name}, hours unknown`);

  test('the mini-map opens the card, which swipes on and opens the cafe', async ({ page }) => {
    const coast = page
      .context()
      .waitForEvent('response', (response) => response.url().endsWith('/basemap/coast'));
    await page.goto('/cafe/hoshi');
    expect((await coast).ok()).toBe(true);
    await button(page, 'Show on the map').click();
    const card = page.getByTestId('map-card');
    await expect(card).toContainText('Hoshi');
    await expect(button(page, 'Next nearest cafe')).toBeEnabled();
    const box = (await card.boundingBox())!;
    await drag(page, { x: box.x + 250, y: box.y + 40 }, -150, 0);
    await expect(card).toContainText('Tsuki');
    await expect(pin(page, 'Tsuki')).toHaveAttribute('aria-current', 'true');
    await expect(pin(page, 'Tsuki')).toBeInViewport();
    await expect(async () => {
      await card.getByTestId('cafe-row').click({ timeout: 1000 });
      await expect(page).toHaveURL(/\/cafe\//, { timeout: 1000 });
    }).toPass();
  });

  test('on a wide screen a row raises its pin, and a pin marks its row', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto('/map');
    const row = page.getByTestId('cafe-list').getByTestId('cafe-row').first();
    await row.hover();
    await expect(pin(page, 'Hoshi')).toHaveAttribute('aria-current', 'true');
    const plain = await row.evaluate((element) => getComputedStyle(element).borderColor);
    await pin(page, 'Hoshi').hover();
    await expect(row).not.toHaveCSS('border-color', plain);
  });

  test('with no WebGL the cafes are listed', async ({ page }) => {
    await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
    await page.goto('/map');
    await expect(page.getByText(/could not draw the map/)).toBeVisible();
    await expect(page.getByTestId('cafe-name')).toHaveText(['Hoshi', 'Tsuki']);
  });
});

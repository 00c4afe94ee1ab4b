import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { everyDay, makeCafe } from '../backend/test/cafes';
import { expect, test } from './support/test';

const ADDRESS = '東京都渋谷区架空町1-2-3';
const cafes = [
  makeCafe({
    id: 'hoshi',
    name: 'Kissa Hoshi',
    address: ADDRESS,
    hours: everyDay('10:00', '18:00'),
    regularHolidays: [2],
    wifi: true,
    parking: false,
  }),
];

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

test.use({ catalogue: { cafes }, permissions: ['geolocation', 'clipboard-read', 'clipboard-write'] });

test('a link opens the cafe, whose status follows the clock and whose address and link can be copied', async ({
  page,
  backend,
}) => {
  await page.clock.install({ time: new Date('2027-01-04T17:00+09:00') });
  await page.goto('/cafe/hoshi');
  const detail = page.getByTestId('cafe-detail');
  await expect(detail.getByText('Open · closes 18:00')).toBeVisible();
  await page.clock.fastForward('19:00:00');
  await expect(detail.getByText('Closed today')).toBeVisible();
  await expect(detail.getByTestId('hours-day').first()).toHaveText('TueTodayClosed');
  expect(await seriousFindings(page)).toEqual([]);

  const clipboard = () => page.evaluate('navigator.clipboard.readText()');
  await page.getByRole('button', { name: 'Copy address' }).click();
  await expect.poll(clipboard).toBe(ADDRESS);
  await expect(page.getByText('Address copied')).toBeVisible();
  await page.evaluate('navigator.share = undefined');
  await page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(clipboard).toBe(`${backend.url}/cafe/hoshi`);
});

test.describe('on a wide, dark screen', () => {
  test.use({ viewport: { width: 1280, height: 800 }, colorScheme: 'dark' });

  test('the keyboard opens a row in the side panel, offline too, and Escape returns to the row', async ({
    page,
  }) => {
    await page.goto('/');
    const row = page.getByTestId('cafe-row').first();
    await row.focus();
    await page.route('**/api/cafes/*', (route) => route.abort());
    await page.keyboard.press('Enter');
    const panel = page.getByRole('region', { name: 'Cafe details' });
    await expect(panel.getByText(ADDRESS)).toBeVisible();
    await expect(panel.getByText("You're offline")).toBeVisible();
    await expect(panel).toBeFocused();
    expect(await seriousFindings(page)).toEqual([]);
    await page.keyboard.press('Escape');
    await expect(panel).toBeHidden();
    await expect(row).toBeFocused();
  });
});

test.describe('on the real catalogue', () => {
  test.use({ catalogue: 'real' });

  test('the detail credits OpenStreetMap and leads to the licences', async ({ page }) => {
    await page.goto('/');
    await page.getByTestId('cafe-row').first().click();
    await expect(page.getByTestId('cafe-detail')).toContainText('© OpenStreetMap contributors');
    await page.getByRole('link', { name: 'Data and licences' }).click();
    await expect(page.getByText(/ODbL/).first()).toBeVisible();
  });
});

test('Settings keeps the language and the appearance over a reload', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'ダーク' })).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(23, 18, 15)');
  expect(await seriousFindings(page)).toEqual([]);
});

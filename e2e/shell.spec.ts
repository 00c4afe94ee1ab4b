import { expect, test } from './support/test';

test.use({ catalogue: 'sample' });

test('the sample catalogue is marked as not real, also after a reload with no backend in reach', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Sample data: these cafes are not real.')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Sample data: these cafes are not real.')).toBeVisible();
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the app speaks Japanese', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('tab', { name: '近く' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  });
});

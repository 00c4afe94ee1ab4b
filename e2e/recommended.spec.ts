import { everyDay, makeCafe, SHIBUYA } from '../backend/test/cafes';
import { expect, test } from './support/test';

const cafes = Array.from({ length: 30 }, (_, step) =>
  makeCafe({
    name: `Desk ${step + 1}`,
    address: `${step + 1} Desk Street`,
    lat: SHIBUYA.lat + (step + 1) / 2000,
    wifi: true,
    hours: everyDay('08:00', '18:00'),
  }),
);

test.use({
  catalogue: { cafes },
  permissions: ['geolocation'],
  geolocation: { latitude: SHIBUYA.lat, longitude: SHIBUYA.lng },
});

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-01-13T14:00:00+09:00');
  await page.goto('/recommended');
});

test('a mood leads through "See all" and its second page to Cafe detail', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await expect(page.getByTestId('section-work').getByTestId('reasons').first()).toHaveText(
    'Wi-Fi · Open 4 more hours · 1 min walk',
  );
  await page.getByRole('button', { name: 'See all: Good for work' }).click();
  const last = page.getByText('Desk 30', { exact: true }).filter({ visible: true });
  await expect(async () => {
    await page.getByTestId('reason-card').filter({ visible: true }).first().waitFor();
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1500);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.click();
  await expect(page.getByText('30 Desk Street')).toBeVisible();
});

test('the last page is shown when the backend is out of reach', async ({ page }) => {
  const pick = page.getByTestId('pick').getByTestId('recommended-name');
  const name = await pick.innerText();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(pick).toHaveText(name);
  await expect(page.getByRole('button', { name: 'Another one' })).toBeDisabled();
});

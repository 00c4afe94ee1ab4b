import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { distanceM, formatDistance } from '@cafe-finder/domain/geo';
import type { AreaList } from '@cafe-finder/domain/schemas/area';
import type { NearbyPage } from '@cafe-finder/domain/schemas/nearby';
import { everyDay, makeCafe, SHIBUYA } from '../backend/test/cafes';
import { expect, test } from './support/test';

const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** The mounted rows from top to bottom. Recycling leaves them in any order in the document. */
const shownRows = (page: Page) =>
  page.getByTestId('cafe-row').evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => ({
        name: row.querySelector('[data-testid=cafe-name]')!.textContent,
        distance: row.querySelector('[data-testid=cafe-distance]')!.textContent.replace('about ', ''),
        icons: [...row.querySelectorAll('[role=img]')].map((icon) => icon.ariaLabel),
      })),
  );
const shownNames = async (page: Page) => (await shownRows(page)).map(({ name }) => name);

async function expectAscending(page: Page) {
  await expect(async () => {
    const metres = (await shownRows(page)).map(
      ({ distance }) => parseFloat(distance) * (distance.endsWith('km') ? 1000 : 1),
    );
    expect(metres.length).toBeGreaterThan(3);
    expect(metres).toEqual(metres.toSorted((a, b) => a - b));
    expect(metres[0]).toBeLessThan(500);
  }).toPass({ timeout: 20_000 });
}

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

test('Acceptance check 1: in central Tokyo, real cafes are listed by ascending distance', async ({
  page,
}) => {
  await page.goto('/');
  await expectAscending(page);
  await expectAccessible(page);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('Acceptance check 4: postal code 150-0001 sorts the list from that area', async ({
    page,
    request,
  }) => {
    await page.goto('/');
    await expect(page.getByText('Where shall we look?')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Search area').fill('150-0001');
    await page.keyboard.press('Enter');
    await expectAscending(page);

    const { lat, lng } = ((await (await request.get('/api/areas?q=150-0001')).json()) as AreaList).areas[0]!;
    const reply = await request.get('/api/cafes', { params: { lat, lng } });
    const nearest = ((await reply.json()) as NearbyPage).cafes[0]!;
    const first = { name: nearest.name, distance: formatDistance(distanceM({ lat, lng }, nearest)) };
    expect((await shownRows(page))[0]).toMatchObject(first);
    await page.reload();
    await expect.poll(async () => (await shownRows(page))[0]).toMatchObject(first);
  });
});

const north = (steps: number) => ({ lat: SHIBUYA.lat + steps * 0.001 });

test.describe('on four cafes', () => {
  test.use({
    catalogue: {
      cafes: [
        makeCafe({ name: 'Both', ...north(1), wifi: true, outlets: true, hours: everyDay('08:00', '20:00') }),
        makeCafe({ name: 'Wi-Fi only', ...north(2), wifi: true, outlets: false }),
        makeCafe({ name: 'Outlets only', ...north(3), wifi: false, outlets: true }),
        makeCafe({
          name: 'Tuesdays off',
          ...north(4),
          hours: everyDay('10:00', '18:00'),
          regularHolidays: [2],
        }),
      ],
    },
  });

  test('Acceptance check 2: Outlets and Wi-Fi show both icons, and either chip off widens the list', async ({
    page,
  }) => {
    await page.goto('/');
    await chip(page, 'Outlets').click();
    await chip(page, 'Wi-Fi').click();
    await expect.poll(() => shownRows(page)).toMatchObject([{ name: 'Both', icons: ['Wi-Fi', 'Outlets'] }]);
    await chip(page, 'Wi-Fi').click();
    await expect.poll(() => shownNames(page)).toEqual(['Both', 'Outlets only']);
    await chip(page, 'Wi-Fi').click();
    await chip(page, 'Outlets').click();
    await expect.poll(() => shownNames(page)).toEqual(['Both', 'Wi-Fi only']);
  });

  test('Acceptance check 3: on its Tuesday off a cafe is left out of Open now, and says Closed today', async ({
    page,
  }) => {
    await page.clock.install({ time: '2027-01-05T12:00+09:00' });
    await page.goto('/');
    await chip(page, 'Open now').click();
    await expect.poll(() => shownNames(page)).toEqual(['Both']);
    await chip(page, 'Open now').click();
    await page.getByText('Tuesdays off').click();
    await expect(page).toHaveURL(/\/cafe\//);
    await expect(page.getByText('Closed today').filter({ visible: true })).toHaveCount(1);
  });

  test('a search made by keyboard lives in the address, and one press clears it', async ({ page }) => {
    await page.clock.install({ time: '2027-01-05T12:00+09:00' });
    await page.goto('/');
    await page.getByRole('button', { name: 'When' }).press('Enter');
    await page.getByRole('radio', { name: 'Tomorrow' }).press('Space');
    await page.getByLabel('Time in Japan').fill('17:00');
    await page.getByRole('radio', { name: '1 hour' }).press('Space');
    await page.clock.runFor(1000);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Show cafes' }).press('Enter');
    await expect(page).toHaveURL(/filters=openNow.*at=2027-01-06T08.*stayMin=60/);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Tomorrow 17:00 · 1 h or more' })).toBeVisible();
    await expect.poll(() => shownNames(page)).toEqual(['Both', 'Tuesdays off']);
    await page.getByRole('button', { name: 'Clear filters' }).press('Enter');
    await expect(page).toHaveURL('/');
  });

  test('a move is offered, and with the backend out of reach the last results survive a reload', async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await expect(page.getByTestId('cafe-row')).toHaveCount(4);
    await context.setGeolocation({ latitude: north(5).lat, longitude: SHIBUYA.lng });
    await expect(page.getByRole('button', { name: /You have moved/ })).toBeVisible();
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await expect(page.getByText("You're offline")).toBeVisible();
    await expect
      .poll(async () => (await shownRows(page))[0])
      .toMatchObject({ name: 'Tuesdays off', distance: '111 m' });
  });
});

test.describe('on 1,000 cafes', () => {
  const cafes = Array.from({ length: 1000 }, (_, index) => makeCafe(north(index / 10)));
  test.use({ catalogue: { cafes } });

  test('scrolling to the end keeps few rows mounted, and a chip returns to the top', async ({ page }) => {
    await page.goto('/');
    const mostMounted = await page.getByTestId('cafe-list').evaluate(async (list) => {
      let most = 0;
      while (!list.textContent.includes('That is every match.')) {
        list.scrollTop = list.scrollHeight;
        await new Promise((next) => setTimeout(next, 20));
        most = Math.max(most, list.querySelectorAll('[data-testid=cafe-row]').length);
      }
      list.scrollTop = list.scrollHeight;
      return most;
    });
    expect(mostMounted).toBeGreaterThan(3);
    expect(mostMounted).toBeLessThan(40);
    await expect(page.getByText(cafes.at(-1)!.name, { exact: true })).toBeVisible();
    await chip(page, 'Independent').click();
    await expect(page.getByText(cafes[0]!.name, { exact: true })).toBeInViewport();
  });
});

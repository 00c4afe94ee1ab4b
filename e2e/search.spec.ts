import AxeBuilder from '@axe-core/playwright';
import { makeCafe } from '../backend/test/cafes';
import { expect, test } from './support/test';

test.use({ catalogue: { cafes: [makeCafe()], env: { CAFE_DATA_DIR: 'no-such-folder' } } });

test('Japanese conversion goes on undisturbed while suggestions arrive', async ({ page }) => {
  await page.goto('/');
  const field = page.getByRole('textbox', { name: 'Search area' });
  await field.focus();
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', { text: 'しぶや', selectionStart: 3, selectionEnd: 3 });
  await expect(page.getByRole('button', { name: /渋谷区/ })).toBeVisible();
  await expect(field).toHaveValue('しぶや');

  // The Enter that ends a conversion is not a search.
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '渋谷' });
  await expect(field).toHaveValue('渋谷');
  await field.press('Enter');
  await expect(page.getByText('Near Shibuya')).toBeVisible();
  await expect(field).toHaveValue('');
});

test('the arrow keys reach a namesake, which is still a recent place after a reload', async ({ page }) => {
  await page.goto('/');
  const field = page.getByRole('textbox', { name: 'Search area' });
  await field.fill('府中');
  const second = page.getByRole('group', { name: 'Suggestions' }).getByRole('button').nth(1);
  const label = (await second.getAttribute('aria-label'))!;
  const { violations } = await new AxeBuilder({ page }).include('[aria-label=Suggestions]').analyze();
  expect(violations).toEqual([]);
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await field.press(key);
  await expect(page.getByText('Near Fuchu')).toBeVisible();

  await page.reload();
  await field.focus();
  await expect(page.getByRole('button', { name: label })).toBeVisible();
  await field.press('Escape');
  await expect(page.getByText('Recent places', { exact: true })).toBeHidden();
});

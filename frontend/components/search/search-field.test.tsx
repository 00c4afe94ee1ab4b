import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api } from '@/services/api';
import { forgetAreas } from '@/stores/recent-areas';
import { setPlace, useSearch } from '@/stores/search';
import { makeCafe, renderApp, withBackend } from '@/test/render-app';

const backend = withBackend({
  cafes: [makeCafe({ name: '喫茶つばめ', nameKana: 'キッサツバメ', address: '架空町1-2' })],
  env: { CAFE_DATA_DIR: 'no-such-folder' },
});

beforeEach(() => {
  setPlace(null);
  forgetAreas();
});

async function type(text: string) {
  const field = await screen.findByLabelText('Search area');
  fireEvent.changeText(field, text);
  return field;
}

const chosen = () => useSearch.getState().place?.label;

test('namesakes are told apart, and the chosen one is kept as a recent place', async () => {
  renderApp();
  const field = await type('府中');
  expect(
    await screen.findByRole('button', { name: 'Fuchu, Municipality · Tokyo, 府中市' }),
  ).toBeOnTheScreen();
  const hiroshima = { name: 'Fuchu, Municipality · Hiroshima, 府中市' };
  fireEvent.press(screen.getByRole('button', hiroshima));
  expect(await screen.findByText('Near Fuchu')).toBeOnTheScreen();
  expect(useSearch.getState().place?.lng).toBeLessThan(134);

  fireEvent.press(screen.getByText('Use my location'));
  expect(chosen()).toBeUndefined();
  fireEvent(field, 'focus');
  expect(screen.getByRole('button', hiroshima)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Clear recent places' }));
  expect(screen.queryByRole('button', hiroshima)).toBeNull();
});

test('Enter takes the first place for the newest text, not for the suggestions on show', async () => {
  renderApp();
  await type('kyoto');
  await screen.findByText('京都市');
  fireEvent(await type('那覇'), 'submitEditing');
  await waitFor(() => expect(chosen()).toBe('Naha'));
});

test('the text is never handed back to the field while results refresh', async () => {
  renderApp();
  const field = await type('しぶや');
  await screen.findByText('渋谷区');
  expect(screen.getByLabelText('Search area')).toBe(field);
  for (const prop of ['value', 'defaultValue', 'maxLength']) expect(field.props[prop]).toBeUndefined();
});

test('a postal code says when it is unfinished, unknown or rough', async () => {
  renderApp();
  await type('150-0');
  expect(await screen.findByText(/has 7 digits/)).toBeOnTheScreen();
  await type('９９９９９９９');
  expect(await screen.findByText(/no postal code 999-9999/)).toBeOnTheScreen();
  fireEvent(await type('150-0001'), 'submitEditing');
  expect(await screen.findByText(/Near 〒150-0001 神宮前. This centre is rough/)).toBeOnTheScreen();
});

test('a cafe is found in romaji and opened', async () => {
  renderApp();
  await type('kissa tsubame');
  fireEvent.press(await screen.findByRole('button', { name: /^喫茶つばめ, Cafe · 架空町/ }));
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a failed search can be tried again without typing it again', async () => {
  renderApp();
  await screen.findByText('喫茶つばめ');
  api.defaults.baseURL = `${backend().url}/api/no-such-route`;
  await type('sendai');
  const retry = await screen.findByText('Try again');
  api.defaults.baseURL = `${backend().url}/api`;
  fireEvent.press(retry);
  expect(await screen.findByText('仙台市')).toBeOnTheScreen();
});

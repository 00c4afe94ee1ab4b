import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Platform, Share } from 'react-native';
import { toast } from 'sonner-native';
import { api } from '@/services/api';
import { openLink } from '@/services/open-link';
import { queryClient } from '@/services/query-client';
import { usePreferences } from '@/stores/preferences';
import { useSearch } from '@/stores/search';
import { everyDay, makeCafe, renderApp, withBackend } from '@/test/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/services/open-link', () => ({ openLink: jest.fn(async () => {}) }));

const ADDRESS = '東京都渋谷区架空町1-2-3';
const backend = withBackend({
  env: { CAFE_DATA_DIR: '/no-data' },
  cafes: [
    makeCafe({
      id: 'hoshi',
      name: '喫茶星',
      nameKana: 'きっさほし',
      address: ADDRESS,
      hours: everyDay('10:00', '18:00'),
      regularHolidays: [2],
      publicHolidayHours: [{ open: '11:00', close: '15:00' }],
      nthHolidays: [{ weekday: 3, week: 3 }],
      wifi: true,
      parking: false,
      smoking: 'separated',
      origins: { wifi: { by: 'chain', date: '2025-04' }, parking: { by: 'editor', date: null } },
      updatedAt: '2026-03-31T20:00:00.000Z',
    }),
    makeCafe({ id: 'tsuki', name: '珈琲月', address: '東京都渋谷区架空町', addressApproximate: true }),
    makeCafe({ id: 'gone', name: 'Old Lantern', status: 'closed', hours: everyDay('00:00', '00:00') }),
  ],
});

const settled = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

async function detail() {
  const page = await screen.findByTestId('cafe-detail');
  await settled();
  return within(page);
}

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(() => {
  usePreferences.setState({ language: 'system', appearance: 'system' });
});

test('a link shows the reading, the week, and each facility with its origin', async () => {
  useSearch.setState({ atMs: Date.parse('2027-01-05T12:00+09:00') });
  renderApp('/cafe/hoshi');
  const page = await detail();
  expect(page.getByText(/kissahoshi/i)).toBeOnTheScreen();
  expect(page.getByText('Closed today')).toBeOnTheScreen();
  const days = page.getAllByTestId('hours-day');
  expect(days[0]).toHaveTextContent('TueChosen dayClosed');
  expect(days[1]).toHaveTextContent('Wed6 Jan10:00–18:00');
  expect(days[6]).toHaveTextContent('Mon11 Jan · Public holiday11:00–15:00');
  expect(page.getByText('Tue, 3rd Wed')).toBeOnTheScreen();
  expect(page.getByTestId('fact-wifi')).toHaveTextContent(/Yes.*usual policy · Apr 2025$/);
  expect(page.getByTestId('fact-parking')).toHaveTextContent(/No.*editor · date unknown$/);
  expect(page.getByTestId('fact-outlets')).toHaveTextContent(/OutletsUnknown$/);
  expect(page.getByText('Smoking area')).toBeOnTheScreen();
  expect(page.getByText('Last updated 1 Apr 2026 · Public data')).toBeOnTheScreen();
});

test('directions, the address and the link are handed to the device', async () => {
  const confirm = jest.spyOn(toast, 'success').mockReturnValue(1);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderApp('/cafe/hoshi');
  await detail();
  await press('Directions');
  expect(openLink).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=35.658,139.7016'
      : 'https://www.google.com/maps/dir/?api=1&destination=35.658%2C139.7016',
  );
  await press('Share');
  expect(share).toHaveBeenCalledWith({ title: '喫茶星', message: `喫茶星\n${backend().url}/cafe/hoshi` });
  await press('Copy address');
  expect(setStringAsync).toHaveBeenCalledWith(ADDRESS);
  await waitFor(() => expect(confirm).toHaveBeenCalledWith('Address copied'));
});

test("no reading is guessed, and the driver's card gives a rough address as rough, in Japanese", async () => {
  renderApp('/cafe/tsuki');
  const page = await detail();
  expect(page.queryByText(/tsuki|getsu/i)).toBeNull();
  expect(page.getByText('Near 東京都渋谷区架空町')).toBeOnTheScreen();
  await press('Show a driver');
  expect(screen.getByText('東京都渋谷区架空町付近')).toBeOnTheScreen();
});

test('a closed cafe says so and is never open; an unknown one leads back to Nearby', async () => {
  renderApp('/cafe/gone');
  const page = await detail();
  expect(page.getByText(/has closed down/)).toBeOnTheScreen();
  expect(page.queryByText(/24 hours|Directions/)).toBeNull();
  act(() => router.push('/cafe/nowhere'));
  await press('Find cafes nearby');
  expect(await screen.findByRole('tab', { name: 'Nearby' })).toBeSelected();
});

test('a row opens its cafe with the backend out of reach', async () => {
  renderApp();
  const row = await screen.findByText('喫茶星');
  const cut = api.interceptors.request.use((request) => ({ ...request, signal: AbortSignal.abort() }));
  try {
    fireEvent.press(row);
    const page = await detail();
    expect(page.getByText(ADDRESS)).toBeOnTheScreen();
    expect(await page.findByText("You're offline")).toBeOnTheScreen();
  } finally {
    api.interceptors.request.eject(cut);
  }
});

test('Settings changes the appearance and the language', async () => {
  renderApp('/settings');
  await press('Dark', 'radio');
  await press('日本語', 'radio');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'ダーク' })).toBeChecked());
  expect(await screen.findByText('外部のデータは使用していません。')).toBeOnTheScreen();
});

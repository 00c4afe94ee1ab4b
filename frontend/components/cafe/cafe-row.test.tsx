import '@/i18n';
import { act, render, screen } from '@testing-library/react-native';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { Touchable } from '@/components/ui/touchable';
import { usePreferences } from '@/stores/preferences';
import { useSearch } from '@/stores/search';
import { everyDay, makeCafe } from '../../../backend/test/cafes';
import { CafeRow } from './cafe-row';

const TEN_TO_SIX = { hours: everyDay('10:00', '18:00') };
const NEW_YEAR = { hours: everyDay('09:00', '18:00'), closedDates: [{ from: '12-29', to: '01-03' }] };

/** 2027-01-05 is a Tuesday. */
function showRow(japanTime: string, known: Partial<Cafe>, distanceM = 100) {
  jest.setSystemTime(new Date(`${japanTime}+09:00`));
  render(
    <CafeRow
      cafe={{ ...makeCafe(known), distanceM }}
      unknownOf={['wifi', 'outlets', 'parking']}
      onPress={() => {}}
    />,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  useSearch.setState({ atMs: null, place: null });
  usePreferences.setState({ language: 'en' });
});
afterEach(() => void jest.useRealTimers());

test.each<[string, string, Partial<Cafe>]>([
  ['Hours unknown', '2027-01-05T12:00', {}],
  ['Open · closes 18:00', '2027-01-05T12:00', TEN_TO_SIX],
  ['Open · closes 24:00', '2027-01-05T12:00', { hours: everyDay('10:00', '00:00') }],
  ['Open · closes 2:00', '2027-01-06T01:00', { hours: everyDay('18:00', '02:00') }],
  ['Open · closes Sun 0:00', '2027-01-05T12:00', { hours: everyDay('00:00', '00:00'), regularHolidays: [0] }],
  ['Open 24 hours', '2027-01-05T12:00', { hours: everyDay('00:00', '00:00') }],
  ['Closes in 20 min', '2027-01-05T17:40', TEN_TO_SIX],
  ['Opens in 1 min', '2027-01-05T09:59:30', TEN_TO_SIX],
  ['Closed · opens 10:00', '2027-01-05T07:00', TEN_TO_SIX],
  ['Opens 7:00 tomorrow', '2027-01-05T18:00', { hours: everyDay('07:00', '18:00') }],
  ['Closed today', '2027-01-05T12:00', { ...TEN_TO_SIX, regularHolidays: [2] }],
  ['Opens Mon 9:00', '2027-01-02T08:00', NEW_YEAR],
  ['Opens 11 Jan 9:00', '2027-01-02T08:00', { ...NEW_YEAR, closedDates: [{ from: '01-01', to: '01-10' }] }],
  ['Hours may differ', '2027-01-05T12:00', { ...TEN_TO_SIX, hoursMayDiffer: true }],
])('the status reads "%s"', (text, time, known) => {
  showRow(time, known);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a closing within the walk is a warning, but not for a visit planned for later', () => {
  showRow('2027-01-05T17:50', TEN_TO_SIX, 800);
  expect(screen.getByText('13 min walk')).toBeOnTheScreen();
  expect(screen.getByText('Closes in 10 min, before you arrive')).toBeOnTheScreen();
  act(() => useSearch.setState({ atMs: Date.parse('2027-01-06T17:55+09:00') }));
  expect(screen.getByText('Closes in 5 min')).toBeOnTheScreen();
});

test("the minute's tick redraws the status and not the row", () => {
  showRow('2027-01-05T17:40:20', { ...TEN_TO_SIX, name: 'Kissa Hoshi', wifi: true });
  // A component that is drawn again hands new props to what it holds.
  const drawn = () => [
    screen.UNSAFE_getByType(Touchable).props,
    screen.getByText('Kissa Hoshi').props,
    screen.getByLabelText('Wi-Fi').props,
  ];
  const before = drawn();
  act(() => jest.advanceTimersByTime(40_000));
  expect(screen.getByText('Closes in 19 min')).toBeOnTheScreen();
  drawn().forEach((props, index) => expect(props).toBe(before[index]));
});

test('a facility is shown when present, marked when unknown and left out when absent', () => {
  showRow('2027-01-05T12:00', { wifi: true, parking: false, smoking: 'separated' });
  expect(screen.getAllByRole('img').map((icon) => icon.props['aria-label'])).toEqual([
    'Wi-Fi',
    'Smoking area',
    'Outlets: unknown',
  ]);
});

test.each<[string, number, Partial<Cafe>]>([
  ['2.5 km', 2500, {}],
  ['about 300 m', 300, { positionRough: true }],
])('no walk is estimated at %s', (distance, metres, known) => {
  showRow('2027-01-05T12:00', known, metres);
  expect(screen.getByText(distance)).toBeOnTheScreen();
  expect(screen.queryByText(/walk/)).toBeNull();
});

test('in English a chain is named in English, and a far station comes with its distance', () => {
  showRow('2027-01-05T12:00', {
    name: 'ドトール架空店',
    chainId: 'doutor',
    station: { name: '渋谷', nameLatin: 'Shibuya', distanceM: 900 },
  });
  expect(screen.getByText('Doutor Coffee Shop')).toBeOnTheScreen();
  expect(screen.getByText('Shibuya Sta. 900 m')).toBeOnTheScreen();
});

test('in Japanese the row names the station and the status', () => {
  usePreferences.setState({ language: 'ja' });
  showRow('2027-01-05T12:00', {
    ...TEN_TO_SIX,
    station: { name: '渋谷', nameLatin: 'Shibuya', distanceM: 120 },
  });
  expect(screen.getByText('渋谷駅')).toBeOnTheScreen();
  expect(screen.getByText('営業中 · 18:00まで')).toBeOnTheScreen();
});

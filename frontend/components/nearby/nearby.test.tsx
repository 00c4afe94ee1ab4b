import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { distanceM, formatDistance } from '@cafe-finder/domain/geo';
import { api } from '@/services/api';
import { moveDevice, setDevice } from '@/test/mocks/location';
import { expectListed, listedNames, northOf, press, searchArea } from '@/test/nearby';
import { everyDay, makeCafe, renderApp, withBackend } from '@/test/render-app';

const NAHA_STATION = { lat: 26.2124, lng: 127.6792 };
const JINGUMAE = { lat: 35.6691, lng: 139.7078 };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const TOKYO = ['Both', 'Wi-Fi only', 'Tuesdays off', 'Outlets only', 'Both again', 'Jingumae'];
const ALL = [...TOKYO, 'Naha north', 'Naha'];

withBackend({
  env: { CAFE_DATA_DIR: '/no-data' },
  cafes: [
    makeCafe({ name: 'Both again', ...northOf(999.6), wifi: true, outlets: true }),
    makeCafe({
      name: 'Wi-Fi only',
      ...northOf(200),
      wifi: true,
      outlets: false,
      hours: everyDay('08:00', '13:00'),
    }),
    makeCafe({ name: 'Both', ...northOf(50), wifi: true, outlets: true, hours: everyDay('08:00', '20:00') }),
    makeCafe({ name: 'Outlets only', ...northOf(850), wifi: false, outlets: true }),
    makeCafe({
      name: 'Tuesdays off',
      ...northOf(400),
      hours: everyDay('10:00', '18:00'),
      regularHolidays: [2],
    }),
    makeCafe({ name: 'Jingumae', ...JINGUMAE, wifi: false }),
    makeCafe({
      name: 'Naha',
      ...NAHA_STATION,
      prefectureCode: 47,
      wifi: true,
      outlets: false,
      parking: true,
    }),
    makeCafe({ name: 'Naha north', ...northOf(30_000, NAHA_STATION), prefectureCode: 47, wifi: false }),
  ],
});

const distances = () => screen.getAllByTestId('cafe-distance').map((text) => text.props.children);
const rowOf = (name: string) =>
  within(screen.getAllByTestId('cafe-row').find((row) => within(row).queryByText(name))!);

function setClock(japanTime: string) {
  const realNow = Date.now.bind(Date);
  const offsetMs = Date.parse(`${japanTime}+09:00`) - realNow();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + offsetMs);
  restoreClock = () => clock.mockRestore();
}
let restoreClock = () => {};
afterEach(() => restoreClock());

async function areaCentre(q: string) {
  return (await api.get('/areas', { params: { q } })).data.areas[0];
}

test('Acceptance check 1: cafes are listed by ascending distance, and 999.6 m reads 1.0 km', async () => {
  renderApp();
  await expectListed(ALL);
  await screen.findByText('Both again');
  expect(distances().slice(0, 5)).toEqual(['50 m', '200 m', '400 m', '850 m', '1.0 km']);
});

test('Acceptance check 2: Outlets and Wi-Fi leave rows with both icons, and either chip off widens the list', async () => {
  renderApp();
  await press('checkbox', 'Outlets');
  await press('checkbox', 'Wi-Fi');
  await expectListed(['Both', 'Both again']);
  for (const name of listedNames())
    for (const facility of ['Wi-Fi', 'Outlets'])
      expect(rowOf(name).getByRole('img', { name: facility })).toBeOnTheScreen();
  await press('checkbox', 'Wi-Fi');
  await expectListed(['Both', 'Outlets only', 'Both again']);
  await press('checkbox', 'Wi-Fi');
  await press('checkbox', 'Outlets');
  await expectListed(['Both', 'Wi-Fi only', 'Both again', 'Naha']);
  await press('button', 'Clear filters');
  await expectListed(ALL);
});

test('Acceptance check 3: on its Tuesday off a cafe is left out of Open now, and its detail says Closed today', async () => {
  setClock('2027-01-05T12:00');
  renderApp();
  await press('checkbox', 'Open now');
  await expectListed(['Both', 'Wi-Fi only']);
  await press('checkbox', 'Open now');
  fireEvent.press(await screen.findByText('Tuesdays off'));
  await screen.findByRole('button', { name: 'Directions' });
  expect(screen.queryByTestId('cafe-list')).toBeNull();
  expect(screen.getByText('Closed today')).toBeOnTheScreen();
});

test.each([
  [
    'Acceptance check 4: with location denied, 150-0001 sorts from that area',
    '150-0001',
    { permission: DENIED },
  ],
  ['with the phone in Tokyo and the area Naha, order and labels are measured from Naha', '那覇市', {}],
])('%s', async (_title, area, device) => {
  setDevice(device);
  renderApp();
  await screen.findByText('permission' in device ? 'Where shall we look?' : 'Both');
  await searchArea(area);
  const centre = await areaCentre(area);
  await waitFor(() => {
    const { data } = screen.UNSAFE_getByProps({ testID: 'cafe-list' }).props;
    const metres = data.map((cafe) => distanceM(centre, cafe));
    expect(metres).toEqual([...metres].sort((a, b) => a - b));
    expect(metres[0]).toBeLessThan(2000);
    expect(rowOf(data[0].name).getByText(formatDistance(metres[0]))).toBeOnTheScreen();
  });
});

test('one smoking chip turns the other off', async () => {
  renderApp();
  await press('checkbox', 'Smoking OK');
  await press('checkbox', 'Non-smoking only');
  expect(screen.getByRole('checkbox', { name: 'Smoking OK' })).not.toBeChecked();
  expect(await screen.findByText('No cafes match')).toBeOnTheScreen();
});

test('a length of stay, then a day and time, ask for cafes that are open then', async () => {
  setClock('2027-01-05T12:00');
  renderApp();
  await press('button', 'When');
  await press('radio', '2 hours');
  await press('button', 'Show cafes');
  await expectListed(['Both']);

  await press('button', '2 h or more');
  await press('radio', 'Tomorrow');
  const pick = [{ type: 'set' }, new Date(2000, 0, 1, 10, 30)];
  if (Platform.OS === 'android') {
    await press('button', /Time in Japan/);
    act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onChange(...pick));
  } else fireEvent(screen.getByLabelText('Time in Japan'), 'change', ...pick);
  await press('button', 'Show cafes');
  await expectListed(['Both', 'Wi-Fi only', 'Tuesdays off']);
  expect(screen.getByRole('button', { name: 'Tomorrow 10:30 · 2 h or more' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Open then' })).toBeChecked();
});

test('unconfirmed cafes are offered apart, with what is unknown marked', async () => {
  renderApp();
  await press('checkbox', 'Wi-Fi');
  await screen.findByText('1 cafe within 1 km may match, but is not confirmed.');
  await press('button', 'Show');
  await expectListed(['Tuesdays off']);
  expect(screen.getByRole('img', { name: 'Wi-Fi: unknown' })).toBeOnTheScreen();
  await press('button', 'Show confirmed');
  await expectListed(['Both', 'Wi-Fi only', 'Both again', 'Naha']);
});

test('when the nearest match is far, the chip to drop is named', async () => {
  renderApp();
  await press('checkbox', 'Wi-Fi');
  await press('checkbox', 'Parking');
  await screen.findByText(
    /The nearest match is 15\d\d\.\d km away\. Without “Parking” there is a cafe at 50 m\./,
  );
  await press('button', 'Drop “Parking”');
  await expectListed(['Both', 'Wi-Fi only', 'Both again', 'Naha']);
});

describe('location', () => {
  test('the list holds still as the phone moves, until its offer is taken', async () => {
    renderApp();
    await expectListed(ALL);
    act(() => moveDevice(northOf(140)));
    expect(screen.queryByText(/You have moved/)).toBeNull();
    act(() => moveDevice(northOf(420)));
    expect(listedNames()).toEqual(ALL);
    await press('button', /You have moved/);
    await waitFor(() => expect(listedNames()[0]).toBe('Tuesdays off'));
  });

  test('blocked leads to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    setDevice({ permission: { ...DENIED, canAskAgain: false } });
    renderApp();
    await press('button', 'Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('switched off can be tried again', async () => {
    setDevice({ switchedOn: false });
    renderApp();
    await screen.findByText('Location is switched off');
    setDevice({ switchedOn: true });
    await press('button', 'Use my location');
    await expectListed(ALL);
  });

  test('approximate says that distances are rough', async () => {
    setDevice({ permission: { status: 'granted', granted: true, ios: { accuracy: 'reduced' } } });
    renderApp();
    expect(await screen.findByText(/distances are rough/)).toBeOnTheScreen();
  });

  test('outside Japan offers stations', async () => {
    setDevice({ position: { lat: 35.1796, lng: 129.0756 } });
    renderApp();
    await screen.findByText('You seem to be outside Japan');
    await press('button', 'Tokyo Station');
    await waitFor(() => expect(listedNames()[0]).toBe('Jingumae'));
  });
});

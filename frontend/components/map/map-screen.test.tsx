import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView from 'react-native-maps';
import { api } from '@/services/api';
import { setDevice } from '@/test/mocks/location';
import { everyDay, makeCafe, renderApp, SHIBUYA, withBackend } from '@/test/render-app';

const NAHA = { lat: 26.2124, lng: 127.6792 };
const near = (north: number, east: number) => ({ lat: SHIBUYA.lat + north, lng: SHIBUYA.lng + east });

withBackend({
  cafes: [
    makeCafe({ name: 'Hoshi', ...near(0.0002, 0), wifi: true, hours: everyDay('00:00', '00:00') }),
    makeCafe({ name: 'Tsuki', ...near(-0.002, 0), positionRough: true }),
    ...['3F', 'B1F', '2F'].map((floor) => makeCafe({ name: `Tower ${floor}`, floor, ...near(0.003, 0.002) })),
    makeCafe({ name: 'West', ...near(0.003, -0.002) }),
    makeCafe({ name: 'East', ...near(0.003, -0.0018) }),
    makeCafe({ name: 'Umi', ...NAHA, prefectureCode: 47 }),
  ],
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'cafefinder', extra: {} } },
}));
const setMapsKey = (hasAndroidMapsKey: boolean) =>
  void Object.assign(Constants.expoConfig!.extra!, { hasAndroidMapsKey });
beforeEach(() => setMapsKey(true));

const HOSHI = 'Hoshi, open';
const pressPin = async (label: string) =>
  fireEvent.press(await screen.findByLabelText(label), { nativeEvent: {}, stopPropagation() {} });
const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const onCard = async (text: string) => within(await screen.findByTestId('map-card')).findByText(text);
const lastRegion = () => jest.mocked(MapView.prototype.animateToRegion).mock.lastCall![0];
async function swipeCard(move: object) {
  // The gesture takes up its newest callbacks a turn after a render.
  await act(() => new Promise((done) => setTimeout(done)));
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX: 0, ...move }));
  act(() => fireGestureHandler(getByGestureTestId('card-swipe'), events));
}

async function openMap() {
  renderApp('/map');
  fireEvent(await screen.findByTestId('map'), 'mapReady');
  await screen.findByLabelText(HOSHI);
}

function panTo({ lat, lng }: typeof NAHA) {
  const region = { ...lastRegion(), latitude: lat, longitude: lng };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { nativeEvent: { region } });
}

test('Acceptance check 5: pan to Naha, search this area, and its pins appear', async () => {
  await openMap();
  expect(screen.getByText('7 cafes in view')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  panTo(near(0.0001, 0));
  expect(screen.queryByText('Search this area')).toBeNull();

  panTo(NAHA);
  await pressButton('Search this area');
  expect(screen.getByLabelText(HOSHI)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Umi, hours unknown')).toBeOnTheScreen();
  expect(screen.queryByLabelText(HOSHI)).toBeNull();

  await pressButton('List these');
  expect((await screen.findAllByTestId('cafe-name'))[0]).toHaveTextContent('Umi');
});

test('three cafes at one point open as a list, by floor', async () => {
  await openMap();
  await pressPin('3 cafes at this spot');
  const names = await screen.findAllByTestId('cafe-name');
  expect(names.map((name) => name.props.children)).toEqual(['Tower B1F', 'Tower 2F', 'Tower 3F']);
});

test('a cluster of two on one latitude zooms to a box with some height', async () => {
  await openMap();
  await pressPin('2 cafes, zoom in');
  expect(await screen.findByLabelText('West, hours unknown')).toBeOnTheScreen();
  expect(screen.getByLabelText('East, hours unknown')).toBeOnTheScreen();
  expect(lastRegion().latitudeDelta).toBeGreaterThan(0.001);
});

test('the card swipes to the next nearest, keeps its pin in sight, and closes', async () => {
  await openMap();
  await pressPin(HOSHI);
  await waitFor(() => expect(screen.getByLabelText('Next nearest cafe')).toBeEnabled());
  await swipeCard({ translationX: -120 });
  expect(await onCard('Tsuki')).toBeOnTheScreen();
  expect(await onCard('Approximate position')).toBeOnTheScreen();
  await waitFor(() => expect(lastRegion().latitude).toBeLessThan(SHIBUYA.lat - 0.002));
  await swipeCard({ translationY: 120 });
  expect(screen.queryByTestId('map-card')).toBeNull();
});

test('going back closes the card', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openMap();
  await pressPin(HOSHI);
  await onCard('Hoshi');
  act(() => void listen.mock.lastCall![1]());
  expect(screen.queryByTestId('map-card')).toBeNull();
});

test('a chip searches the view at once, and an empty view offers ways on', async () => {
  await openMap();
  panTo(NAHA);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wi-Fi' }));
  expect(await screen.findByRole('button', { name: /^Nearest match: Hoshi/ })).toBeOnTheScreen();
  await pressButton('Show unconfirmed cafes (1)');
  expect(await screen.findByLabelText('Umi, hours unknown')).toBeOnTheScreen();
});

test('offline, the last pins stay under the banner', async () => {
  await openMap();
  api.defaults.adapter = (config) =>
    Promise.reject(Object.assign(new Error('No network'), { isAxiosError: true, config }));
  await pressButton('Zoom out');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText(HOSHI)).toBeOnTheScreen();
});

test('with location denied, all Japan can still be browsed', async () => {
  setDevice({ permission: { status: 'denied', granted: false, canAskAgain: true } });
  renderApp('/map');
  await pressButton('Browse the map of Japan');
  expect(await screen.findByText('8 cafes in view')).toBeOnTheScreen();
});

test('with no Maps key, Android lists the area and iOS still draws it', async () => {
  setMapsKey(false);
  renderApp('/map');
  const listed = Platform.OS === 'android';
  await screen.findByText(listed ? 'Hoshi' : '7 cafes in view');
  expect(screen.queryAllByText(/no Google Maps key/)).toHaveLength(listed ? 1 : 0);
  expect(screen.queryAllByTestId('map')).toHaveLength(listed ? 0 : 1);
});

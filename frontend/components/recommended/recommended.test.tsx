import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { api } from '@/services/api';
import { setDevice } from '@/test/mocks/location';
import { everyDay, makeCafe, renderApp, SHIBUYA, withBackend } from '@/test/render-app';

const north = (metres: number) => SHIBUYA.lat + metres / 111_195;

const backend = withBackend({
  cafes: [
    makeCafe({
      name: 'Desk Coffee',
      address: '1-2-3 Desk Street',
      lat: north(380),
      chainId: 'desk',
      wifi: true,
      origins: { wifi: { by: 'chain', date: null } },
      hours: everyDay('00:00', '00:00'),
    }),
    ...[1, 2, 3, 4].map((step) => makeCafe({ name: `Plain ${step}`, lat: north(-150 * step) })),
  ],
});

const choose = async (mood: string) => fireEvent.press(await screen.findByRole('checkbox', { name: mood }));
const section = async (id: string) => within(await screen.findByTestId(`section-${id}`));
const pickName = () => within(screen.getByTestId('pick')).getByTestId('recommended-name').props.children;

test('a mood leads to a cafe that says why, and on to its detail', async () => {
  renderApp('/recommended');
  await choose('Work');
  await screen.findByTestId('section-unconfirmed');
  const work = await section('work');
  expect(work.getByText('Wi-Fi (typical of the chain) · 6 min walk')).toBeOnTheScreen();
  fireEvent.press(work.getByText('Desk Coffee'));
  expect(await screen.findByText(/1-2-3 Desk Street/)).toBeOnTheScreen();
});

test('driving says that no parking is known, and puts what lies ahead first', async () => {
  setDevice({ heading: 10 });
  renderApp('/recommended');
  await choose('Driving');
  expect(await screen.findByText(/No cafe within 50 km is known to have parking/)).toBeOnTheScreen();
  const unconfirmed = await section('unconfirmed');
  expect(unconfirmed.getAllByText('Unconfirmed: parking')).toHaveLength(5);
  expect(unconfirmed.getAllByTestId('reasons')[0]).toHaveTextContent('Ahead of you · 380 m away');
});

test('cafe hopping lists the stops with the minutes between them', async () => {
  renderApp('/recommended');
  await choose('Cafe hop');
  expect((await section('hopping')).getAllByText(/^\d+ min walk · arrive \d\d:\d\d$/)).toHaveLength(3);
});

test('"Another one" changes the pick', async () => {
  renderApp('/recommended');
  const another = await screen.findByRole('button', { name: 'Another one' });
  const first = pickName();
  fireEvent.press(another);
  await waitFor(() => expect(pickName()).not.toBe(first));
});

test('with nothing within 5 km, the page says so and how far it looked', async () => {
  setDevice({ position: { ...SHIBUYA, lat: north(12_000) } });
  renderApp('/recommended');
  expect(await screen.findByText('No cafe within 5 km to pick from.')).toBeOnTheScreen();
  expect(screen.getByText('Looked up to 20 km away.')).toBeOnTheScreen();
});

test('a failed first load can be tried again', async () => {
  api.defaults.baseURL = `${backend().url}/api/missing`;
  renderApp('/recommended');
  const retry = await screen.findByRole('button', { name: 'Try again' });
  api.defaults.baseURL = `${backend().url}/api`;
  fireEvent.press(retry);
  expect(await screen.findByTestId('pick')).toBeOnTheScreen();
});

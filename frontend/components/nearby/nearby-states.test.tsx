import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { useLocation } from '@/stores/location';
import { moveDevice, setDevice } from '@/test/mocks/location';
import { expectListed, listedNames, northOf, press } from '@/test/nearby';
import { makeCafe, renderApp, withBackend } from '@/test/render-app';

const cafes = Array.from({ length: 25 }, (_, index) =>
  makeCafe({ name: `Floor ${index}`, ...northOf(100), wifi: index === 3, outlets: index === 4 }),
);
withBackend({ cafes });

let interceptor: number | undefined;
const mend = () => interceptor !== undefined && api.interceptors.request.eject(interceptor);
afterEach(mend);

/** Lets a test hold up or fail the list's calls on their way to the real backend. */
function beforeCalls(meddle: (call: InternalAxiosRequestConfig) => unknown) {
  interceptor = api.interceptors.request.use(async (call) => {
    if (call.url === '/cafes') await meddle(call);
    return call;
  });
}
const cutOff = () => beforeCalls(() => Promise.reject(new AxiosError('Network Error')));
const expectCount = (count: number) => waitFor(() => expect(listedNames()).toHaveLength(count));
const list = () => screen.UNSAFE_getByProps({ testID: 'cafe-list' });

test('25 cafes at one point come as 20 then 5, each once, though the phone drifts 30 m', async () => {
  renderApp();
  await expectCount(20);
  act(() => moveDevice(northOf(30)));
  fireEvent(list(), 'endReached');
  await expectCount(25);
  expect(listedNames().sort()).toEqual(cafes.map(({ name }) => name).sort());

  await act(() => list().props.onRefresh());
  await expectCount(20);
  expect(await screen.findAllByText('70 m')).not.toHaveLength(0);
});

test('a slow answer shows skeletons; a chip keeps the rows until its answer; a late answer is dropped', async () => {
  const held: (() => void)[] = [];
  beforeCalls(({ params }) => params.filters !== 'outlets' && new Promise<void>((go) => held.push(go)));
  const release = () => act(async () => held.splice(0).forEach((go) => go()));
  renderApp();
  await waitFor(() => expect(held).toHaveLength(1));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await release();
  await expectCount(20);

  await press('checkbox', 'Wi-Fi');
  await waitFor(() => expect(held).not.toHaveLength(0));
  expect(listedNames()).toHaveLength(20);
  await press('checkbox', 'Wi-Fi');
  await press('checkbox', 'Outlets');
  await expectListed(['Floor 4']);
  await release();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(listedNames()).toEqual(['Floor 4']);
});

test('a refusal shows an error with a retry', async () => {
  beforeCalls((call) => (call.params.limit = 0));
  renderApp();
  await screen.findByText('The server could not answer that.');
  mend();
  await press('button', 'Try again');
  await expectCount(20);
});

test('offline after a restart, the last results are measured and filtered afresh', async () => {
  const first = renderApp();
  await expectCount(20);
  fireEvent(list(), 'endReached');
  await expectCount(25);
  first.unmount();
  queryClient.clear();
  useLocation.setState(useLocation.getInitialState());

  cutOff();
  setDevice({ position: northOf(400) });
  renderApp();
  await screen.findByText("You're offline");
  expect(await screen.findAllByText('300 m')).not.toHaveLength(0);
  await press('checkbox', 'Wi-Fi');
  expect(listedNames()).toEqual(['Floor 3']);
  await press('button', 'Clear filters');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  mend();
  await press('button', 'Try again');
  await expectCount(20);
  expect(screen.queryAllByText("You're offline").length).toBe(0);
});

test('offline with nothing stored says so', async () => {
  cutOff();
  renderApp();
  expect(await screen.findByText('No results are stored yet')).toBeOnTheScreen();
});

import { useLocation } from '@/stores/location';
import { setDevice } from '@/test/mocks/location';
import { isInJapan } from '@/utils/in-japan';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { followDevice } from './locate';

describe('when no fresh fix comes', () => {
  let stop: () => void;
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('the last known position is used at once', async () => {
    const lastKnown = { lat: 35, lng: 135 };
    setDevice({ position: null, lastKnown });
    stop = followDevice();
    await jest.advanceTimersByTimeAsync(0);
    expect(useLocation.getState().anchor).toEqual(lastKnown);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(useLocation.getState()).toMatchObject({ anchor: lastKnown, trouble: null, locating: false });
  });

  test('with none known, the wait ends after ten seconds', async () => {
    setDevice({ position: null });
    stop = followDevice();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(useLocation.getState()).toMatchObject({ trouble: 'unavailable', locating: false });
  });
});

test('every capital and the outer islands are in Japan, and its neighbours are not', () => {
  const points = (pairs: number[][]) => pairs.map(([lat, lng]) => ({ lat, lng }));
  const islands = points([
    [24.47, 122.99],
    [25.83, 131.23],
    [27.09, 142.19],
    [34.66, 129.47],
    [45.42, 141.05],
  ]);
  const abroad = points([
    [35.18, 129.08],
    [33.5, 126.53],
    [25.03, 121.57],
    [43.12, 131.89],
    [0, 0],
  ]);
  expect([...PREFECTURES, ...islands].filter((point) => !isInJapan(point))).toEqual([]);
  expect(abroad.filter(isInJapan)).toEqual([]);
});

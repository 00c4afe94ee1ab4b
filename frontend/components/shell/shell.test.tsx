import { fireEvent, screen } from '@testing-library/react-native';
import { makeCafe, renderApp, withBackend } from '@/test/render-app';

describe('on the sample catalogue', () => {
  withBackend({ args: ['--sample'], env: { CAFE_DATA_DIR: 'no-data' } });

  test('a notice says that the cafes are not real', async () => {
    renderApp();
    expect(await screen.findByText('Sample data: these cafes are not real.')).toBeOnTheScreen();
  });
});

describe('on a real catalogue', () => {
  withBackend({ cafes: [makeCafe()] });

  test('an unknown address leads back to Nearby', async () => {
    renderApp('/no/such/page');
    fireEvent.press(await screen.findByRole('button', { name: 'Find cafes nearby' }));
    expect(await screen.findByRole('tab', { name: 'Nearby' })).toBeSelected();
  });
});

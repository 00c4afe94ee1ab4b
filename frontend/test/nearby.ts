import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from '@cafe-finder/domain/geo';
import { SHIBUYA } from '../../backend/test/cafes';

export const northOf = (metres: number, { lat, lng }: Point = SHIBUYA): Point => ({
  lat: lat + metres / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  lng,
});

/** Recycled rows are mounted in any order, so this reads what the list was given. */
export const listedNames = (): string[] =>
  screen.UNSAFE_getByProps({ testID: 'cafe-list' }).props.data.map(({ name }: { name: string }) => name);

export const expectListed = (names: string[]) => waitFor(() => expect(listedNames()).toEqual(names));

export const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

export async function searchArea(text: string): Promise<void> {
  const field = await screen.findByLabelText('Search area');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Area } from '@cafe-finder/domain/schemas/area';
import { deviceStorage } from '@/services/device-storage';

const KEPT = 5;

export const useRecentAreas = create<{ areas: Area[] }>()(
  persist(() => ({ areas: [] as Area[] }), {
    name: 'recent-areas',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export function rememberArea(area: Area): void {
  useRecentAreas.setState(({ areas }) => ({
    areas: [area, ...areas.filter(({ name, within }) => name !== area.name || within !== area.within)].slice(
      0,
      KEPT,
    ),
  }));
}

export const forgetAreas = (): void => void useRecentAreas.setState({ areas: [] });

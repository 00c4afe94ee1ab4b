import { router } from 'expo-router';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { useCafePanel } from '@/stores/cafe-panel';
import { seedCafe } from './use-cafe';
import { useWide } from './use-wide';

/** Opens a cafe, given whole or by its id: on a page of its own, or in the side panel of a wide screen. */
export function useOpenCafe(): (cafe: Cafe | string) => void {
  const wide = useWide();
  return (cafe) => {
    const id = typeof cafe === 'string' ? cafe : cafe.id;
    if (typeof cafe !== 'string') seedCafe(cafe);
    if (wide) useCafePanel.setState({ cafeId: id });
    else router.navigate({ pathname: '/cafe/[id]', params: { id } });
  };
}

import { useQuery } from '@tanstack/react-query';
import type { Health } from '@cafe-finder/domain/schemas/service';
import { api } from '@/services/api';
import { deviceStorage } from '@/services/device-storage';

const STORED_AS = 'catalogue-kind';

async function fetchKind(): Promise<string> {
  const { kind } = (await api.get<Health>('/health')).data.catalogue;
  deviceStorage.setItem(STORED_AS, kind);
  return kind;
}

/** Remembered, so that cached sample cafes are still marked when offline. */
export function useIsSampleCatalogue(): boolean {
  const { data } = useQuery({
    queryKey: ['catalogue-kind'],
    queryFn: fetchKind,
    initialData: () => deviceStorage.getItem(STORED_AS) ?? undefined,
    initialDataUpdatedAt: 0,
  });
  return data === 'sample';
}

import { useTranslation } from 'react-i18next';
import type { Box, Point } from '@cafe-finder/domain/geo';
import { boxHolds } from '@cafe-finder/domain/mercator';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Cluster } from '@cafe-finder/domain/schemas/map';
import { CafeRow } from '@/components/cafe/cafe-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useOpenCafe } from '@/hooks/use-open-cafe';
import { LONGEST_LIST, measuredFrom, useCafesAround } from './use-map-queries';

/** Basements first; a cafe with no floor counts as on the street. */
const level = ({ floor = '' }: Cafe) =>
  Number(/\d+/.exec(floor)?.[0] ?? 1) * (floor.startsWith('B') ? -1 : 1);

/** The cafes of one building, which no zoom would part. */
export function SpotSheet({ spot, origin, onClose }: { spot: Cluster; origin: Point; onClose: () => void }) {
  const { t } = useTranslation('map');
  const openCafe = useOpenCafe();
  const { data, error, refetch } = useCafesAround(spot, Math.min(LONGEST_LIST, spot.count + 10));
  const cafes = data?.filter((cafe) => boxHolds(spot.bbox as Box, cafe)).sort((a, b) => level(a) - level(b));
  const open = (cafe: Cafe) => {
    onClose();
    openCafe(cafe);
  };
  return (
    <Sheet title={t('spot', { total: spot.count })} onClose={onClose}>
      {cafes?.some((cafe) => cafe.positionRough) && (
        <Notice tone="warn" icon="help-circle-outline" text={t('rough')} />
      )}
      {cafes?.map((cafe) => (
        <CafeRow key={cafe.id} cafe={measuredFrom(origin, cafe)} onPress={open} />
      ))}
      {!cafes && (error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows count={2} />)}
    </Sheet>
  );
}

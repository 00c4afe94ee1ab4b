import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clockTime, japanDay, minuteOfDay } from '@cafe-finder/domain/hours/japan-time';
import { joinParts } from '@/components/cafe/place-text';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { useDayLabel } from '@/hooks/use-day-label';
import { useSearch } from '@/stores/search';
import { TimeSheet } from './time-sheet';

/** Shows when the visit is and how long it lasts, and opens the sheet that changes them. */
export function TimeChip() {
  const { t } = useTranslation('nearby');
  const dayLabel = useDayLabel();
  const atMs = useSearch((search) => search.atMs);
  const stayMin = useSearch((search) => search.stayMin);
  const [choosing, setChoosing] = useState(false);
  const chosen = joinParts(
    atMs !== null && `${dayLabel(japanDay(atMs))} ${clockTime(minuteOfDay(atMs))}`,
    stayMin > 0 && t('time.stayShort', { hours: stayMin / 60 }),
  );
  return (
    <>
      <Chip
        role="button"
        label={chosen || t('time.chip')}
        active={chosen !== ''}
        icon={<Icon name="calendar-outline" size={16} color={chosen ? 'onTintFill' : 'muted'} />}
        onPress={() => setChoosing(true)}
      />
      {choosing && <TimeSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayStartMs, japanDay, MINUTE_MS, minuteOfDay } from '@cafe-finder/domain/hours/japan-time';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { STAY_HOURS } from '@/constants/search';
import { useDayLabel } from '@/hooks/use-day-label';
import { setVisit, useSearch } from '@/stores/search';
import { TimeField } from './time-field';

const DAYS_AHEAD = 7;

function openingChoice() {
  const { atMs, stayMin } = useSearch.getState();
  const nextHour = Math.min(23, Math.floor(minuteOfDay(Date.now()) / 60) + 1);
  const day = atMs === null ? null : japanDay(atMs);
  const week = Array.from({ length: DAYS_AHEAD }, (_, ahead) => japanDay(Date.now()) + ahead);
  return {
    // A link may bring a day from outside the coming week.
    days: day === null || week.includes(day) ? week : [...week, day],
    day,
    minute: atMs === null ? nextHour * 60 : minuteOfDay(atMs),
    stayMin,
  };
}

export function TimeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('nearby');
  const dayLabel = useDayLabel();
  const [choice, setChoice] = useState(openingChoice);
  const { days, day, minute, stayMin } = choice;
  const apply = () => {
    setVisit({ atMs: day === null ? null : dayStartMs(day) + minute * MINUTE_MS, stayMin });
    onClose();
  };
  return (
    <Sheet title={t('time.title')} onClose={onClose}>
      <Choice
        label={t('time.day')}
        value={day}
        options={[
          { value: null, label: t('time.now') },
          ...days.map((value) => ({ value, label: dayLabel(value) })),
        ]}
        onChange={(value) => setChoice({ ...choice, day: value })}
      />
      {day !== null && (
        <View>
          <Txt size="label">{t('time.clock')}</Txt>
          <TimeField
            label={t('time.clock')}
            minute={minute}
            onChange={(value) => setChoice({ ...choice, minute: value })}
          />
        </View>
      )}
      <Choice
        label={t('time.stay')}
        value={stayMin}
        options={[
          { value: 0, label: t('time.anyStay') },
          ...STAY_HOURS.map((count) => ({ value: count * 60, label: t('time.hours', { count }) })),
        ]}
        onChange={(value) => setChoice({ ...choice, stayMin: value })}
      />
      <Button label={t('time.apply')} onPress={apply} />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import type { Origin } from '@cafe-finder/domain/schemas/cafe';
import { joinParts } from '@/components/cafe/place-text';
import { Txt } from '@/components/ui/txt';
import { useCredits } from '@/hooks/use-credits';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/utils/format-date';

/** Who vouches for a fact, and as of when. */
export function OriginLine({ origin: { by, sourceId, date } }: { origin: Origin }) {
  const { t } = useTranslation('detail');
  const language = useLanguage();
  const credit = useCredits().data?.find(({ id }) => id === sourceId)?.credit;
  return (
    <Txt size="caption" color="muted">
      {joinParts(
        (by === 'stated' && credit) || t(`origin.${by}`),
        date ? formatDate(date, language) : t('origin.undated'),
      )}
    </Txt>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calendarDate, japanDay } from '@cafe-finder/domain/hours/japan-time';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { joinParts } from '@/components/cafe/place-text';
import { Button } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import { useCredits } from '@/hooks/use-credits';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/utils/format-date';

function dateInJapan(instant: string): string {
  const { year, month, date } = calendarDate(japanDay(Date.parse(instant)));
  return `${year}-${month}-${date}`;
}

/** When the record last changed, and whose data the catalogue holds. */
export function RecordFooter({ cafe: { updatedAt, source } }: { cafe: Cafe }) {
  const { t } = useTranslation('detail');
  const language = useLanguage();
  const credits = useCredits().data ?? [];
  return (
    <View style={styles.footer}>
      <Txt size="dense">
        {joinParts(
          updatedAt
            ? t('updated', { date: formatDate(dateInJapan(updatedAt), language) })
            : t('neverUpdated'),
          t(`source.${source}`),
        )}
      </Txt>
      {credits.length > 0 && (
        <>
          <Txt size="caption" color="muted">
            {joinParts(...credits.map(({ credit }) => credit))}
          </Txt>
          <Button look="plain" role="link" label={t('licences')} onPress={() => router.push('/settings')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 4 } });

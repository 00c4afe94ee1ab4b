import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import type { Credit } from '@cafe-finder/domain/schemas/credits';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice, OfflineNotice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useCredits } from '@/hooks/use-credits';
import { openLink } from '@/services/open-link';

function CreditCard({ credit, licence, url, publishers }: Credit) {
  const { t } = useTranslation('settings');
  const [expanded, setExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Txt size="label">{credit}</Txt>
      <Txt size="dense" color="muted">
        {licence}
      </Txt>
      <View style={styles.actions}>
        {url && (
          <Button
            look="plain"
            role="link"
            icon="open-outline"
            label={t('website')}
            aria-label={t('websiteOf', { credit })}
            onPress={() => openLink(url).catch(() => toast.error(t('noBrowser')))}
          />
        )}
        {publishers.length > 0 && (
          <Button
            look="plain"
            icon={expanded ? 'chevron-up' : 'chevron-down'}
            label={t('publishers', { total: publishers.length })}
            aria-expanded={expanded}
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </View>
      {expanded && (
        <Txt size="dense" color="muted">
          {publishers.map((publisher) => `${publisher.name} (${publisher.licence})`).join('\n')}
        </Txt>
      )}
    </Card>
  );
}

export function CreditCards() {
  const { t } = useTranslation('settings');
  const { data, loading, offline, error, refetch } = useCredits();
  return (
    <View style={styles.cards}>
      <Txt size="section">{t('credits')}</Txt>
      {offline && data && <OfflineNotice />}
      {Boolean(error) && <ErrorNotice error={error} onRetry={refetch} />}
      {!data && loading && <SkeletonRows count={2} />}
      {data?.length === 0 && <Txt color="muted">{t('noCredits')}</Txt>}
      {data?.map((credit) => (
        <CreditCard key={credit.id} {...credit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  card: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SPACE.md },
});

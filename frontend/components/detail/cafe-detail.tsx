import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { SPACE } from '@/constants/theme';
import { useCafe } from '@/hooks/use-cafe';
import { useOnline } from '@/hooks/use-online';
import { isUnreachable, refusalOf } from '@/services/api';
import { openDirections } from '@/services/directions';
import { shareCafe } from '@/services/share-cafe';
import { closeCafePanel } from '@/stores/cafe-panel';
import { CafeHeading } from './cafe-heading';
import { FactsSection } from './facts-section';
import { HoursSection } from './hours-section';
import { PhotoStrip } from './photo-strip';
import { PlaceSection } from './place-section';
import { RecordFooter } from './record-footer';

/** 400 is an id that no cafe could have. */
const NOT_LISTED = [400, 404];

function leaveForNearby() {
  closeCafePanel();
  router.dismissTo('/');
}

/** Everything about one cafe. Its holder, a page or the side panel, scrolls and pads it. */
export function CafeDetail({ id }: { id: string }) {
  const { t } = useTranslation(['detail', 'common']);
  const { data: cafe, error, refetch } = useCafe(id);
  const online = useOnline();

  if (NOT_LISTED.includes(refusalOf(error)?.status ?? 0)) {
    return (
      <EmptyState icon="cafe-outline" title={t('missing')} text={t('missingText')}>
        <Button label={t('common:toNearby')} onPress={leaveForNearby} />
      </EmptyState>
    );
  }
  if (!cafe) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows count={3} />;

  const closed = cafe.status === 'closed';
  return (
    <View testID="cafe-detail" style={styles.detail}>
      {!online || isUnreachable(error) ? (
        <OfflineNotice />
      ) : (
        error && <ErrorNotice error={error} onRetry={refetch} />
      )}
      <CafeHeading cafe={cafe} />
      {closed && <Notice tone="bad" icon="close-circle-outline" text={t('closedForGood')} />}
      <View style={styles.wrap}>
        {!closed && (
          <Button
            icon="navigate"
            label={t('directions')}
            onPress={() => openDirections(cafe)}
            style={styles.main}
          />
        )}
        <Button
          look="secondary"
          icon="share-outline"
          label={t('share')}
          onPress={() => shareCafe(cafe)}
          style={styles.other}
        />
      </View>
      <PhotoStrip cafe={cafe} />
      <PlaceSection cafe={cafe} />
      {!closed && <HoursSection cafe={cafe} />}
      <FactsSection cafe={cafe} />
      {cafe.tags.length > 0 && (
        <View style={styles.wrap}>
          {cafe.tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
      <RecordFooter cafe={cafe} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: SPACE.page },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  main: { flexGrow: 3 },
  other: { flexGrow: 1 },
});
